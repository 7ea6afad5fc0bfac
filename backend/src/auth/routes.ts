import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { signIn, signOut } from './service';

export function authRoutes(context: Context): Handlers<'signIn' | 'signOut'> {
  return {
    signIn: ({ body, address }) => signIn(context, body, address),
    signOut: ({ caller }) => signOut(context, caller),
  };
}
