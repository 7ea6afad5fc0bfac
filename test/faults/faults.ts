import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { DEADLINE_MS } from './fast-time';

const cut = ({ database }, name) =>
  database.sql(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = $1',
    name
  );

async function forAWhile(record, fault) {
  Object.assign(record.faults, fault);
  await sleep(2000);
  record.heal();
}

/** Each happens while requests flow, and is over when it returns. */
export const FAULTS = {
  'kill -9 a replica': ({ cluster, victim }) => cluster.restart(victim),

  async 'kill -9 between the record write and its commit'({ cluster, record }) {
    const writer = await new Promise((resolve) => {
      record.faults.after = async ({ headers }) => {
        record.heal();
        const index = Number(headers.authorization.at(-1));
        await cluster.replicas[index].stop('SIGKILL');
        resolve(index);
      };
    });
    await cluster.restart(writer);
  },

  async 'freeze a replica'({ cluster, victim }) {
    cluster.replicas[victim].child.kill('SIGSTOP');
    await sleep(DEADLINE_MS + 500);
    cluster.replicas[victim].child.kill('SIGCONT');
  },

  async 'stop all for longer than a deadline'({ cluster }) {
    await Promise.all(cluster.replicas.map((replica) => replica.stop('SIGKILL')));
    await sleep(DEADLINE_MS);
    await Promise.all([cluster.restart(0), cluster.restart(1)]);
  },

  async 'cut database connections and the listener'({ cluster }) {
    for (const name of ['duovink', 'duovink listener', 'duovink', 'duovink'])
      await cut(cluster, name).then(() => sleep(300));
  },

  "skew a replica's clock by ten minutes": ({ cluster, victim }) =>
    cluster.restart(victim, { SKEW_MS: victim ? 600_000 : -600_000 }).then(() => sleep(1500)),

  async 'phones die silently, then all reconnect at once'({ traffic }) {
    const sockets = traffic.sockets();
    for (const socket of sockets) socket.pause();
    await sleep(2000);
    for (const socket of sockets) socket.terminate();
  },

  'the care record is slow': ({ record }) => forAWhile(record, { before: () => sleep(3000) }),
  'the care record is down': ({ record }) =>
    forAWhile(record, { before: (_request, reply) => reply.code(503).send() }),
  'the care record stores and then fails': ({ record }) =>
    forAWhile(record, { after: (_request, reply) => void reply.code(500) }),

  /** One on which the rules throw, and one that the database refuses to update as well. */
  async 'plant rows that always throw'({ cluster: { database } }) {
    const [unreadable, unwritable] = [randomUUID(), randomUUID()];
    await database.sql(
      `alter table requests add check (id <> '${unwritable}' or revision = 0) not valid`
    );
    await database.sql(
      `insert into requests (id, team_id, client_id, prescription_id, course_id, basis, requester_id, status,
         escalated, created_at, deadline_at, due_at, involved, revision, particulars, progress)
       select id, id, id, id, id, 0, id, 'pending', false, now(), now() + interval '1 hour', now(), '{}', 0, '{}', '{}'
       from unnest($1::uuid[]) as id`,
      [unreadable, unwritable]
    );
  },
};
