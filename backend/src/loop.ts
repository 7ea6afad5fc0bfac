import type { Logger } from 'pino';

export interface Loop {
  /** Cuts the current or next sleep short. */
  wake(): void;
  /** A round succeeded in the last few seconds. */
  isHealthy(): boolean;
  stop(): Promise<void>;
}

const PAUSE_AFTER_ERROR_MS = 250;
const HEALTHY_WITHIN_MS = 5000;

/** Runs `round` again and again. It returns how many milliseconds to sleep before the next. */
export function startLoop(name: string, log: Logger, round: () => Promise<number>): Loop {
  let running = true;
  let woken = false;
  let succeededAt = -Infinity;
  let endSleep: (() => void) | undefined;

  async function run(): Promise<void> {
    while (running) {
      woken = false;
      let pause = PAUSE_AFTER_ERROR_MS;
      try {
        pause = await round();
        succeededAt = performance.now();
      } catch (err) {
        log.error({ err, loop: name }, 'a background round failed');
      }
      if (woken || pause <= 0) continue;
      let timer: NodeJS.Timeout | undefined;
      await new Promise<void>((resolve) => {
        endSleep = resolve;
        timer = setTimeout(resolve, pause);
      });
      clearTimeout(timer);
    }
  }

  function wake(): void {
    woken = true;
    endSleep?.();
  }

  const finished = run();
  return {
    wake,
    isHealthy: () => running && performance.now() - succeededAt < HEALTHY_WITHIN_MS,
    async stop(): Promise<void> {
      running = false;
      wake();
      await finished;
    },
  };
}
