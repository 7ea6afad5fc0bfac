import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { notify } from '../push/notices';
import { changeAvailability, changeProfile, changePushToken, describeMe } from './service';

export function meRoutes(
  context: Context
): Handlers<'getMe' | 'changeMe' | 'setAvailability' | 'setPushToken' | 'testPush'> {
  return {
    getMe: ({ caller }) => describeMe(context, caller),
    changeMe: async ({ caller, body }) => {
      await changeProfile(context, caller, body);
      return describeMe(context, caller);
    },
    setAvailability: async ({ caller, body }) => {
      await changeAvailability(context, caller, body);
      return describeMe(context, caller);
    },
    setPushToken: ({ caller, body }) => changePushToken(context, caller, body.pushToken),
    testPush: ({ caller }) => notify(context.db, [caller.user.id], { type: 'test' }),
  };
}
