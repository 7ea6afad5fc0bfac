import type { CheckRequest } from '@duovink/core';
import type { ReactNode } from 'react';
import { useNavigate } from '../../hooks/useNavigate';
import { useMe, useRequests } from '../../hooks/useStores';
import { useFormat, useT } from '../../hooks/useWords';
import { requestsIn } from '../../stores/request-store';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Someone who was waiting for an answer herself could take this one for hers. */
export function OwnRequestNotice({ besides }: { besides: CheckRequest }): ReactNode {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigate();
  const { user } = useMe();
  const ranAlongside = ({ createdAt, resolvedAt }: CheckRequest): boolean =>
    !resolvedAt || (resolvedAt > besides.createdAt && createdAt < String(besides.resolvedAt));
  const others = useRequests(({ views }) =>
    requestsIn(views).filter(
      (other) =>
        other.requesterId === user.id &&
        other.id !== besides.id &&
        !other.administration &&
        ranAlongside(other)
    )
  );
  return others.map((other) => (
    <Notice
      key={other.id}
      title={t('result.notForOther')}
      body={`${other.client.initials} · ${other.prescription.medicineName} · ${format.dose(other)}`}>
      <Button
        look="secondary"
        label={t('result.openOther')}
        onPress={() => navigation.navigate('Request', { id: other.id })}
      />
    </Notice>
  ));
}
