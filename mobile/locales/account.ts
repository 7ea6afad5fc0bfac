import { bilingual } from './bilingual';

export const account = bilingual(
  {
    account: {
      haveCode: 'I have a code',
      forgot: 'Forgot password',
      forgotNote: 'We mail you a code to choose a new one.',
      sendCode: 'Send code',
      toSignIn: 'Back to sign-in',
      enterCode: 'Enter your code',
      code: 'Code',
      codeHint: 'Eight digits. Share it with nobody.',
      codeNote: {
        invitation: 'You got it by mail, or from your administrator.',
        reset:
          'If this address has an account, a code is on its way. No mail? Ask your administrator.',
      },
      name: 'Your full name',
      nameHint: 'For a new account. You sign checks with it.',
      newPassword: 'New password',
      currentPassword: 'Current password',
      saveAndSignIn: 'Save and sign in',
      changePassword: 'Change password',
      changed: 'Your password has been changed',
      changedBody: 'You are signed out on your other devices.',
    },
  },
  {
    account: {
      haveCode: 'Ik heb een code',
      forgot: 'Wachtwoord vergeten',
      forgotNote: 'We mailen je een code om een nieuw te kiezen.',
      sendCode: 'Stuur code',
      toSignIn: 'Terug naar inloggen',
      enterCode: 'Vul je code in',
      code: 'Code',
      codeHint: 'Acht cijfers. Deel hem met niemand.',
      codeNote: {
        invitation: 'Je hebt hem per mail gekregen, of van je beheerder.',
        reset:
          'Als dit adres een account heeft, is er een code onderweg. Geen mail? Vraag je beheerder.',
      },
      name: 'Je volledige naam',
      nameHint: 'Voor een nieuw account. Hiermee teken je af.',
      newPassword: 'Nieuw wachtwoord',
      currentPassword: 'Huidig wachtwoord',
      saveAndSignIn: 'Opslaan en inloggen',
      changePassword: 'Wachtwoord wijzigen',
      changed: 'Je wachtwoord is gewijzigd',
      changedBody: 'Op je andere toestellen ben je uitgelogd.',
    },
  }
);
