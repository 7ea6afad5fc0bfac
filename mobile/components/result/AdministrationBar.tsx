import { administrationSchema, type Administration } from '@duovink/core';
import { useState, type ReactNode } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAction } from '../../hooks/useServerData';
import { useStores } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import { ReasonActions, ReasonText } from '../request/Reason';
import { Button } from '../ui/Button';
import { Failure } from '../ui/Notice';
import { ButtonRow } from '../ui/Screen';
import { Text } from '../ui/Text';

export function AdministrationBar({ id }: { id: string }): ReactNode {
  const t = useT();
  const { requests } = useStores();
  const [isExplaining, setExplaining] = useState(false);
  const record = (body: Administration): Promise<unknown> =>
    requests.getState().command('recordAdministration', { id, body });
  const given = useAction(() => record({ given: true }));
  const form = useSchemaForm(administrationSchema, { given: false, reason: '' }, record);

  if (isExplaining) {
    return (
      <>
        <ReasonText
          form={form}
          name="reason"
          suggestions={[t('result.refused'), t('result.absent'), t('result.notNeeded')]}
        />
        <ReasonActions
          form={form}
          label={t('result.saveNotGiven')}
          onBack={() => setExplaining(false)}
        />
      </>
    );
  }
  return (
    <>
      <Failure error={given.error} />
      <Text variant="barNote" color="ink-soft" className="text-center">
        {t('result.afterwards')}
      </Text>
      <ButtonRow>
        <Button
          large
          className="grow"
          look="secondary"
          label={t('result.notGiven')}
          disabled={given.isPending}
          onPress={() => setExplaining(true)}
        />
        <Button
          large
          className="grow-[2]"
          label={t('result.given')}
          busy={given.isPending}
          onPress={given.mutate}
        />
      </ButtonRow>
    </>
  );
}
