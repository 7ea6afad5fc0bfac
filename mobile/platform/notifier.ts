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

    async show({ title, body, requestId, silent, delayMs }, channelName): Promise<void> {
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

    onTap(handler): void {
      const open = (notification: Notification | undefined): void => {
        if (notification?.data?.requestId) handler(String(notification.data.requestId));
      };
      const onEvent = async ({ type, detail }: Event): Promise<void> =>
        open(type === EventType.PRESS ? detail.notification : undefined);
      notifee.onForegroundEvent(onEvent);
      notifee.onBackgroundEvent(onEvent);
      inBackground(notifee.getInitialNotification().then((initial) => open(initial?.notification)));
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
