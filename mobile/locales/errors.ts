import type { FailureCode } from '../services/backend';
import { bilingual } from './bilingual';

const PAIRS: Record<FailureCode, [en: string, nl: string]> = {
  no_connection: ['No connection', 'Geen verbinding'],
  invalid_input: ['This is not valid', 'Dit is niet geldig'],
  invalid_json: ['The server could not read this', 'De server kon dit niet lezen'],
  required: ['Fill this in', 'Vul dit in'],
  too_long: ['This is too long', 'Dit is te lang'],
  text_invalid: [
    'This holds hidden characters. Type it anew.',
    'Hier staan verborgen tekens in. Typ het opnieuw.',
  ],
  email_invalid: ['This is not an e-mail address', 'Dit is geen e-mailadres'],
  email_domain_refused: [
    'Use an address of your own organisation',
    'Gebruik een adres van je eigen organisatie',
  ],
  phone_invalid: ['This is not a phone number', 'Dit is geen telefoonnummer'],
  password_too_short: ['Use at least 10 characters', 'Gebruik minstens 10 tekens'],
  password_wrong: ['This is not your current password', 'Dit is niet je huidige wachtwoord'],
  code_invalid: [
    'This code is wrong, used or expired',
    'Deze code is onjuist, gebruikt of verlopen',
  ],
  date_invalid: [
    'Write an existing date as 31-12-1940',
    'Schrijf een bestaande datum als 31-12-1940',
  ],
  date_ambiguous: [
    'Day and month could be swapped. Write it as 31-12-1940.',
    'Dag en maand kunnen verwisseld zijn. Schrijf het als 31-12-1940.',
  ],
  year_two_digits: ['Write the year with four digits', 'Schrijf het jaar met vier cijfers'],
  birth_date_invalid: [
    'A birth date lies between 1900 and today',
    'Een geboortedatum ligt tussen 1900 en vandaag',
  ],
  time_invalid: ['Write times as 08:00, 17:30', 'Schrijf tijden als 08:00, 17:30'],
  given_at_out_of_range: [
    'Choose a time between the check and now',
    'Kies een tijd tussen de controle en nu',
  ],
  period_invalid: ['The end must come after the start', 'Het einde moet na het begin liggen'],
  shift_too_long: ['A shift lasts at most 31 days', 'Een dienst duurt hoogstens 31 dagen'],
  timeout_out_of_range: ['Choose 20 to 60 seconds', 'Kies 20 tot 60 seconden'],
  interval_invalid: ['Give a number of hours, up to a year', 'Geef een aantal uren, tot een jaar'],
  dose_not_a_number: ['Type a plain number, such as 2.5', 'Typ een gewoon getal, zoals 2,5'],
  dose_fraction: [
    'Write a fraction as a decimal, such as 0.5',
    'Schrijf een breuk met een komma, zoals 0,5',
  ],
  dose_has_unit: ['Type the number alone, without a unit', 'Typ alleen het getal, zonder eenheid'],
  dose_not_positive: ['This must be greater than 0', 'Dit moet groter zijn dan 0'],
  dose_too_precise: ['Use at most four decimals', 'Gebruik hoogstens vier decimalen'],
  dose_too_large: ['This number is too large', 'Dit getal is te groot'],
  dose_ambiguous: [
    'This could be decimals or thousands',
    'Dit kunnen decimalen of duizendtallen zijn',
  ],
  dose_range_invalid: [
    'The highest dose must be above the dose',
    'De hoogste dosis moet boven de dosis liggen',
  ],
  unit_mismatch: ['Use the prescription’s unit', 'Gebruik de eenheid van het voorschrift'],
  barcode_invalid: [
    'Check the digits: this is no product barcode',
    'Controleer de cijfers: dit is geen productcode',
  ],
  record_id_invalid: [
    'Use only letters, digits, dashes and dots',
    'Gebruik alleen letters, cijfers, streepjes en punten',
  ],
  checks_incomplete: ['Tick all five items', 'Vink alle vijf punten af'],
  photo_invalid: [
    'This photo cannot be read. Take it again.',
    'Deze foto is onleesbaar. Maak hem opnieuw.',
  ],
  photo_unavailable: [
    'A photo is too old or already used. Take it again.',
    'Een foto is te oud of al gebruikt. Maak hem opnieuw.',
  ],
  cursor_invalid: ['Load this list again', 'Laad deze lijst opnieuw'],
  sign_in_failed: ['Sign-in failed', 'Inloggen mislukt'],
  signed_out: [
    'Your sign-in has ended. Sign in again.',
    'Je bent niet meer ingelogd. Log opnieuw in.',
  ],
  coordinator_only: ['Only a coordinator can do this', 'Alleen een coördinator kan dit doen'],
  requester_only: ['Only the requester can do this', 'Alleen de aanvrager kan dit doen'],
  checker_only: ['Only the checker can do this', 'Alleen de controleur kan dit doen'],
  own_request: ['You cannot check your own request', 'Je kunt je eigen aanvraag niet controleren'],
  not_found: [
    'This does not exist, or is not yours to see',
    'Dit bestaat niet, of je mag het niet zien',
  ],
  same_device: [
    'This device sent the request. Use another one.',
    'De aanvraag komt van dit toestel. Gebruik een ander.',
  ],
  already_taken: ['Already taken', 'Al opgepakt'],
  offer_ended: ['This request has moved on', 'Deze aanvraag is doorgestuurd'],
  request_closed: ['This request has already ended', 'Deze aanvraag is al afgelopen'],
  idempotency_mismatch: [
    'An earlier version was already sent',
    'Een eerdere versie is al verstuurd',
  ],
  prescription_unavailable: [
    'That prescription is no longer active',
    'Dat voorschrift is niet meer actief',
  ],
  prescription_changed: [
    'The prescription or the client has changed',
    'Het voorschrift of de cliënt is gewijzigd',
  ],
  warning_unseen: [
    'Not approved: there is a new warning. Read it first.',
    'Niet goedgekeurd: er is een nieuwe waarschuwing. Lees die eerst.',
  ],
  pack_expired: [
    'An expired pack cannot be approved',
    'Een verpakking die over datum is kun je niet goedkeuren',
  ],
  not_approved: ['This dose was not approved', 'Deze dosis is niet goedgekeurd'],
  already_recorded: ['Another answer is already recorded', 'Er is al iets anders vastgelegd'],
  nothing_to_store: ['There is no entry to store', 'Er is niets om op te slaan'],
  already_member: ['This person is already in the team', 'Deze persoon zit al in het team'],
  account_disabled: ['This account is disabled', 'Dit account is geblokkeerd'],
  last_coordinator: ['Appoint another coordinator first', 'Wijs eerst een andere coördinator aan'],
  team_full: ['A team has at most 500 members', 'Een team heeft hoogstens 500 leden'],
  order_outdated: [
    'The team has changed. Try again.',
    'Het team is gewijzigd. Probeer het opnieuw.',
  ],
  record_id_taken: [
    'Another client has this record id, perhaps an archived one',
    'Een andere cliënt heeft dit dossiernummer, misschien in het archief',
  ],
  record_birth_date_differs: [
    'The care record has another birth date for this id',
    'In het cliëntdossier hoort bij dit nummer een andere geboortedatum',
  ],
  too_large: ['This file is too large', 'Dit bestand is te groot'],
  unsupported_media: ['The server does not take this type', 'De server accepteert dit type niet'],
  too_many_attempts: [
    'Too many attempts. Try again later.',
    'Te veel pogingen. Probeer het later opnieuw.',
  ],
  rate_limited: ['The server is busy. Wait a moment.', 'De server is druk. Wacht even.'],
  internal: ['Something went wrong. Try again.', 'Er ging iets mis. Probeer het opnieuw.'],
  not_available: ['Not available on this server', 'Niet beschikbaar op deze server'],
  unavailable: ['The server is not answering', 'De server geeft geen antwoord'],
};

const column = (index: 0 | 1): { errors: Record<FailureCode, string> } => ({
  errors: Object.fromEntries(
    Object.entries(PAIRS).map(([code, pair]) => [code, pair[index]])
  ) as Record<FailureCode, string>,
});

export const errors = bilingual(column(0), column(1));
