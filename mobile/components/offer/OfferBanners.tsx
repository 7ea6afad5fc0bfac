import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useRequests, useStores } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import { offersIn } from '../../stores/request-store';
import { CountdownChip } from '../request/Countdown';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function OfferBanners(): ReactNode {
  const t = useT();
  const { requests } = useStores();
  const offers = useRequests((state) => offersIn(state.views));
  const open = (id: string): void =>
    requests.setState({
      setAside: offers.filter((other) => other.id !== id).map(({ offerId }) => String(offerId)),
    });

  return offers.map(({ id, requesterName, offerEndsAt, deadlineAt }) => (
    <Pressable
      key={id}
      role="button"
      onPress={() => open(id)}
      className="min-h-14 flex-row flex-wrap items-center gap-3 rounded-2xl bg-blue p-4 active:opacity-70">
      <Icon name="notifications" size={26} color="white" />
      <View className="min-w-32 flex-1">
        <Text variant="strong" color="white">
          {t('offer.title')}
        </Text>
        <Text color="white">{t('offer.from', { name: requesterName })}</Text>
      </View>
      <CountdownChip until={offerEndsAt ?? deadlineAt} />
    </Pressable>
  ));
}
