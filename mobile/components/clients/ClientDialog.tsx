import { dateAsTyped, newClientSchema, typedDateSchema, type Client } from '@duovink/core';
import type { ReactNode } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStores, useTeam } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';
import { Submit } from '../ui/Submit';

const schema = newClientSchema.extend({ birthDate: typedDateSchema });

interface Props {
  client?: Client;
  onSaved?(client: Client): void;
  onClose(): void;
}

export function ClientDialog({ client, onSaved, onClose }: Props): ReactNode {
  const t = useT();
  const team = useTeam();
  const { api, queries } = useStores();
  const { initials = '', birthDate = '', recordId = '' } = client ?? {};
  const form = useSchemaForm(
    schema,
    { initials, birthDate: dateAsTyped(birthDate), recordId },
    async (body) => {
      const saved = await (client
        ? api('changeClient', { id: client.id, body })
        : api('addClient', { id: team.id, body }));
      void queries.invalidateQueries();
      onClose();
      onSaved?.(saved);
    }
  );
  return (
    <Dialog title={t(client ? 'clients.edit' : 'clients.add')} onClose={onClose}>
      <Field
        form={form}
        name="initials"
        label={t('clients.initials')}
        autoCapitalize="characters"
      />
      <Field
        form={form}
        name="birthDate"
        label={t('clients.birthDate')}
        hint={t('clients.dateHint')}
        keyboardType="numbers-and-punctuation"
      />
      <Field
        form={form}
        name="recordId"
        label={t('clients.recordId')}
        hint={t('clients.recordIdHint')}
        autoCapitalize="none"
      />
      <Submit form={form} />
    </Dialog>
  );
}
