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
