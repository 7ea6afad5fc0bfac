import {
  dateAsTyped,
  formatDose,
  formatUnit,
  RIGHTS,
  VOCABULARY,
  wallClock,
  type Pack,
  type RequestState,
  type Signer,
} from '@duovink/core';
import type {
  CodeableConcept,
  MedicationAdministration,
  Narrative,
  Observation,
  ObservationComponent,
  Quantity,
  Reference,
} from '@medplum/fhirtypes';
import escapeHtml from 'escape-html';

export const REQUEST_SYSTEM = 'urn:duovink:request';

// The record is read by Dutch staff, whatever language the checker's app was in.
const words = VOCABULARY.nl;

/** One fact of an entry: as a component for machines, and as a line for people. */
type Fact = [code: string, label: string, text: string, value?: Omit<ObservationComponent, 'code'>];

function concept(system: string, code: string, display: string): CodeableConcept {
  return { coding: [{ system: `urn:duovink:${system}`, code, display }], text: display };
}

function person({ displayName, email }: Signer): Reference<never> {
  return { identifier: { system: 'urn:duovink:email', value: email }, display: displayName };
}

const named = ({ displayName, email }: Signer): string => `${displayName} (${email})`;
const quantity = (value: number, unit: string): Quantity => ({
  value,
  unit: formatUnit(unit, 'nl', value),
});

function localTime(instant: string, timeZone: string): string {
  const { date, time } = wallClock(Date.parse(instant), timeZone);
  return `${dateAsTyped(date)} ${time}`;
}

function narrative(title: string, lines: [label: string, text: string][]): Narrative {
  const items = lines
    .map(([label, text]) => `<li>${escapeHtml(`${label}: ${text}`)}</li>`)
    .join('');
  return {
    status: 'generated',
    div: `<div xmlns="http://www.w3.org/1999/xhtml"><p><b>${escapeHtml(title)}</b></p><ul>${items}</ul></div>`,
  };
}

export function describePack(
  { match, gtin, expiry, lot }: Pack,
  language: keyof typeof VOCABULARY = 'nl'
): string {
  return [
    VOCABULARY[language].packMatch[match],
    gtin && `GTIN ${gtin}`,
    expiry && `EXP ${expiry}`,
    lot && `LOT ${lot}`,
  ]
    .filter(Boolean)
    .join(', ');
}

function factsOf(
  { particulars, progress: { verdict }, rejectReason }: RequestState,
  timeZone: string
): Fact[] {
  const { requester, prescription, dose, unit, route, plannedAt, note, photoIds, pack } =
    particulars;
  const prescribed = quantity(prescription.dose, unit);
  const coded = (code: string, label: string, value: string, display: string): Fact => [
    code,
    label,
    display,
    { valueCodeableConcept: concept(code, value, display) },
  ];
  const facts: Fact[] = [
    ['requester', 'Aangevraagd door', named(requester)],
    ['medicine', 'Medicijn', prescription.medicineName],
    [
      'requested-dose',
      'Klaargemaakte dosis',
      formatDose(particulars, 'nl'),
      { valueQuantity: quantity(dose, unit) },
    ],
    [
      'prescribed-dose',
      'Voorgeschreven dosis',
      formatDose(prescription, 'nl'),
      prescription.maxDose
        ? { valueRange: { low: prescribed, high: quantity(prescription.maxDose, unit) } }
        : { valueQuantity: prescribed },
    ],
    coded('route', 'Toedieningsweg', route, words.route[route]),
    coded(
      'prescribed-route',
      'Voorgeschreven toedieningsweg',
      prescription.route,
      words.route[prescription.route]
    ),
    [
      'planned-time',
      'Gepland tijdstip',
      localTime(plannedAt, timeZone),
      { valueDateTime: plannedAt },
    ],
    ['instruction', 'Instructie van de voorschrijver', prescription.instruction ?? ''],
    ['note', 'Opmerking', note ?? ''],
    ...(rejectReason
      ? [coded('reject-reason', 'Reden', rejectReason, words.rejectReason[rejectReason])]
      : RIGHTS.map((right): Fact => [
          `right-${right}`,
          words.right[right],
          'ja',
          { valueBoolean: true },
        ])),
    ['reject-text', 'Toelichting', verdict?.text ?? ''],
    ['photos', "Aantal foto's", String(photoIds.length), { valueInteger: photoIds.length }],
    ['pack', 'Verpakking, gescand door aanvrager', pack ? describePack(pack) : ''],
    [
      'checker-pack',
      'Verpakking, gescand door controleur',
      verdict?.pack ? describePack(verdict.pack) : '',
    ],
    ...(verdict?.warnings ?? []).map((warning) =>
      coded('warning', 'Waarschuwing', warning, words.warning[warning])
    ),
    [
      'different-product-confirmed',
      'Ander product bevestigd',
      !rejectReason && verdict?.warnings.includes('different_product') ? 'ja' : '',
      { valueBoolean: true },
    ],
  ];
  return facts.filter(([, , text]) => text !== '');
}

function decisionOf(
  { id, resolvedAt, progress: { checker } }: RequestState,
  recordId: string
): {
  checker: Signer;
  resolvedAt: string;
  about: Pick<MedicationAdministration, 'identifier' | 'subject'>;
} {
  if (!checker || !resolvedAt) throw new Error('only a checked request has a record entry');
  return {
    checker,
    resolvedAt,
    about: {
      identifier: [{ system: REQUEST_SYSTEM, value: id }],
      subject: { reference: `Patient/${recordId}` },
    },
  };
}

/** An Observation, because an approved check does not prove that the dose was given. */
export function checkEntry(request: RequestState, recordId: string, timeZone: string): Observation {
  const { checker, resolvedAt, about } = decisionOf(request, recordId);
  const facts = factsOf(request, timeZone);
  return {
    resourceType: 'Observation',
    ...about,
    text: narrative(`Dubbele controle: ${words.status[request.status]}`, [
      ['Gecontroleerd door', named(checker)],
      ['Gecontroleerd op', localTime(resolvedAt, timeZone)],
      ...facts.map(([, label, text]): [string, string] => [label, text]),
    ]),
    status: 'final',
    code: concept('observation', 'double-check', 'Dubbele controle van medicatie'),
    effectiveDateTime: resolvedAt,
    performer: [person(checker)],
    valueCodeableConcept: concept('outcome', request.status, words.status[request.status]),
    component: facts.map(([code, label, text, value]) => ({
      code: concept('component', code, label),
      ...(value ?? { valueString: text }),
    })),
  };
}

export function administrationEntry(
  request: RequestState,
  recordId: string,
  timeZone: string
): MedicationAdministration {
  if (!request.administration) throw new Error('nothing was recorded about this dose');
  const { checker, about } = decisionOf(request, recordId);
  const { given, reason, at, recordedAt } = request.administration;
  const { requester, prescription, dose, unit, route } = request.particulars;
  const role = (code: string): CodeableConcept => ({
    coding: [{ system: 'http://terminology.hl7.org/CodeSystem/med-admin-perform-function', code }],
  });
  const outcomeLines: [label: string, text: string][] = given
    ? [
        ['Dosis', `${formatDose({ dose, unit }, 'nl')}, ${words.route[route]}`],
        ['Toegediend op', localTime(at, timeZone)],
      ]
    : [['Reden', String(reason)]];
  return {
    resourceType: 'MedicationAdministration',
    ...about,
    text: narrative(given ? 'Toegediend' : 'Niet toegediend', [
      ['Medicijn', prescription.medicineName],
      ...outcomeLines,
      ['Vastgelegd op', localTime(recordedAt, timeZone)],
      ['Door', named(requester)],
      ['Gecontroleerd door', named(checker)],
    ]),
    status: given ? 'completed' : 'not-done',
    medicationCodeableConcept: { text: prescription.medicineName },
    supportingInformation: [{ type: 'Observation', identifier: about.identifier?.[0] }],
    effectiveDateTime: at,
    performer: [
      { function: role('performer'), actor: person(requester) },
      { function: role('verifier'), actor: person(checker) },
    ],
    ...(given
      ? {
          dosage: {
            dose: quantity(dose, unit),
            route: concept('route', route, words.route[route]),
          },
        }
      : { statusReason: [{ text: String(reason) }] }),
  };
}
