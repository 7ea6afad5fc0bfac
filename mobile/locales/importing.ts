import { IMPORT_CAUSES, type ImportCause } from '@duovink/core';
import { bilingual } from './bilingual';

export const importing = bilingual(
  {
    import: {
      title: 'Import',
      note: 'Prescriptions from Excel or CSV',
      introTitle: 'One row for each prescription',
      intro:
        'A file replaces all prescriptions of each client that it lists. You see what will be added and stopped before anything changes.',
      limits: 'Excel (xlsx) or CSV, up to 10 MB and 50,000 rows.',
      getTemplate: 'Download the template',
      template: 'template',
      choose: 'Choose a file',
      apply: 'Import these changes',
      preview: 'Preview: nothing has changed yet',
      nothingNew: 'Everything in this file is already here',
      done: 'Imported',
      added: 'New prescriptions',
      stopped: 'Prescriptions that stop',
      unchanged: 'Unchanged',
      newClients: 'New clients',
      add: 'Add',
      stop: 'Stop',
      more: 'And %{n} more',
      row: 'Row %{n}',
      changedClients: 'Clients who get other initials or leave the archive: %{n}',
      unverified: 'Clients not confirmed by the care record: %{n}',
      unverifiedBody: 'Check their record ids. Duovink asks again before it writes an entry.',
      ignored: 'These columns are not read',
      refused: {
        one: 'Nothing was imported: 1 problem',
        other: 'Nothing was imported: %{count} problems',
      },
      refusedBody: 'Correct the file and choose it again.',
      cause: IMPORT_CAUSES as Record<ImportCause, string>,
    },
  },
  {
    import: {
      title: 'Importeren',
      note: 'Voorschriften uit Excel of CSV',
      introTitle: 'Eén rij per voorschrift',
      intro:
        'Een bestand vervangt alle voorschriften van elke cliënt die erin staat. Je ziet eerst wat erbij komt en wat stopt.',
      limits: 'Excel (xlsx) of CSV, tot 10 MB en 50.000 rijen.',
      getTemplate: 'Download het sjabloon',
      template: 'sjabloon',
      choose: 'Kies een bestand',
      apply: 'Wijzigingen importeren',
      preview: 'Voorbeeld: er is nog niets gewijzigd',
      nothingNew: 'Alles uit dit bestand staat er al in',
      done: 'Geïmporteerd',
      added: 'Nieuwe voorschriften',
      stopped: 'Voorschriften die stoppen',
      unchanged: 'Ongewijzigd',
      newClients: 'Nieuwe cliënten',
      add: 'Nieuw',
      stop: 'Stopt',
      more: 'En nog %{n}',
      row: 'Rij %{n}',
      changedClients: 'Cliënten die andere initialen krijgen of uit het archief komen: %{n}',
      unverified: 'Cliënten die het cliëntdossier niet bevestigt: %{n}',
      unverifiedBody:
        'Kijk hun dossiernummers na. Duovink vraagt het opnieuw voordat het iets in het dossier zet.',
      ignored: 'Deze kolommen worden niet gelezen',
      refused: {
        one: 'Niets geïmporteerd: 1 probleem',
        other: 'Niets geïmporteerd: %{count} problemen',
      },
      refusedBody: 'Verbeter het bestand en kies het opnieuw.',
      cause: {
        file_unreadable: 'Dit is geen leesbaar CSV- of xlsx-bestand',
        file_too_large: 'Het bestand is groter dan 10 MB of 50.000 rijen',
        file_empty: 'Er staan geen voorschriften in het bestand',
        several_sheets: 'Op meer dan één werkblad staan voorschriften; houd er één over',
        header_missing: 'Geen rij heeft de kolomnamen; begin met het sjabloon, als CSV of xlsx',
        column_missing: 'Deze kolom ontbreekt',
        column_twice: 'Deze kolom staat er twee keer in',
        row_damaged: 'Deze rij heeft een los aanhalingsteken of meer cellen dan de kopregel',
        text_damaged:
          'Bij het opslaan zijn tekens verloren gegaan; sla het op als xlsx of CSV UTF-8',
        number_damaged:
          'Excel heeft dit nummer veranderd; maak de kolom op als tekst en typ het opnieuw',
        formula_failed: 'In deze cel staat de foutmelding van een formule',
        unit_unknown: 'Deze eenheid is onbekend',
        route_unknown: 'Deze toedieningsweg is onbekend',
        yes_or_no: 'Schrijf ja of nee',
        client_conflict:
          'Een andere rij geeft dit dossiernummer andere initialen of een andere geboortedatum',
        birth_date_changed: 'Dit dossiernummer staat er al in, met een andere geboortedatum',
        record_id_altered:
          'Deze cliënt staat er al in, met voorloopnullen of andere hoofdletters in het nummer',
      },
    },
  }
);
