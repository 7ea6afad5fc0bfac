import { TIMING, type CheckRequest, type FinalStatus } from '@duovink/core';
import type { ReactNode } from 'react';
import { Evidence } from '../../components/evidence/Evidence';
import { CallForHelp } from '../../components/request/CallForHelp';
import { DoseSummary } from '../../components/request/DoseSummary';
import { EarlierVersionNotice } from '../../components/request/EarlierVersionNotice';
import { Timeline } from '../../components/request/Timeline';
import { Warnings } from '../../components/request/Warnings';
import { CheckDetails, RecordStatus } from '../../components/result/CheckDetails';
import { NextStep } from '../../components/result/NextStep';
import { OwnRequestNotice } from '../../components/result/OwnRequestNotice';
import { Verdict, VerdictBar } from '../../components/result/Verdict';
import { Screen } from '../../components/ui/Screen';
import { STATUS_LOOK } from '../../constants/status';
import { useHasPassed } from '../../hooks/useServerTime';
import { useMe } from '../../hooks/useStores';
import type { Routes } from '../routes';

interface Props extends Pick<Routes['Request'], 'as'> {
  request: CheckRequest;
  status: FinalStatus;
}

export function ResultScreen({ request, status, as }: Props): ReactNode {
  const isMine = request.requesterId === useMe().user.id;
  const isLive = as !== 'record';
  // A green screen means one thing: you may give this dose. Any other approval is only a record.
  const isStale = useHasPassed(request.deadlineAt, TIMING.approvalValidity);
  const isGoAhead = isMine && !as && !request.administration && !request.outdated && !isStale;
  const look = request.outdated ? 'expired' : status;
  const ground = look === 'approved' && !isGoAhead ? 'bg-primary-deep' : STATUS_LOOK[look].stripe;

  return (
    <Screen
      header={<VerdictBar ground={ground} />}
      hero={
        <Verdict
          request={request}
          status={status}
          icon={STATUS_LOOK[look].icon}
          ground={ground}
          isGoAhead={isGoAhead}
        />
      }
      footer={isLive && <NextStep request={request} isMine={isMine} />}>
      {as === 'earlier' && <EarlierVersionNotice request={request} />}
      <OwnRequestNotice besides={request} />
      <DoseSummary request={request} />
      {isLive && isMine && status === 'expired' && <CallForHelp teamId={request.teamId} />}
      <Warnings {...request} />
      <RecordStatus request={request} />
      <CheckDetails request={request} />
      <Evidence request={request} />
      <Timeline request={request} />
    </Screen>
  );
}
