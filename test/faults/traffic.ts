import { setTimeout as sleep } from 'node:timers/promises';
import { connectPhone } from '../support/phone';

import { TICKED } from '../support/story';
import { DEADLINE_MS } from './fast-time';

const DECISIONS = {
  approve: { ...TICKED, seen: ['too_soon', 'other_request_open'] },
  reject: { reason: 'wrong_dose' },
};

/** People who keep asking and checking. The ledger notes all that the server acknowledged to them. */
export async function startTraffic(cluster, ward, random) {
  const ledger = { answers: [], serverErrors: [] };
  const [tasks, phones] = [[], new Map()];
  const workers = [ward.anna, ward.bram, ward.cleo];
  let flowing = true;

  /** Repeats a command until it is answered. One reply in five is dropped, as on a bad network. */
  async function insist(person, name, input) {
    const firstTriedAt = cluster.clock.now();
    for (let tries = 0; tries < 300; tries++, await sleep(100)) {
      try {
        const request = await random.pick(cluster.backends).call(name, input, person.token);
        if (request)
          ledger.answers.push({
            name,
            userId: person.id,
            firstTriedAt,
            answeredAt: cluster.clock.now(),
            request,
          });
        if (!random.chance(0.2)) return request;
      } catch (error) {
        if (error.code === 'internal') ledger.serverErrors.push(name);
        if (!error.isUnanswered) return undefined;
      }
    }
  }

  async function answerOffer(person, id) {
    await sleep(random.below(150));
    if (random.chance(0.1)) return;
    if (random.chance(0.4)) return insist(person, 'decline', { id });
    const accepted = await insist(person, 'accept', { id });
    if (!accepted) return;
    // Some checkers are called away until about the deadline.
    await sleep(random.chance(0.15) ? DEADLINE_MS - 300 + random.below(1000) : random.below(300));
    const decision = random.chance(0.8) ? 'approve' : 'reject';
    const decided = await insist(person, decision, { id, body: DECISIONS[decision] });
    const requester = workers.find((worker) => worker.id === accepted.requesterId);
    if (decided?.status === 'approved')
      await insist(requester, 'recordAdministration', { id, body: { given: true } });
  }

  async function ask(key) {
    const person = random.pick(workers);
    const request = await insist(person, 'sendRequest', {
      body: ward.form({ note: key }),
      idempotencyKey: key,
    });
    if (request && random.chance(0.2))
      await insist(person, random.pick(['accept', 'cancel']), request);
  }

  async function stayConnected(person) {
    const onFrame = ({ type, requestId }) =>
      flowing && type === 'offer' && tasks.push(answerOffer(person, requestId));
    for (; flowing; await sleep(50)) {
      const phone = await connectPhone(random.pick(cluster.replicas).url, person, {
        onFrame,
      }).catch(() => null);
      phones.set(person, phone);
      await phone?.closed;
    }
  }

  // Two backups, so that escalated offers are raced for.
  for (const person of [ward.karin, ward.olga]) {
    await ward.karin.call('addShift', {
      id: ward.team.id,
      body: {
        email: person.email,
        startsAt: new Date(Date.now() - 1e6),
        endsAt: new Date(Date.now() + 2e9),
      },
    });
  }
  for (const person of [...workers, ward.karin, ward.olga]) {
    await person.call('setPushToken', { body: person });
    if (workers.includes(person))
      await person.call('setAvailability', { body: { availability: 'available' } });
    stayConnected(person);
  }
  const asking = setInterval(() => tasks.push(ask(`send-${tasks.length}`)), 120);

  return {
    sockets: () => [...phones.values()].flatMap((phone) => phone?.socket ?? []),
    async stop() {
      clearInterval(asking);
      flowing = false;
      await Promise.all(tasks);
      return ledger;
    },
  };
}
