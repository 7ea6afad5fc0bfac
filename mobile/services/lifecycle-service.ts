import type { Me } from '@duovink/core';
import { focusManager } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';
import type { Stores } from '../stores/create-stores';
import {
  checksOf,
  latestOutcomeOf,
  openRequestsOf,
  requestsIn,
  type RequestStoreState,
} from '../stores/request-store';
import { inBackground } from '../utils/in-background';
import type { PushEvent, SystemNotice } from './platform';

/** A coming shift counts, since Android lets a service start only while the app is on screen. */
function mayBeAsked(me: Me | null): boolean {
  return (
    !!me &&
    (me.shifts.length > 0 ||
      me.teams.some(
        ({ role, availability }) => role === 'coordinator' || availability === 'available'
      ))
  );
}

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
  isOnScreen,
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

  async function arrive(): Promise<void> {
    // Linked first, since a browser's question may stay unanswered for ever.
    inBackground(
      connection
        .getState()
        .link()
        .finally(
          () =>
            connection.getState().notificationsRefused && connection.getState().askPermission(false)
        )
    );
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

  let isRunning = false;
  function followDuty(): void {
    const awaitsOutcome = openRequestsOf(requests.getState().views, userId()).length > 0;
    const wanted =
      (mayBeAsked(session.getState().me) || awaitsOutcome) &&
      !connection.getState().notificationsRefused;
    if (wanted === isRunning || (wanted && !isOnScreen())) return;
    isRunning = wanted;
    inBackground(
      notifier.stayRunning(
        wanted ? { title: t('alerts.runningTitle'), body: t('alerts.runningBody') } : null
      )
    );
  }

  function followScreen(state: AppStateStatus): void {
    focusManager.setFocused(state !== 'background');
    if (state === 'active') resume(false);
    if (notifier.background !== 'suspended') return;
    if (state === 'active') inBackground(notifier.dismiss());
    if (state !== 'background') return;
    // iOS is about to freeze the app. Colleagues should skip us now, not after a timeout.
    push.disconnect();
    if (mayBeAsked(session.getState().me))
      inBackground(
        notifier.show(
          { title: t('home.unreachable'), body: t('reach.onScreenTitle'), silent: true },
          t('alerts.channel')
        )
      );
  }

  push.onMessage(onPush);
  connection.subscribe(followDuty);
  session.subscribe(({ token }, previous) => {
    followDuty();
    if (token === previous.token) return;
    if (previous.token) leave();
    if (token) inBackground(arrive());
  });
  requests.subscribe(followRequests);
  requests.subscribe(followDuty);
  network.onChange((online) => {
    connection.setState({ online });
    if (online) resume(true);
    else push.disconnect();
  });
  AppState.addEventListener('change', followScreen);
  inBackground(session.getState().restore());
}
