import { RECIPIENT_TIMEOUT_SEC, TIMING, type PushMessage, type Team } from '@duovink/core';
import { createHttpBackend } from '@duovink/mobile/platform/http-backend';
import type { Backend } from '@duovink/mobile/services/backend';
import { createAdapter, type Faults } from './adapter';
import { found, Memory } from './memory';
import { run, runOnOpenRequests } from './rules';
import { addPlace } from './teams';

export interface Line {
  confirm(requestId: string): void;
  close(): void;
}

export interface MemoryBackend {
  backend: Backend;
  memory: Memory;
  faults: Faults;
  createUser(user: { name: string; email: string; password: string }): string;
  createTeam(name: string, coordinatorId: string): Team;
  /** The push connection. Null if this sign-in has no push token. */
  connect(token: string, receive: (message: PushMessage) => void): Line | null;
  /** Moves the clock, and stops at each timer on the way. */
  advance(seconds: number): void;
}

/** Maps around core, with no rule of its own. Its clock runs ahead of `baseClock` by what was advanced. */
export function createMemoryBackend(baseClock: () => number): MemoryBackend {
  let ahead = 0;
  const memory = new Memory(() => baseClock() + ahead);
  const faults: Faults = new Map();
  const untilNextTimer = (): number =>
    Math.min(
      ...[...memory.requests.values()].map(({ dueAt }) => (dueAt ? Date.parse(dueAt) : Infinity))
    ) - memory.now();

  return {
    memory,
    faults,
    backend: createHttpBackend('', { adapter: createAdapter(memory, faults) }),
    createUser: ({ name, email, password }) =>
      Object.assign(memory.accountFor(email), { displayName: name, password }).id,
    createTeam(name, coordinatorId): Team {
      const team = {
        id: memory.newId(),
        name,
        perRecipientTimeoutSec: RECIPIENT_TIMEOUT_SEC.usual,
        totalDeadlineSec: TIMING.deadline / 1000,
      };
      memory.teams.set(team.id, team);
      addPlace(memory, team.id, coordinatorId, 'coordinator');
      return team;
    },
    connect(token, receive): Line | null {
      const session = memory.sessions.get(token);
      if (!session?.pushToken) return null;
      session.line = { receive, heardAt: memory.now() };
      return {
        confirm: (id) =>
          void run(memory, found(memory.requests.get(id)), {
            type: 'confirm',
            userId: session.user.id,
            deviceId: session.deviceId,
          }),
        close: () => void delete session.line,
      };
    },
    advance(seconds): void {
      const end = ahead + seconds * 1000;
      while (ahead + untilNextTimer() <= end) {
        ahead += Math.max(0, untilNextTimer());
        runOnOpenRequests(memory);
      }
      ahead = end;
    },
  };
}
