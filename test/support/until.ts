import { setTimeout as sleep } from 'node:timers/promises';

export async function until(condition, what, withinMs = 15_000) {
  for (const end = Date.now() + withinMs; !(await condition()); await sleep(20)) {
    if (Date.now() > end) throw new Error(`waited in vain until ${what}`);
  }
}
