import type { CheckRequest } from '@duovink/core';
import { useState, type ReactNode } from 'react';
import { useGoBack, useNavigate } from '../../hooks/useNavigate';
import { useAction } from '../../hooks/useServerData';
import { useHasPassed } from '../../hooks/useServerTime';
import { useStores } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import { isUnanswered } from '../../services/backend';
import { createSender } from '../../services/send-service';
import { RECENT_MS } from '../../stores/request-store';
import { Button } from '../ui/Button';
import { Failure } from '../ui/Notice';
import { AdministrationBar } from './AdministrationBar';

function Reopen({ id }: { id: string }): ReactNode {
  const navigation = useNavigate();
  return (
    <Button
      large
      icon="create-outline"
      label={useT()('result.reopen')}
      onPress={() => navigation.replace('NewRequest', { from: id })}
    />
  );
}

function SendAgain({ request }: { request: CheckRequest }): ReactNode {
  const t = useT();
  const navigation = useNavigate();
  const { requests, clock } = useStores();
  const [send] = useState(() => createSender(requests, clock));
  const { id, teamId, clientId, prescriptionId, dose, unit, route, note, photoIds } = request;
  const again = useAction(async () => {
    const sent = await send({
      teamId,
      clientId,
      prescriptionId,
      dose,
      unit,
      route,
      note,
      photoIds,
      repeats: id,
    });
    navigation.replace('Request', { id: sent.request.id });
  });
  // Much later, or once the server objects, she has to look at the dose again.
  const needsForm =
    useHasPassed(request.deadlineAt, RECENT_MS) || (again.error && !isUnanswered(again.error));
  return (
    <>
      <Failure error={again.error} urgent />
      {needsForm ? (
        <Reopen id={id} />
      ) : (
        <Button
          large
          icon="refresh"
          label={t('result.sendAgain')}
          busy={again.isPending}
          onPress={again.mutate}
        />
      )}
    </>
  );
}

export function NextStep({
  request,
  isMine,
}: {
  request: CheckRequest;
  isMine: boolean;
}): ReactNode {
  const t = useT();
  const goBack = useGoBack();
  const { id, status, administration, resolvedAt } = request;
  if (!isMine || administration) return <Button large label={t('common.done')} onPress={goBack} />;
  if (status === 'approved' && resolvedAt)
    return <AdministrationBar id={id} approvedAt={resolvedAt} />;
  return status === 'expired' ? <SendAgain request={request} /> : <Reopen id={id} />;
}
