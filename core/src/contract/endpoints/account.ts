import * as people from '../people';
import type { Endpoint } from './endpoint';

export const accountEndpoints = {
  signIn: {
    summary: 'Sign in',
    route: 'POST /auth/sign-in',
    access: 'anyone',
    body: people.signInSchema,
    answer: people.sessionSchema,
  },
  signOut: {
    summary: 'Sign out, turn busy and drop the push token',
    route: 'POST /auth/sign-out',
    access: 'signed-in',
  },
  forgotPassword: {
    summary: 'Mail a code, if the address has an account',
    route: 'POST /auth/forgot-password',
    access: 'anyone',
    body: people.forgotPasswordSchema,
  },
  redeemCode: {
    summary: 'Choose a password with an invitation or reset code, and sign in',
    route: 'POST /auth/redeem-code',
    access: 'anyone',
    body: people.redeemCodeSchema,
    answer: people.sessionSchema,
  },
  changePassword: {
    summary: 'Change my password, and end my other sign-ins',
    route: 'PUT /me/password',
    access: 'signed-in',
    body: people.changePasswordSchema,
  },
  getMe: {
    summary: 'My profile, teams and shifts',
    route: 'GET /me',
    access: 'signed-in',
    answer: people.meSchema,
  },
  changeMe: {
    summary: 'Set my language or phone number',
    route: 'PATCH /me',
    access: 'signed-in',
    body: people.profileChangeSchema,
    answer: people.meSchema,
  },
  setAvailability: {
    summary: 'Turn available or busy',
    route: 'PUT /me/availability',
    access: 'signed-in',
    body: people.availabilityChangeSchema,
    answer: people.meSchema,
  },
  setPushToken: {
    summary: "Set or drop this device's push token",
    route: 'PUT /me/push-token',
    access: 'signed-in',
    body: people.pushTokenChangeSchema,
  },
  testPush: {
    summary: 'Send a test to my devices',
    route: 'POST /me/push-test',
    access: 'signed-in',
  },
} as const satisfies Record<string, Endpoint>;
