import { HOUR, newShiftSchema, toIso, type Answer, type Span } from '@duovink/core';
import type { ReactNode } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStores, useTeam } from '../../hooks/useStores';
import { useLanguage, useT } from '../../hooks/useWords';
import { Dialog } from '../ui/Dialog';
import { MomentField } from '../ui/MomentField';
import { Submit } from '../ui/Submit';
import { InviteeFields } from './InviteeFields';

interface Props {
  gap: Span;
  onAdded(shift: Answer<'addShift'>): void;
  onClose(): void;
}

export function ShiftDialog({ gap, onAdded, onClose }: Props): ReactNode {
  const t = useT();
  const { api, queries } = useStores();
  const { id } = useTeam();
  const proposal = {
    email: '',
    language: useLanguage(),
    startsAt: toIso(gap.startsAt),
    endsAt: toIso(Math.min(gap.endsAt, gap.startsAt + 8 * HOUR)),
  };
  const form = useSchemaForm(newShiftSchema, proposal, async (body) => {
    onAdded(await api('addShift', { id, body }));
    await queries.invalidateQueries({ queryKey: ['listShifts'] });
    onClose();
  });
  return (
    <Dialog title={t('team.addShift')} onClose={onClose}>
      <InviteeFields form={form} />
      <MomentField form={form} name="startsAt" label={t('team.starts')} />
      <MomentField form={form} name="endsAt" label={t('team.ends')} />
      <Submit form={form} />
    </Dialog>
  );
}
