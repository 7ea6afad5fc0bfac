import type {
  Actor,
  Client,
  Delivery,
  EndpointName,
  Membership,
  Params,
  Parsed,
  Prescription,
  PushMessage,
  RequestState,
  Shift,
  Team,
  User,
} from '@duovink/core';
import { Refusal } from '@duovink/core';
import type { CallResult } from '@duovink/mobile/services/backend';

export interface Session extends Actor {
  pushToken: string | null;
  /** Set while the device is connected. */
  line?: { receive(message: PushMessage): void; heardAt: number };
}

export type Place = Pick<
  Membership,
  'teamId' | 'userId' | 'role' | 'availability' | 'availabilityUpdatedAt'
>;

export type Handlers = {
  [Name in EndpointName]?: (
    call: Params<Name> & {
      session: Session;
      token: string;
      key?: string;
      body: Parsed<Name>;
      upload: ArrayBuffer;
      query: Parsed<Name, 'query'>;
    }
  ) => CallResult<Name>;
};

export function found<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new Refusal('not_found');
  return value;
}

/** All that the in-memory backend holds. */
export class Memory {
  users = new Map<
    string,
    Omit<User, 'pushToken'> & { password?: string; languageChosen?: boolean }
  >();
  sessions = new Map<string, Session>();
  teams = new Map<string, Team>();
  /** In forwarding order. */
  places: Place[] = [];
  shifts: Pick<Shift, 'id' | 'teamId' | 'userId' | 'startsAt' | 'endsAt'>[] = [];
  clients = new Map<string, Client>();
  prescriptions = new Map<string, Prescription>();
  requests = new Map<string, RequestState>();
  photos = new Map<string, ArrayBuffer>();
  sends = new Map<string, { id: string; body: string }>();
  isRecordDown = false;
  private ids = 0;

  constructor(readonly now: () => number) {}

  newId(): string {
    return `00000000-0000-4000-8000-${String(++this.ids).padStart(12, '0')}`;
  }

  /** An unknown address gets an account that is only invited. */
  accountFor(email: string): NonNullable<ReturnType<Memory['users']['get']>> {
    const account = [...this.users.values()].find((user) => user.email === email) ?? {
      id: this.newId(),
      email,
      displayName: email,
      language: 'nl' as const,
      phone: null,
    };
    this.users.set(account.id, account);
    return account;
  }

  placeOf(teamId: string, userId: string): Place | undefined {
    return this.places.find((place) => place.teamId === teamId && place.userId === userId);
  }

  devicesOf(userId: string): Session[] {
    return [...this.sessions.values()].filter(
      ({ user, pushToken }) => user.id === userId && pushToken
    );
  }

  deliver({ userId, message, exceptDeviceId }: Delivery): void {
    for (const { deviceId, line } of this.devicesOf(userId)) {
      // As on the real server, nothing is sent before the change is complete.
      if (deviceId !== exceptDeviceId) void Promise.resolve(message).then(line?.receive);
    }
  }
}
