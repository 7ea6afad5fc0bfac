import { newMemberSchema, type Answer } from '@duovink/core';
import { useState, type ReactNode } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStores, useTeam } from '../../hooks/useStores';
import { useLanguage, useT } from '../../hooks/useWords';
import { Card } from '../ui/Card';
import { Failure } from '../ui/Notice';
import { SubmitButton } from '../ui/Submit';
import { InvitationNotice } from './InvitationNotice';
import { InviteeFields } from './InviteeFields';

export function AddMember(): ReactNode {
  const t = useT();
  const { api, queries } = useStores();
  const { id } = useTeam();
  const [added, setAdded] = useState<Answer<'addMember'>>();
  const form = useSchemaForm(
    newMemberSchema,
    { email: '', language: useLanguage() },
    async (body, clear) => {
      setAdded(await api('addMember', { id, body }));
      clear();
      void queries.invalidateQueries();
    }
  );
  return (
    <Card caption={t('team.newMember')}>
      <InviteeFields form={form} />
      <Failure error={form.failure} />
      {added && <InvitationNotice {...added} />}
      <SubmitButton form={form} icon="person-add-outline" label={t('team.add')} />
    </Card>
  );
}
