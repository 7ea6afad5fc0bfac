import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { changePassword, forgotPassword, redeemCode } from './service';

export function accountRoutes(
  context: Context
): Handlers<'forgotPassword' | 'redeemCode' | 'changePassword'> {
  return {
    forgotPassword: ({ body }) => forgotPassword(context, body.email),
    redeemCode: ({ body, address }) => redeemCode(context, body, address),
    changePassword: ({ caller, body, address }) => changePassword(context, caller, body, address),
  };
}
