import { useState, type ReactNode } from 'react';
import type { Check } from '../../hooks/useCheck';
import { useAction } from '../../hooks/useServerData';
import { useHasPassed } from '../../hooks/useServerTime';
import { useMe } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import { Button } from '../ui/Button';
import { Checkbox } from '../ui/Choice';
import { Failure, Notice } from '../ui/Notice';
import { ButtonRow } from '../ui/Screen';
import { Text } from '../ui/Text';
import { RejectForm } from './RejectForm';

export function DecisionBar({
  check,
  deadlineAt,
}: {
  check: Check;
  deadlineAt: string;
}): ReactNode {
  const t = useT();
  const { user } = useMe();
  const [isRejecting, setRejecting] = useState(false);
  const approve = useAction(check.approve);
  const { blocker, toConfirm } = check;

  if (useHasPassed(deadlineAt)) return <Notice tone="danger" title={t('waiting.unknown')} />;
  if (isRejecting) return <RejectForm check={check} onBack={() => setRejecting(false)} />;
  return (
    <>
      {/* Here as well as at the top, where she may have scrolled past before it appeared. */}
      {blocker && (
        <Text variant="strong" color="reject">
          {t('check.blocked', { why: t(`warning.${blocker}`) })}
        </Text>
      )}
      {!blocker &&
        toConfirm.map((warning) => (
          <Checkbox
            key={warning}
            label={
              warning === 'different_product'
                ? t('check.confirmProduct')
                : t('check.seen', { what: t(`warning.${warning}`) })
            }
            checked={check.isTicked(warning)}
            onChange={() => check.toggle(warning)}
          />
        ))}
      <Failure error={approve.error} />
      <Text variant="barNote" color="ink-soft" className="text-center">
        {t('check.signingAs', { name: user.displayName })}
      </Text>
      <ButtonRow>
        <Button
          large
          className="grow"
          look="reject"
          label={t('check.reject')}
          disabled={approve.isPending}
          onPress={() => setRejecting(true)}
        />
        <Button
          large
          className="grow-[2]"
          look="approve"
          icon="checkmark"
          label={t('check.approve')}
          disabled={!check.mayApprove}
          busy={approve.isPending}
          onPress={approve.mutate}
        />
      </ButtonRow>
    </>
  );
}
