import { AppState, Linking, Platform } from 'react-native';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import { COLORS } from '../constants/theme';
import type { Notifier } from '../services/platform';
import { inBackground } from '../utils/in-background';

const ALERTS = 'alerts';
const SERVICE = 'service';
const DECLINE_ACTION_ID = 'decline';
const ANDROID_LOOK = {
  smallIcon: 'ic_notification',
  color: COLORS.primary,
  pressAction: { id: 'default' },
};

export function createNotifier(): Notifier {
  const isAndroid = Platform.OS === 'android';
  // The service only has to exist: it keeps the process, and so the connection, alive.
  if (isAndroid) notifee.registerForegroundService(() => new Promise(() => {}));

  async function isPermitted(): Promise<boolean> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return (
      authorizationStatus === AuthorizationStatus.AUTHORIZED &&
      !(await notifee.isChannelBlocked(ALERTS))
    );
  }

  return {
    background: isAndroid ? 'service' : 'suspended',
    isPermitted,

    async askPermission(insist): Promise<void> {
      await notifee.requestPermission();
      if (insist && !(await isPermitted()))
        await (isAndroid ? notifee.openNotificationSettings() : Linking.openSettings());
    },

    async show(
      { title, body, requestId, silent, delayMs, declineLabel },
      channelName
    ): Promise<void> {
      // On screen, a banner about a request would cover the request itself.
      if (requestId && AppState.currentState === 'active') return;
      const channelId = await notifee.createChannel({
        id: ALERTS,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
        vibration: true,
      });
      const notification: Notification = {
        id: requestId ?? ALERTS,
        title,
        body,
        data: requestId ? { requestId } : {},
        android: {
          ...ANDROID_LOOK,
          channelId,
          importance: AndroidImportance.HIGH,
          visibility: AndroidVisibility.PUBLIC,
          lightUpScreen: true,
          actions: declineLabel
            ? [{ title: declineLabel, pressAction: { id: DECLINE_ACTION_ID } }]
            : [],
        },
        ios: silent ? {} : { sound: 'default' },
      };
      if (delayMs === undefined) {
        await notifee.displayNotification(notification);
      } else {
        await notifee.createTriggerNotification(notification, {
          type: TriggerType.TIMESTAMP,
          timestamp: Date.now() + delayMs,
        });
      }
    },

    dismiss: (requestId) =>
      requestId ? notifee.cancelNotification(requestId) : notifee.cancelAllNotifications(),

    setHandlers({ onOpen, onDecline }): void {
      async function handleEvent({ type, detail }: Event): Promise<void> {
        const requestId = detail.notification?.data?.requestId;
        if (typeof requestId !== 'string') return;
        if (type === EventType.PRESS) onOpen(requestId);
        if (type === EventType.ACTION_PRESS && detail.pressAction?.id === DECLINE_ACTION_ID)
          onDecline(requestId);
      }

      async function handleLaunchNotification(): Promise<void> {
        const detail = await notifee.getInitialNotification();
        if (detail) await handleEvent({ type: EventType.PRESS, detail });
      }

      notifee.onForegroundEvent(handleEvent);
      notifee.onBackgroundEvent(handleEvent);
      inBackground(handleLaunchNotification());
    },

    async stayRunning(notice): Promise<void> {
      if (!isAndroid) return;
      if (!notice) return notifee.stopForegroundService();
      const channelId = await notifee.createChannel({
        id: SERVICE,
        name: notice.title,
        importance: AndroidImportance.LOW,
      });
      await notifee.displayNotification({
        id: SERVICE,
        ...notice,
        // Not dataSync, which Android stops after six hours.
        android: {
          ...ANDROID_LOOK,
          channelId,
          ongoing: true,
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
          ],
        },
      });
    },

    obstacle: async () =>
      isAndroid && (await notifee.isBatteryOptimizationEnabled()) ? 'battery' : null,
    mendObstacle: () => notifee.openBatteryOptimizationSettings(),
  };
}
