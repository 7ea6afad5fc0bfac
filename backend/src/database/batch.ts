import DataLoader from 'dataloader';
import { perConnection, type Db } from './database';

/** Calls that arrive in the same turn of the event loop share one query. Nothing is cached. */
export function batched<Key, Value>(
  load: (db: Db, keys: readonly Key[]) => Promise<Value[]>
): (db: Db, key: Key) => Promise<Value> {
  const loaderOf = perConnection(
    (db) =>
      new DataLoader<Key, Value>((keys) => load(db, keys), {
        cache: false,
        maxBatchSize: 200,
        batchScheduleFn: (run) => setImmediate(run),
      })
  );
  return (db, key) => loaderOf(db).load(key);
}

export function inOrderOf<Row>(
  keys: readonly string[],
  rows: Row[],
  keyOf: (row: Row) => string
): (Row | undefined)[] {
  const byKey = new Map(rows.map((row) => [keyOf(row), row]));
  return keys.map((key) => byKey.get(key));
}
