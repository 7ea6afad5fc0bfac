import type { Notifier } from '@duovink/mobile/services/platform';

/** Needs no permission: it marks the tab's title. Open the app with ?refuse to act as if refused. */
export function createDevNotifier(): Notifier {
  let isRefused = new URLSearchParams(location.search).has('refuse');
  const setTitle = async (title: string): Promise<void> => {
    document.title = title;
  };
  return {
    background: 'tab',
    isPermitted: async () => !isRefused,
    askPermission: async (insist) => {
      if (insist) isRefused = false;
    },
    show: ({ title }) => setTitle(`(!) ${title}`),
    dismiss: () => setTitle('Duovink'),
    setHandlers: () => {},
    stayRunning: async () => {},
    obstacle: async () => null,
    mendObstacle: async () => {},
  };
}
