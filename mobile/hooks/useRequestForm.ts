import {
  amountAsTyped,
  comparePack,
  findWarnings,
  formatUnit,
  isFinal,
  isSameUnit,
  newRequestSchema,
  toIso,
  typedDoseSchema,
  type CheckRequest,
  type Client,
  type ListedPrescription,
  type Pack,
  type Warning,
} from '@duovink/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { createSender } from '../services/send-service';
import { useNavigate } from './useNavigate';
import { usePhotos, type Photos } from './usePhotos';
import { useSchemaForm, type SchemaForm } from './useSchemaForm';
import { useThisMinute } from './useServerTime';
import { useMe, useStores } from './useStores';
import { useLanguage } from './useWords';

const fields = newRequestSchema
  .pick({ unit: true, route: true, plannedAt: true, note: true, packCode: true })
  .partial({ plannedAt: true })
  .extend({ dose: typedDoseSchema });

export interface RequestSubject {
  client: Client;
  prescription: ListedPrescription;
  packCode?: string;
  /** Fills in the form, apart from its time and its evidence. */
  earlier?: CheckRequest;
}

interface RequestForm {
  form: SchemaForm<z.input<typeof fields>, z.output<typeof fields>>;
  photos: Photos;
  pack: Pack | null;
  warnings: Warning[];
  thisMinute: string;
  /** An earlier Send turned out to have arrived, and is over by now. */
  closedEarlier: CheckRequest | null;
}

export function useRequestForm({
  client,
  prescription,
  packCode: scanned,
  earlier,
}: RequestSubject): RequestForm {
  const language = useLanguage();
  const navigation = useNavigate();
  const { user, timeZone } = useMe();
  const { requests, clock } = useStores();
  const photos = usePhotos();
  const [send] = useState(() => createSender(requests, clock));
  const [closedEarlier, setClosedEarlier] = useState<CheckRequest | null>(null);
  const now = useThisMinute();

  const form = useSchemaForm(
    fields.extend({
      unit: fields.shape.unit.refine(
        (unit) => isSameUnit(unit, prescription.unit),
        'unit_mismatch'
      ),
    }),
    {
      // Never the prescribed dose: this field is what was really prepared.
      dose:
        earlier && isSameUnit(earlier.unit, prescription.unit)
          ? amountAsTyped(earlier.dose, language)
          : '',
      unit: formatUnit(prescription.unit, language),
      route: earlier?.route ?? prescription.route,
      note: earlier?.note ?? '',
      plannedAt: undefined,
      packCode: scanned,
    },
    async (values) => {
      const { request, isEarlier } = await send({
        ...values,
        teamId: client.teamId,
        clientId: client.id,
        prescriptionId: prescription.id,
        photoIds: photos.ids,
      });
      // A corrected dose must never be answered with the old one's approval.
      if (isEarlier && isFinal(request.status)) return setClosedEarlier(request);
      navigation.replace(
        'Request',
        isEarlier ? { id: request.id, as: 'earlier' } : { id: request.id }
      );
    }
  );

  const [typed, route, plannedAt = toIso(now), packCode] = useWatch({
    control: form.control,
    name: ['dose', 'route', 'plannedAt', 'packCode'],
  });
  const pack = packCode ? comparePack(packCode, prescription.barcode) : null;
  const prepared = {
    requesterId: user.id,
    prescription,
    dose: typedDoseSchema.safeParse(typed).data ?? null,
    route,
    plannedAt,
    packs: [pack],
  };
  const warnings = findWarnings(
    prepared,
    { changed: false, recent: prescription.recent, timeZone },
    now
  );
  return { form, photos, pack, warnings, closedEarlier, thisMinute: toIso(now) };
}
