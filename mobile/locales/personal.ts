import { bilingual } from './bilingual';

export const personal = bilingual(
  {
    history: {
      note: 'Your requests and checks',
      status: 'Status',
      all: 'All',
      empty: 'No double checks yet',
      emptyHint: 'What you ask for and what you check appears here.',
      noMatch: 'Nothing matches',
      noMatchHint: 'Try another filter.',
      cached: 'Saved on this device',
      cachedBody: 'The latest changes may be missing.',
    },
    settings: {
      title: 'Settings',
      phone: 'Phone number',
      yourPhone: 'Your phone number',
      noPhone: 'Not given',
      addPhone: 'Add your phone number',
      phoneHint: 'Your team can see it, and can call you when you are the backup or a coordinator.',
      notifications: 'Notifications',
      test: 'Test notifications',
      testHint: 'The test takes the same way as a real request.',
      testArrived: 'The test arrived',
      testArrivedBody: 'Heard nothing? Turn up the media volume.',
      testLost: 'The test did not arrive',
      testLostBody: 'Requests cannot reach this device now.',
    },
  },
  {
    history: {
      note: 'Jouw aanvragen en controles',
      status: 'Status',
      all: 'Alle',
      empty: 'Nog geen dubbele controles',
      emptyHint: 'Wat je aanvraagt en wat je controleert komt hier te staan.',
      noMatch: 'Niets gevonden',
      noMatchHint: 'Probeer een ander filter.',
      cached: 'Bewaard op dit toestel',
      cachedBody: 'De laatste wijzigingen kunnen ontbreken.',
    },
    settings: {
      title: 'Instellingen',
      phone: 'Telefoonnummer',
      yourPhone: 'Jouw telefoonnummer',
      noPhone: 'Niet ingevuld',
      addPhone: 'Vul je telefoonnummer in',
      phoneHint:
        'Je team ziet dit nummer, en kan je bellen als je achterwacht of coördinator bent.',
      notifications: 'Meldingen',
      test: 'Meldingen testen',
      testHint: 'De test volgt dezelfde weg als een echte aanvraag.',
      testArrived: 'De test is aangekomen',
      testArrivedBody: 'Niets gehoord? Zet het mediavolume hoger.',
      testLost: 'De test is niet aangekomen',
      testLostBody: 'Aanvragen kunnen dit toestel nu niet bereiken.',
    },
  }
);
