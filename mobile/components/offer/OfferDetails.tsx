import type { CheckRequest } from '@duovink/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAction } from '../../hooks/useServerData';
import { useStores } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import { CountdownChip } from '../request/Countdown';
import { DoseSummary } from '../request/DoseSummary';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Failure, useAnnouncement } from '../ui/Notice';
import { ButtonRow } from '../ui/Screen';
import { Text } from '../ui/Text';

export function OfferDetails({
  offer,
  onDeclined,
}: {
  offer: CheckRequest;
  onDeclined(): void;
}): ReactNode {
  const t = useT();
  const { requests } = useStores();
  const { id, requesterName, warnings, photoIds } = offer;
  const accept = useAction(() => requests.getState().command('accept', { id }));
  const decline = useAction(() => requests.getState().decline(offer).then(onDeclined));
  useAnnouncement(t('offer.title'));

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="max-w-full">
          <Text role="heading" variant="heading">
            {t('offer.title')}
          </Text>
          <Text color="ink-soft">{t('offer.from', { name: requesterName })}</Text>
        </View>
        <CountdownChip until={offer.offerEndsAt ?? offer.deadlineAt} />
      </View>
      <DoseSummary request={offer} />
      {warnings.length + photoIds.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {warnings.length > 0 && (
            <Badge
              color="red"
              icon="warning"
              label={t('offer.warnings', { count: warnings.length })}
            />
          )}
          {photoIds.length > 0 && (
            <Badge
              color="blue"
              icon="camera"
              label={t('photos.count', { count: photoIds.length })}
            />
          )}
        </View>
      )}
      <Failure error={accept.error ?? decline.error} urgent={!!accept.error} />
      <ButtonRow>
        <Button
          large
          className="grow"
          look="secondary"
          label={t('offer.decline')}
          busy={decline.isPending}
          disabled={accept.isPending}
          onPress={decline.mutate}
        />
        <Button
          large
          className="grow-[2]"
          label={t('offer.accept')}
          busy={accept.isPending}
          disabled={decline.isPending}
          onPress={accept.mutate}
        />
      </ButtonRow>
    </>
  );
}
