// A development build on a phone gets the real alerts.
export { createNotifier as createDevNotifier } from '@duovink/mobile/platform/notifier';
