import type { CheckRequest } from '@duovink/core';
import type { ReactNode } from 'react';
import { DecisionBar } from '../../components/check/DecisionBar';
import { FiveRights } from '../../components/check/FiveRights';
import { WaitingOffers } from '../../components/check/WaitingOffers';
import { Evidence } from '../../components/evidence/Evidence';
import { ScanButton } from '../../components/evidence/ScanButton';
import { CountdownChip } from '../../components/request/Countdown';
import { MedicineAndDose } from '../../components/request/DoseSummary';
import { PrescriptionDetails, Warnings } from '../../components/request/Warnings';
import { Card, Detail } from '../../components/ui/Card';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { useCheck } from '../../hooks/useCheck';
import { useRequests } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import { offersIn } from '../../stores/request-store';

export function PerformCheckScreen({ request }: { request: CheckRequest }): ReactNode {
  const t = useT();
  const check = useCheck(request);
  const offers = useRequests((state) => offersIn(state.views));
  return (
    <Screen
      header={
        <Header
          title={t('check.title')}
          note={
            offers.length > 0
              ? t('check.anotherWaits')
              : t('offer.from', { name: request.requesterName })
          }>
          <CountdownChip until={request.deadlineAt} />
        </Header>
      }
      footer={<DecisionBar check={check} deadlineAt={request.deadlineAt} />}>
      <Warnings {...request} warnings={check.warnings} />
      <Card>
        <MedicineAndDose request={request} />
        <Detail label={t('request.note')}>{request.note}</Detail>
        <PrescriptionDetails {...request} />
      </Card>
      <Evidence request={{ ...request, checkerPack: check.pack }} />
      <FiveRights request={request} check={check} />
      <ScanButton onScan={check.setPackCode} />
      <WaitingOffers offers={offers} />
    </Screen>
  );
}
