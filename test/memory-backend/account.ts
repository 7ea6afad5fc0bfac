import { Refusal, toIso, type Me } from '@duovink/core';
import { found, type Handlers, type Memory, type Session } from './memory';
import { runOnOpenRequests, TIME_ZONE } from './rules';
import { comingShifts } from './teams';

export function accountHandlers(memory: Memory): Handlers {
  const placesOf = ({ user }: Session): Memory['places'] =>
    memory.places.filter(({ userId }) => userId === user.id);

  function describe(session: Session): Me {
    const { password, languageChosen = false, ...user } = found(memory.users.get(session.user.id));
    return {
      user: { ...user, pushToken: session.pushToken },
      teams: placesOf(session).map(({ teamId, role, availability }) => ({
        ...found(memory.teams.get(teamId)),
        role,
        availability,
        availabilityLapsed: false,
      })),
      shifts: comingShifts(memory).filter(({ userId }) => userId === user.id),
      languageChosen,
      timeZone: TIME_ZONE,
      now: toIso(memory.now()),
    };
  }

  return {
    signIn: ({ body: { email, password, deviceId = memory.newId() } }) => {
      const account = [...memory.users.values()].find(
        (user) => user.email === email && user.password === password
      );
      if (!account) throw new Refusal('sign_in_failed');
      const token = memory.newId();
      const session = {
        user: { id: account.id, displayName: account.displayName, email, invitedBy: null },
        deviceId,
        pushToken: null,
      };
      memory.sessions.set(token, session);
      return { token, user: describe(session).user };
    },
    signOut: ({ session, token }) => {
      memory.sessions.delete(token);
      for (const place of placesOf(session)) place.availability = 'busy';
      runOnOpenRequests(memory, { type: 'signed_out', userId: session.user.id });
    },
    getMe: ({ session }) => describe(session),
    changeMe: ({ session, body }) => {
      Object.assign(
        found(memory.users.get(session.user.id)),
        body,
        body.language && { languageChosen: true }
      );
      return describe(session);
    },
    setAvailability: ({ session, body: { availability, teamId } }) => {
      for (const place of placesOf(session)) {
        if (place.teamId === (teamId ?? place.teamId))
          Object.assign(place, { availability, availabilityUpdatedAt: toIso(memory.now()) });
      }
      return describe(session);
    },
    setPushToken: ({ session, body }) => void Object.assign(session, body),
    testPush: ({ session }) =>
      memory.deliver({ userId: session.user.id, message: { type: 'test' } }),
  };
}
