import { isFinal } from '@duovink/core';

export async function wholeHistory({ karin, team }) {
  const requests = [];
  let cursor;
  do {
    const page = await karin.call('listTeamHistory', {
      id: team.id,
      query: { cursor, limit: 200 },
    });
    requests.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return requests;
}

function* brokenPromises(request, answers, entries) {
  const { status, checkerId, requesterId, steps, deadlineAt } = request;
  const checkers = new Set(
    [
      ...steps.filter(({ kind }) => kind === 'accepted'),
      ...answers.filter(({ name }) => name === 'accept'),
    ].map(({ userId }) => userId)
  );
  if (checkers.size > 1) yield 'two checkers';
  if (checkers.has(requesterId) || checkerId === requesterId) yield 'the requester checked';
  if (!isFinal(status)) yield 'not final';
  if (status === 'expired' && request.resolvedAt !== deadlineAt)
    yield 'expired at another time than its deadline';

  const approvals = answers.filter(({ name }) => name === 'approve');
  const isLate =
    request.resolvedAt >= deadlineAt ||
    approvals.every(({ firstTriedAt }) => firstTriedAt > Date.parse(deadlineAt) + 1000);
  if (status === 'approved' && isLate) yield 'approved past the deadline';

  for (const [resourceType, sync] of [
    ['Observation', request.recordSync],
    ['MedicationAdministration', request.administrationSync],
  ]) {
    const count = entries.filter((entry) => entry.resourceType === resourceType).length;
    if (count > 1) yield 'in the record more than once';
    else if (sync === 'pending' || (sync !== 'failed' && count !== Number(sync === 'stored')))
      yield 'the record is not as shown';
  }
  if (['approved', 'rejected'].includes(status) !== !!request.recordSync)
    yield 'no record entry was made';

  const isLost = ({ request: then }) =>
    (isFinal(then.status) && then.status !== status) ||
    (then.checkerId && then.checkerId !== checkerId) ||
    (then.administration && !request.administration);
  if (answers.some(isLost)) yield 'acknowledged and then lost';
}

/** Every kind of broken promise, as seen from outside: the API, the care record, and what people were told. */
export function inspect(history, { answers, serverErrors }, entries) {
  const findings = history.flatMap((request) => [
    ...brokenPromises(
      request,
      answers.filter((answer) => answer.request.id === request.id),
      entries.filter(({ identifier }) => identifier[0].value === request.id)
    ),
  ]);
  const ids = new Set(history.map(({ id }) => id));
  if (answers.some(({ request }) => !ids.has(request.id)))
    findings.push('acknowledged and then lost');
  if (new Set(history.map(({ note }) => note)).size < history.length)
    findings.push('one Send made two requests');
  // The rules' clock may lag by what a call takes, but never by a skewed machine's minutes.
  if (
    answers.some(
      ({ firstTriedAt, answeredAt, request }) =>
        Date.parse(request.now) < firstTriedAt - 60_000 ||
        Date.parse(request.now) > answeredAt + 60_000
    )
  )
    findings.push('a replica keeps its own time');
  return [...new Set([...findings, ...serverErrors.map((name) => `${name} answered 500`)])];
}
