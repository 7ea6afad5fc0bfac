import { readSettings } from '../../backend/src/settings';
import { startBackend } from '../../backend/src/start';
import { dependenciesFor } from '../../backend/src/wiring';
import { fastTime } from './fast-time';

// The test entry point: a real replica, handed a fast clock, on a machine whose own clock may be off.

const skew = Number(process.env.SKEW_MS ?? 0);
globalThis.Date = new Proxy(Date, {
  construct: (RealDate, values) =>
    new RealDate(...(values.length > 0 ? values : [RealDate.now() + skew])),
  get: (RealDate, key) => (key === 'now' ? () => RealDate.now() + skew : RealDate[key]),
});

const { clock, ...dependencies } = dependenciesFor(readSettings(process.env));
await startBackend({
  ...dependencies,
  clock: { ...clock, now: () => fastTime(Number(process.env.EPOCH), clock.now()) },
});
