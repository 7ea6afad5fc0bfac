import {
  formatDose,
  formatUnit,
  MINUTE,
  VOCABULARY,
  wallClock,
  type AuditEntry,
  type Language,
  type NewClient,
  type RequestState,
} from '@duovink/core';
import { describePack } from '../record/entries';
import type { Cell, Column } from '../spreadsheet';

export interface ExportColumn<Row> extends Column {
  cell(row: Row): Cell;
}

export interface Locale {
  language: Language;
  timeZone: string;
}

type Spec<Row> = [
  en: string,
  nl: string,
  width: number,
  cell: (row: Row) => Cell,
  format?: Column['format'],
];

function inLanguage<Row>(language: Language, specs: Spec<Row>[]): ExportColumn<Row>[] {
  return specs.map(([en, nl, width, cell, format]) => ({
    title: { en, nl }[language],
    width,
    cell,
    format,
  }));
}

function onTheWall(instant: string | null | undefined, timeZone: string): Date | null {
  if (!instant) return null;
  const { date, time } = wallClock(Date.parse(instant), timeZone);
  return new Date(Date.parse(`${date}T${time}Z`) + (Date.parse(instant) % MINUTE));
}

function aboutClient<Row>(clientOf: (row: Row) => NewClient | null): Spec<Row>[] {
  const asDate = (date?: string): Cell => date && new Date(date);
  return [
    ['Client', 'Cliënt', 10, (row) => clientOf(row)?.initials],
    ['Birth date', 'Geboortedatum', 15, (row) => asDate(clientOf(row)?.birthDate), 'date'],
    ['Record id', 'Dossiernummer', 16, (row) => clientOf(row)?.recordId],
  ];
}

export function historyColumns({ language, timeZone }: Locale): ExportColumn<RequestState>[] {
  const words = VOCABULARY[language];
  const yesOrNo = (value: boolean): string =>
    (value ? { en: 'yes', nl: 'ja' } : { en: 'no', nl: 'nee' })[language];
  return inLanguage<RequestState>(language, [
    ['Sent', 'Verstuurd', 20, ({ createdAt }) => onTheWall(createdAt, timeZone), 'moment'],
    ['Status', 'Status', 14, ({ status }) => words.status[status]],
    ...aboutClient<RequestState>(({ particulars }) => particulars.client),
    ['Medicine', 'Medicijn', 32, ({ particulars }) => particulars.prescription.medicineName],
    ['Dose', 'Dosis', 14, ({ particulars }) => particulars.dose],
    ['Unit', 'Eenheid', 12, ({ particulars }) => formatUnit(particulars.unit, language)],
    [
      'Prescribed',
      'Voorgeschreven',
      20,
      ({ particulars }) => formatDose(particulars.prescription, language),
    ],
    ['Route', 'Toedieningsweg', 16, ({ particulars }) => words.route[particulars.route]],
    [
      'Planned',
      'Gepland',
      20,
      ({ particulars }) => onTheWall(particulars.plannedAt, timeZone),
      'moment',
    ],
    ['Note', 'Opmerking', 30, ({ particulars }) => particulars.note],
    ['Requester', 'Aanvrager', 22, ({ particulars }) => particulars.requester.displayName],
    ['Requester e-mail', 'E-mail aanvrager', 28, ({ particulars }) => particulars.requester.email],
    ['Checker', 'Controleur', 22, ({ progress }) => progress.checker?.displayName],
    ['Checker e-mail', 'E-mail controleur', 28, ({ progress }) => progress.checker?.email],
    [
      'Checker invited by',
      'Controleur uitgenodigd door',
      40,
      ({ progress }) => progress.checker?.invitedBy,
    ],
    ['Ended', 'Afgerond', 20, ({ resolvedAt }) => onTheWall(resolvedAt, timeZone), 'moment'],
    [
      'Seconds',
      'Seconden',
      10,
      ({ createdAt, resolvedAt }) =>
        resolvedAt && Math.floor((Date.parse(resolvedAt) - Date.parse(createdAt)) / 1000),
    ],
    ['Escalated', 'Opgeschaald', 13, ({ escalated }) => yesOrNo(escalated)],
    [
      'Reject reason',
      'Reden van afkeuren',
      20,
      ({ rejectReason }) => rejectReason && words.rejectReason[rejectReason],
    ],
    ['Explanation', 'Toelichting', 30, ({ progress }) => progress.verdict?.text],
    [
      'Warnings',
      'Waarschuwingen',
      40,
      ({ progress }) =>
        progress.verdict?.warnings.map((warning) => words.warning[warning]).join('; '),
    ],
    [
      'Pack',
      'Verpakking',
      40,
      ({ particulars, progress }) =>
        [particulars.pack, progress.verdict?.pack]
          .flatMap((pack) => (pack ? describePack(pack, language) : []))
          .join('; '),
    ],
    ['Photos', "Foto's", 8, ({ particulars }) => particulars.photoIds.length],
    [
      'Check in record',
      'Controle in dossier',
      18,
      ({ recordSync }) => recordSync && words.recordSync[recordSync],
    ],
    [
      'Given',
      'Toegediend',
      12,
      ({ administration }) => administration && yesOrNo(administration.given),
    ],
    [
      'Given at',
      'Toegediend op',
      20,
      ({ administration }) =>
        administration?.given ? onTheWall(administration.at, timeZone) : null,
      'moment',
    ],
    [
      'Recorded',
      'Vastgelegd',
      20,
      ({ administration }) => onTheWall(administration?.recordedAt, timeZone),
      'moment',
    ],
    ['Why not given', 'Waarom niet toegediend', 30, ({ administration }) => administration?.reason],
    [
      'Administration in record',
      'Toediening in dossier',
      22,
      ({ administrationSync }) => administrationSync && words.recordSync[administrationSync],
    ],
    ['Request', 'Aanvraag', 38, ({ id }) => id],
  ]);
}

export function accessLogColumns({ language, timeZone }: Locale): ExportColumn<AuditEntry>[] {
  return inLanguage<AuditEntry>(language, [
    ['When', 'Wanneer', 20, ({ at }) => onTheWall(at, timeZone), 'moment'],
    [
      'Who',
      'Wie',
      22,
      ({ actor }) => actor?.displayName ?? { en: 'Administrator', nl: 'Beheerder' }[language],
    ],
    ['E-mail', 'E-mail', 28, ({ actor }) => actor?.email],
    ['What', 'Wat', 32, ({ action }) => VOCABULARY[language].auditAction[action]],
    ...aboutClient<AuditEntry>(({ client }) => client),
    ['Detail', 'Details', 50, ({ detail }) => detail],
    ['Request', 'Aanvraag', 38, ({ requestId }) => requestId],
  ]);
}
