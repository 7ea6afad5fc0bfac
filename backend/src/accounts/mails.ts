import { toUser, type Account } from '../auth/repository';
import type { Code } from './codes';
import type { Mail } from './mailer';

const WORDS = {
  nl: {
    invitation: 'Je uitnodiging voor Duovink',
    reset: 'Een nieuw wachtwoord voor Duovink',
    invited: (by: string) =>
      `${by} heeft je toegevoegd aan Duovink, de app voor dubbele controle van medicatie.`,
    asked:
      'Je hebt een code gevraagd om een wachtwoord te kiezen. Was jij dat niet? Dan hoef je niets te doen.',
    code: 'Je code',
    how: 'Open Duovink, kies "Ik heb een code" en vul je e-mailadres en deze code in.',
    valid: (hours: number) =>
      `De code werkt één keer en is ${hours} uur geldig. Deel hem met niemand, ook niet met je coördinator.`,
  },
  en: {
    invitation: 'Your invitation to Duovink',
    reset: 'A new password for Duovink',
    invited: (by: string) => `${by} added you to Duovink, the app for double checks of medication.`,
    asked:
      'You asked for a code to choose a password. If that was not you, there is nothing to do.',
    code: 'Your code',
    how: 'Open Duovink, choose "I have a code", and enter your e-mail address and this code.',
    valid: (hours: number) =>
      `The code works once, within ${hours === 1 ? 'an hour' : `${hours} hours`}. Share it with nobody, not even your coordinator.`,
  },
};

/** Plain text only, so that a name cannot turn into markup. */
export function codeMail(
  account: Account,
  { code, validHours }: Code,
  publicUrl: string | undefined,
  inviter?: string
): Mail {
  const words = WORDS[toUser(account).language];
  const paragraphs = [
    inviter ? words.invited(inviter) : words.asked,
    `${words.code}: ${code}`,
    publicUrl ? `${words.how}\n${publicUrl}` : words.how,
    words.valid(validHours),
  ];
  return {
    to: account.email,
    subject: account.passwordHash ? words.reset : words.invitation,
    text: paragraphs.join('\n\n'),
  };
}
