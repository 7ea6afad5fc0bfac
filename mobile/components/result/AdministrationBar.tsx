import { administrationSchema, type Administration } from '@duovink/core';
import { useState, type ReactNode } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAction } from '../../hooks/useServerData';
import { useHasPassed } from '../../hooks/useServerTime';
import { useStores } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import { RECENT_MS } from '../../stores/request-store';
import { ReasonActions, ReasonText } from '../request/Reason';
import { Button } from '../ui/Button';
import { Failure } from '../ui/Notice';
import { ButtonRow } from '../ui/Screen';
import { Text } from '../ui/Text';
import { GivenTimeForm } from './GivenTimeForm';

export function AdministrationBar({
  id,
  approvedAt,
}: {
  id: string;
  approvedAt: string;
}): ReactNode {
  const t = useT();
  const { requests } = useStores();
  const [openForm, setOpenForm] = useState<'givenTime' | 'reason' | null>(null);
  // For an older approval, the time of the tap may not be the time of the dose.
  const requiresGivenTime = useHasPassed(approvedAt, RECENT_MS);
  const recordAdministration = (body: Administration): Promise<unknown> =>
    requests.getState().command('recordAdministration', { id, body });
  const given = useAction(() => recordAdministration({ given: true }));
  const form = useSchemaForm(
    administrationSchema,
    { given: false, reason: '' },
    recordAdministration
  );

  if (openForm === 'givenTime') {
    return (
      <GivenTimeForm
        approvedAt={approvedAt}
        onSubmit={(givenAt) => recordAdministration({ given: true, givenAt })}
        onBack={() => setOpenForm(null)}
      />
    );
  }
  if (openForm === 'reason') {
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
          onBack={() => setOpenForm(null)}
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
          onPress={() => setOpenForm('reason')}
        />
        <Button
          large
          className="grow-[2]"
          label={t('result.given')}
          busy={given.isPending}
          onPress={requiresGivenTime ? () => setOpenForm('givenTime') : given.mutate}
        />
      </ButtonRow>
    </>
  );
}
