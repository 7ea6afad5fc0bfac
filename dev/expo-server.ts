import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export interface ExpoServer {
  exited: Promise<unknown>;
  /** The web app is bundled, so the first visit is quick. */
  ready: Promise<void>;
  stop(): Promise<unknown>;
}

async function bundleWebApp(url: string, isRunning: () => boolean): Promise<void> {
  let page: string | undefined;
  while (!page) {
    if (!isRunning()) throw new Error('The Expo server stopped. Its own message is above.');
    await sleep(300);
    page = await fetch(url).then(
      (response) => response.text(),
      () => undefined
    );
  }
  const bundle = await fetch(new URL(/<script src="([^"]+)"/.exec(page)?.[1] ?? '', url));
  if (!bundle.ok) throw new Error('The app could not be bundled. The cause is above.');
  await bundle.arrayBuffer();
}

/** Serves dev/index.ts, with reloading on each change. */
export function startExpo(
  port: number,
  environment: Record<string, string>,
  host: 'localhost' | 'lan' = 'localhost'
): ExpoServer {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cli, 'start', '--port', String(port), '--host', host], {
    cwd: fileURLToPath(new URL('.', import.meta.url)),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...environment,
    },
  });
  const exited = once(expo, 'exit');
  process.on('exit', () => expo.kill());
  return {
    exited,
    ready: bundleWebApp(
      `http://localhost:${port}`,
      () => expo.exitCode === null && expo.signalCode === null
    ),
    stop: () => {
      expo.kill();
      return exited;
    },
  };
}

/** Prints the welcome once the app is ready, and stops Expo at Ctrl-C. */
export async function serveUntilInterrupted(expo: ExpoServer, welcome: string): Promise<void> {
  const interrupted = new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve)
  );
  await Promise.race([
    interrupted,
    expo.ready.then(() => console.log(welcome)).then(() => expo.exited),
  ]);
  await expo.stop();
}
