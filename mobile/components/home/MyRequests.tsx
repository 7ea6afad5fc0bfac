import type { CheckRequest } from '@duovink/core';
import { Fragment, type ReactNode } from 'react';
import { useCall } from '../../hooks/useServerData';
import { useServerTime } from '../../hooks/useServerTime';
import { useMe, useRequests } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import { checksOf, latestOutcomeOf, openRequestsOf, requestsIn } from '../../stores/request-store';
import { RequestCard } from '../request/RequestCard';
import { Caption } from '../ui/Card';

export function MyRequests(): ReactNode {
  const t = useT();
  const { user } = useMe();
  const views = useRequests((state) => state.views);
  const unrecorded = useCall('listUnrecorded', {}).data?.items ?? [];
  const latestId = useServerTime(
    (now) => latestOutcomeOf(requestsIn(views), user.id, now)?.id ?? ''
  );

  const groups: [string, CheckRequest[]][] = [
    [t('home.checking'), checksOf(views, user.id)],
    [t('home.waiting'), openRequestsOf(views, user.id)],
    [
      t('home.latest'),
      requestsIn(views).filter(
        ({ id }) => id === latestId && !unrecorded.some((other) => other.id === id)
      ),
    ],
    [t('home.unrecorded'), unrecorded],
  ];
  return groups
    .filter(([, requests]) => requests.length > 0)
    .map(([caption, requests]) => (
      <Fragment key={caption}>
        <Caption>{caption}</Caption>
        {requests.map((request) => (
          <RequestCard key={request.id} request={request} />
        ))}
      </Fragment>
    ));
}
