import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Stores } from '../stores/create-stores';
import {
  checksOf,
  latestOutcomeOf,
  requestsIn,
  type RequestStoreState,
} from '../stores/request-store';
import { inBackground } from '../utils/in-background';
import type { PushEvent, SystemNotice } from './platform';

const outcomesIn = ({ views }: RequestStoreState): string =>
  requestsIn(views)
    .filter(({ resolvedAt }) => resolvedAt)
    .map(({ id, revision, outdated }) => id + revision + outdated)
    .join();

/** Ties the stores to sign-in, the network, the foreground and the push channel. */
export function startLifecycle({
  platform,
  session,
  connection,
  requests,
  history,
  queries,
  clock,
  t,
}: Stores): void {
  const { push, notifier, ringer, network } = platform;
  const userId = (): string => session.getState().me?.user.id ?? '';
  let listRefresh: ReturnType<typeof setTimeout> | undefined;

  async function catchUp(): Promise<void> {
    if (!session.getState().token) return;
    await session.getState().refresh();
    await Promise.all([requests.getState().refreshOpen(), queries.invalidateQueries()]);
  }

  function resume(afresh: boolean): void {
    inBackground(connection.getState().link(afresh));
    inBackground(catchUp());
  }

  /** Links before it asks, since a browser's question may stay unanswered for ever. */
  async function linkAndAsk(): Promise<void> {
    const { link, askPermission } = connection.getState();
    await link();
    if (connection.getState().notificationsRefused) await askPermission(false);
  }

  async function arrive(): Promise<void> {
    inBackground(linkAndAsk());
    await catchUp();
    // A request may have ended while the app was closed.
    const missed = latestOutcomeOf(await history.getState().refreshCache(), userId(), clock.now());
    if (missed) requests.getState().receive(missed);
  }

  function followRequests(state: RequestStoreState, previous: RequestStoreState): void {
    if (!session.getState().token || state.views === previous.views) return;
    // By Accept, by a push after its reply was lost, or by a restart: a check of mine opens.
    const known = checksOf(previous.views, userId()).map(({ id }) => id);
    const begun = checksOf(state.views, userId()).find(({ id }) => !known.includes(id));
    if (begun) requests.setState({ wanted: begun.id });
    if (outcomesIn(state) === outcomesIn(previous)) return;
    // A little later, so that the result is drawn first and its follow-ups are fetched together.
    clearTimeout(listRefresh);
    listRefresh = setTimeout(() => {
      inBackground(queries.invalidateQueries({ queryKey: ['listUnrecorded'] }));
      inBackground(history.getState().refreshCache());
    }, 300);
  }

  function leave(): void {
    clearTimeout(listRefresh);
    requests.setState(requests.getInitialState());
    history.setState({ ...history.getInitialState() });
    queries.clear();
    platform.files.discardAll();
    inBackground(connection.getState().unlink());
  }

  async function tell(notice: SystemNotice): Promise<void> {
    ringer.signal('attention');
    await notifier.show(notice, t('alerts.channel'));
  }

  async function onPush(event: PushEvent): Promise<void> {
    switch (event.type) {
      case 'offer':
      case 'changed':
        await requests.getState().refresh(event.requestId);
        return;
      case 'ready':
        connection.setState({ reachable: true });
        return catchUp();
      case 'closed':
        connection.setState({ reachable: false });
        return event.refused ? connection.getState().link() : undefined;
      case 'profile':
        return session.getState().refresh();
      case 'lapsed':
        await tell({ title: t('alerts.lapsedTitle'), body: t('home.lapsed') });
        return session.getState().refresh();
      case 'test':
        connection.setState(({ testsReceived }) => ({ testsReceived: testsReceived + 1 }));
        return tell({ title: t('alerts.testTitle'), body: t('alerts.testBody') });
    }
  }

  push.onMessage(onPush);
  session.subscribe(({ token }, previous) => {
    if (token === previous.token) return;
    if (previous.token) leave();
    if (token) inBackground(arrive());
  });
  requests.subscribe(followRequests);
  network.onChange((online) => {
    connection.setState({ online });
    if (online) resume(true);
    else push.disconnect();
  });
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state !== 'background');
    if (state === 'active') resume(false);
  });
  inBackground(session.getState().restore());
}
