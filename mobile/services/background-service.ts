import type { Me } from '@duovink/core';
import { AppState, type AppStateStatus } from 'react-native';
import type { Stores } from '../stores/create-stores';
import { openRequestsOf } from '../stores/request-store';
import { inBackground } from '../utils/in-background';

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

/** Keeps the app running off screen where the system allows that, and says so where it does not. */
export function startBackgroundDuty({
  platform: { notifier, push },
  session,
  connection,
  requests,
  t,
  isOnScreen,
}: Stores): void {
  let isRunning = false;
  function followDuty(): void {
    const awaitsOutcome =
      openRequestsOf(requests.getState().views, session.getState().me?.user.id ?? '').length > 0;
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

  /** iOS is about to freeze the app. Colleagues should skip us now, not after a timeout. */
  function followSuspension(state: AppStateStatus): void {
    if (state === 'active') inBackground(notifier.dismiss());
    if (state !== 'background') return;
    push.disconnect();
    const notice = { title: t('home.unreachable'), body: t('reach.onScreenTitle'), silent: true };
    if (mayBeAsked(session.getState().me)) inBackground(notifier.show(notice, t('alerts.channel')));
  }

  for (const store of [session, connection, requests]) store.subscribe(followDuty);
  if (notifier.background === 'suspended') AppState.addEventListener('change', followSuspension);
}
