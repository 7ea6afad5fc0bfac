import type { CheckRequest, RecordSync } from '@duovink/core';
import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useServerData';
import { useStores } from '../../hooks/useStores';
import { useFormat, useT } from '../../hooks/useWords';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card, Detail } from '../ui/Card';
import { Failure, Notice } from '../ui/Notice';

const SYNC_LOOK = {
  pending: { color: 'yellow', icon: 'sync' },
  stored: { color: 'blue', icon: 'document-text' },
  failed: { color: 'red', icon: 'alert-circle' },
} as const;

export function RecordStatus({ request }: { request: CheckRequest }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { requests } = useStores();
  const { id, checkerName, resolvedAt, recordSync, administrationSync, recordFailure } = request;
  const retry = useAction(() => requests.getState().command('retryRecord', { id }));
  const badge = (sync: RecordSync | null): ReactNode =>
    sync && <Badge {...SYNC_LOOK[sync]} label={t(`recordSync.${sync}`)} />;
  if (!recordSync) return null;
  return (
    <Card>
      <Detail label={t('result.checker')}>{checkerName}</Detail>
      <Detail label={t('result.time')}>{resolvedAt && format.moment(resolvedAt)}</Detail>
      <Detail label={t('result.record')}>{badge(recordSync)}</Detail>
      <Detail label={t('result.administrationRecord')}>{badge(administrationSync)}</Detail>
      {recordFailure && (
        <Notice title={t('result.notInRecord')} body={t(`result.failure.${recordFailure}`)}>
          <Failure error={retry.error} />
          <Button
            look="secondary"
            icon="refresh"
            label={t('result.retry')}
            busy={retry.isPending}
            onPress={retry.mutate}
          />
        </Notice>
      )}
    </Card>
  );
}

export function CheckDetails({ request }: { request: CheckRequest }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <Card caption={t('result.details')}>
      <Detail label={t('result.requester')}>{request.requesterName}</Detail>
      <Detail label={t('result.sentAt')}>{format.moment(request.createdAt)}</Detail>
      <Detail label={t('check.prescribed')}>{format.dose(request.prescription)}</Detail>
      <Detail label={t('prescription.instruction')}>{request.prescription.instruction}</Detail>
      <Detail label={t('result.whyNotGiven')}>{request.administration?.reason}</Detail>
      <Detail label={t('result.invitedBy')}>{request.checkerInvitedBy}</Detail>
    </Card>
  );
}
