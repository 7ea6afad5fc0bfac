import { isFinal } from '@duovink/core';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test as base } from 'vitest';
import { provideCareRecord } from '../support/care-record';
import { seededRandom } from '../support/random';
import { CLIENT, setUpWard } from '../support/story';
import { startCluster } from './cluster';
import { FAULTS } from './faults';
import { inspect, wholeHistory } from './inspection';
import { startTraffic } from './traffic';

// A care record for each test, since the stand-in slows down as it fills.
const test = base.extend({ record: provideCareRecord });
const ROUNDS = [...Array(Number(process.env.FAULT_ROUNDS ?? 1)).keys()];
const PATIENT = { timeout: 300_000 };
const isSettled = ({ status, recordSync, administrationSync }) =>
  isFinal(status) && ![recordSync, administrationSync].includes('pending');

async function runWith(record, faults, { round = 0, sabotage, secondsToSettle = 60 } = {}) {
  await record.addPatient(CLIENT);
  const cluster = await startCluster(record, sabotage);
  onTestFinished(cluster.stop);
  const ward = await setUpWard(cluster);
  const traffic = await startTraffic(cluster, ward, seededRandom(2 * round + 1));
  const random = seededRandom(2 * round);
  for (const fault of random.shuffle(faults)) {
    await sleep(500 + random.below(500));
    await fault({ cluster, record, traffic, victim: random.below(2) });
  }
  const ledger = await traffic.stop();
  for (
    let second = 0;
    second < secondsToSettle && !(await wholeHistory(ward)).every(isSettled);
    second++
  )
    await sleep(1000);
  const history = await wholeHistory(ward);
  return {
    history,
    crashes: cluster.crashes,
    findings: inspect(history, ledger, await record.entries()),
  };
}

test.for(ROUNDS)(
  'every promise holds through every fault, round %i',
  PATIENT,
  async (round, { record, annotate }) => {
    const { history, crashes, findings } = await runWith(record, Object.values(FAULTS), { round });
    const count = (wanted) => history.filter(({ status }) => status === wanted).length;
    await annotate(`${history.length} requests, ${count('approved')} approved`);
    expect([findings, crashes]).toEqual([[], []]);
    for (const status of ['approved', 'rejected', 'expired'])
      expect(count(status), status).toBeGreaterThan(0);
  }
);

test(
  'the inspection fails when the write loses its If-None-Exist header',
  PATIENT,
  async ({ record }) => {
    const { findings } = await runWith(record, [FAULTS['the care record stores and then fails']], {
      sabotage: ['"if-none-exist"', '"x-ignored"'],
      secondsToSettle: 0,
    });
    expect(findings).toContain('in the record more than once');
  }
);

test(
  'the inspection fails when neither the rules nor the database hold the deadline',
  PATIENT,
  async ({ record }) => {
    const dropConstraint = ({ cluster }) =>
      cluster.database
        .sql('alter table requests drop constraint decided_by_a_checker_in_time')
        .then(() => sleep(20_000));
    const sabotage = ['if (now >= deadline)', 'if (now >= deadline && !draft.checkerId)'];
    const { findings } = await runWith(record, [dropConstraint], { sabotage, secondsToSettle: 0 });
    expect(findings).toContain('approved past the deadline');
  }
);
