import { SECOND, toIso, type CheckRequest, type Prescription, type Sent } from '@duovink/core';
import type { Api } from '@duovink/mobile/services/backend';
import type { MemoryBackend } from '../../test/memory-backend';

const pause = (seconds: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, seconds * SECOND));
const ALL_TICKED = { client: true, medicine: true, dose: true, route: true, time: true } as const;

export async function passOn(api: Api, id: string): Promise<void> {
  await pause(3);
  await api('decline', { id, body: {} });
}

/** Approves a request without warnings, and rejects any other. */
export async function check(
  api: Api,
  id: string,
  describe: (request: CheckRequest) => string
): Promise<void> {
  await pause(3);
  const request = await api('accept', { id });
  await pause(4);
  if (request.warnings.length > 0)
    await api('reject', { id, body: { reason: 'other', text: describe(request) } });
  else await api('approve', { id, body: { checks: ALL_TICKED } });
}

/** Asks for a check after each quiet half minute. Every second dose is ten times too high. */
export function keepAsking(
  { memory }: MemoryBackend,
  teamId: string,
  visitorId: string,
  send: (body: Sent<'sendRequest'>) => void
): void {
  let quietSeconds = 0;
  let asked = 0;
  setInterval(() => {
    const isQuiet =
      [...memory.requests.values()].every(({ resolvedAt }) => resolvedAt) &&
      memory.placeOf(teamId, visitorId)?.availability === 'available';
    quietSeconds = isQuiet ? quietSeconds + 1 : 0;
    if (quietSeconds !== 30) return;
    const options = [...memory.prescriptions.values()]
      .filter(({ highRisk, times }) => highRisk && times.length === 0)
      .reverse();
    const { id, clientId, dose, unit, route } = options[asked % options.length] as Prescription;
    send({
      teamId,
      clientId,
      prescriptionId: id,
      dose: asked++ % 2 ? dose * 10 : dose,
      unit,
      route,
      plannedAt: toIso(memory.now()),
    });
  }, SECOND);
}
