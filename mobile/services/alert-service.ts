import { isFinal, SECOND, type RequestView } from '@duovink/core';
import { AppState, type AppStateStatus } from 'react-native';
import type { Stores } from '../stores/create-stores';
import { checksOf, offersIn, openRequestsOf } from '../stores/request-store';
import { inBackground } from '../utils/in-background';
import type { SystemNotice } from './platform';

/** Rings for as long as there is an offer, and tells the requester her outcome. No notice names a client. */
export function startAlerts({
  platform: { notifier, ringer },
  session,
  requests,
  clock,
  t,
  isOnScreen,
}: Stores): void {
  let announced = new Set<string>();
  let nextLook: ReturnType<typeof setTimeout> | undefined;

  function notify(notice: SystemNotice): void {
    inBackground(notifier.show(notice, t('alerts.channel')));
  }

  /** Omits the outcome: without client and dose, "Approved" could be read as another request's. */
  function notifyRequestEnded(requestId: string, delayMs?: number): void {
    notify({ title: t('alerts.outcomeTitle'), body: t('alerts.outcomeBody'), requestId, delayMs });
  }

  function followOffers(): void {
    const { views } = requests.getState();
    const timeLeft = ({ offerEndsAt }: { offerEndsAt: string | null }): number =>
      Date.parse(offerEndsAt ?? '') - clock.now();
    const offers = offersIn(views).filter((offer) => timeLeft(offer) > 0);
    const current = new Set(offers.map(({ id }) => id));
    const isChecking = checksOf(views, session.getState().me?.user.id).length > 0;

    for (const requestId of announced) {
      if (!current.has(requestId)) inBackground(notifier.dismiss(requestId));
    }
    for (const requestId of current) {
      if (announced.has(requestId)) continue;
      notify({
        title: t('alerts.offerTitle'),
        body: t('alerts.offerBody'),
        requestId,
        declineLabel: t('offer.decline'),
      });
      if (isChecking) ringer.signal('attention');
    }
    announced = current;
    ringer.setRinging(offers.length > 0 && !isChecking);

    // Without a connection, nobody would tell us to stop.
    clearTimeout(nextLook);
    if (offers.length > 0) nextLook = setTimeout(followOffers, Math.min(...offers.map(timeLeft)));
  }

  function followOutcome(view: RequestView, before: RequestView | undefined): void {
    if ('lost' in view || view.requesterId !== session.getState().me?.user.id) return;
    const justEnded =
      before && 'status' in before && !isFinal(before.status) && isFinal(view.status);
    if (!justEnded || view.status === 'cancelled') return;
    ringer.signal(view.status === 'approved' ? 'approved' : 'attention');
    if (!isOnScreen()) notifyRequestEnded(view.id);
  }

  /** A suspended app receives no outcome, but every request is final after its deadline. */
  function scheduleDeadlineNotifications(appState: AppStateStatus): void {
    const { me } = session.getState();
    if (appState !== 'background' || !me) return;
    for (const { id, deadlineAt } of openRequestsOf(requests.getState().views, me.user.id)) {
      const remainingMs = Math.max(0, Date.parse(deadlineAt) - clock.now());
      notifyRequestEnded(id, remainingMs + SECOND);
    }
  }

  function declineOffer(requestId: string): void {
    const { views, decline } = requests.getState();
    const offer = offersIn(views).find(({ id }) => id === requestId);
    if (offer) inBackground(decline(offer));
  }

  requests.subscribe(({ views }, previous) => {
    if (views === previous.views) return;
    followOffers();
    for (const view of Object.values(views)) followOutcome(view, previous.views[view.id]);
  });
  notifier.setHandlers({
    onOpen: (requestId) => requests.setState({ wanted: requestId }),
    onDecline: declineOffer,
  });
  if (notifier.background === 'suspended')
    AppState.addEventListener('change', scheduleDeadlineNotifications);
}
