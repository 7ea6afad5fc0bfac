import type { NewClient, Role, Sent } from '@duovink/core';

// Everyone and everything here is made up.

export const SAMPLE_PASSWORD = 'duovink-proberen';
export const SAMPLE_TEAM = 'De Lindehof, afdeling Merel';

export interface SamplePerson {
  name: string;
  email: string;
  /** Null for the backup from outside the team. */
  role: Role | null;
  phone: string | null;
}

const person = (name: string, role: Role | null, phone: string | null = null): SamplePerson => ({
  name,
  role,
  phone,
  email: `${name.split(' ')[0]?.toLowerCase()}@lindehof.example`,
});

export const SAMPLE_COORDINATOR = person('Marijke de Boer', 'coordinator', '0600000001');
export const SAMPLE_REQUESTER = person('Sanne de Vries', 'worker');
export const SAMPLE_PEOPLE = [
  SAMPLE_REQUESTER,
  person('Fatima El Amrani', 'worker'),
  person('Daan Bakker', 'worker'),
  SAMPLE_COORDINATOR,
  person('Ruben Visser', null, '0600000002'),
];

type SamplePrescription = Sent<'addPrescription'>;
const injection = { route: 'sc', highRisk: true } as const;

export const SAMPLE_CLIENTS: (NewClient & { prescriptions: SamplePrescription[] })[] = [
  {
    initials: 'A.J.',
    birthDate: '1938-06-15',
    recordId: '100231',
    prescriptions: [
      {
        ...injection,
        medicineName: 'Insuline aspart 100 E/ml',
        dose: 8,
        unit: 'units',
        barcode: '8712345678906',
        instruction: 'Vlak voor de maaltijd.',
      },
      {
        medicineName: 'Paracetamol 500 mg',
        dose: 2,
        unit: 'tablet',
        route: 'oral',
        highRisk: false,
      },
    ],
  },
  {
    initials: 'G.v.D.',
    birthDate: '1941-11-02',
    recordId: '100418',
    prescriptions: [
      {
        ...injection,
        medicineName: 'Insuline glargine 100 E/ml',
        dose: 22,
        unit: 'units',
        barcode: '8712345678913',
        times: ['21:00'],
        minIntervalHours: 20,
      },
      {
        ...injection,
        medicineName: 'Insuline lispro 100 E/ml',
        dose: 2,
        maxDose: 6,
        unit: 'units',
        minIntervalHours: 2,
        instruction: 'Volgens het bijspuitschema in het zorgplan.',
      },
    ],
  },
  {
    initials: 'H.Ö.',
    birthDate: '1946-03-28',
    recordId: '100577',
    prescriptions: [
      {
        ...injection,
        medicineName: 'Methotrexaat 50 mg/ml',
        dose: 12.5,
        unit: 'mg',
        barcode: '8712345678920',
        minIntervalHours: 144,
        instruction: 'Eén keer per week.',
      },
    ],
  },
  {
    initials: 'M.B.',
    birthDate: '1933-09-07',
    recordId: '100602',
    prescriptions: [
      {
        ...injection,
        medicineName: 'Morfine 10 mg/ml',
        dose: 2.5,
        unit: 'mg',
        minIntervalHours: 4,
        instruction: 'Zo nodig bij pijn.',
      },
      {
        medicineName: 'Digoxine',
        dose: 0.0625,
        unit: 'mg',
        route: 'oral',
        highRisk: true,
        times: ['08:00'],
      },
    ],
  },
  {
    initials: 'M.B.',
    birthDate: '1944-01-19',
    recordId: '100745',
    prescriptions: [
      {
        ...injection,
        medicineName: 'Dalteparine',
        dose: 5000,
        unit: 'units',
        barcode: '8712345678937',
      },
    ],
  },
];
