import type { CheckRequest } from '@duovink/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Evidence } from '../../components/evidence/Evidence';
import { OfferBanners } from '../../components/offer/OfferBanners';
import { CallForHelp } from '../../components/request/CallForHelp';
import { CountdownRing } from '../../components/request/Countdown';
import { DoseSummary } from '../../components/request/DoseSummary';
import { EarlierVersionNotice } from '../../components/request/EarlierVersionNotice';
import { Timeline } from '../../components/request/Timeline';
import { Warnings } from '../../components/request/Warnings';
import { Button } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { Failure, Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useIsSettled } from '../../hooks/useIsSettled';
import { useAction } from '../../hooks/useServerData';
import { useHasPassed } from '../../hooks/useServerTime';
import { useMe, useStores } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';

function Standing({
  request: { checkerName, recipientRole },
  isOverdue,
}: {
  request: CheckRequest;
  isOverdue: boolean;
}): ReactNode {
  const t = useT();
  // The app never declares an outcome itself.
  if (isOverdue)
    return <Notice tone="danger" title={t('waiting.unknown')} body={t('waiting.unknownBody')} />;
  if (!recipientRole)
    return <Notice tone="danger" title={t('waiting.nobody')} body={t('waiting.nobodyBody')} />;
  return (
    <View aria-live="polite" className="items-center pb-1">
      <Text variant="heading" className="text-center">
        {checkerName
          ? t('waiting.checking', { name: checkerName })
          : t(`waiting.for.${recipientRole}`)}
      </Text>
      <Text color="ink-soft">{t('waiting.notYet')}</Text>
    </View>
  );
}

export function WaitingScreen({
  request,
  isEarlier,
}: {
  request: CheckRequest;
  isEarlier: boolean;
}): ReactNode {
  const t = useT();
  const { requests } = useStores();
  const { id, teamId, deadlineAt, checkerId, escalated, recipientRole } = request;
  const isMine = request.requesterId === useMe().user.id;
  const isOverdue = useHasPassed(deadlineAt);
  const cancel = useAction(() => requests.getState().command('cancel', { id }));
  // Cancel appears right where Send was.
  const isSettled = useIsSettled();
  const mayCancel = isMine && !checkerId && !isOverdue;

  return (
    <Screen
      header={
        <Header
          title={t('waiting.title')}
          note={isMine ? undefined : t('offer.from', { name: request.requesterName })}
        />
      }
      footer={
        (mayCancel || cancel.error) && (
          <>
            <Failure error={cancel.error} />
            {mayCancel && (
              <Button
                look="reject"
                label={t('common.cancel')}
                disabled={!isSettled}
                busy={cancel.isPending}
                onPress={cancel.mutate}
              />
            )}
          </>
        )
      }>
      <OfferBanners />
      {isEarlier && <EarlierVersionNotice request={request} />}
      <CountdownRing until={deadlineAt} />
      <Standing request={request} isOverdue={isOverdue} />
      {isMine && (isOverdue || (!checkerId && (escalated || !recipientRole))) && (
        <CallForHelp teamId={teamId} />
      )}
      <Warnings {...request} />
      <DoseSummary request={request} />
      <Timeline request={request} />
      <Evidence request={request} />
    </Screen>
  );
}
