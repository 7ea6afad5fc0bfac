import { RECIPIENT_TIMEOUT_SEC } from '@duovink/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAction } from '../../hooks/useServerData';
import { useStores, useTeam } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Failure } from '../ui/Notice';
import { Text } from '../ui/Text';

const { least, most } = RECIPIENT_TIMEOUT_SEC;

export function TimeoutCard(): ReactNode {
  const t = useT();
  const { api, session } = useStores();
  const { id, perRecipientTimeoutSec: seconds } = useTeam();
  const step = useAction(async (by: number) => {
    await api('changeTeam', {
      id,
      body: { perRecipientTimeoutSec: Math.min(Math.max(seconds + by, least), most) },
    });
    await session.getState().refresh();
  });
  return (
    <Card caption={t('team.timeout')}>
      <View className="flex-row items-center justify-between gap-2">
        <IconButton
          icon="remove"
          label={t('team.shorter')}
          disabled={seconds <= least || step.isPending}
          onPress={() => step.mutate(-5)}
        />
        <Text variant="heading" aria-live="polite" className="text-center">
          {t('team.seconds', { n: seconds })}
        </Text>
        <IconButton
          icon="add"
          label={t('team.longer')}
          disabled={seconds >= most || step.isPending}
          onPress={() => step.mutate(5)}
        />
      </View>
      <Text variant="small" color="ink-faint">
        {t('team.timeoutHint')}
      </Text>
      <Failure error={step.error} />
    </Card>
  );
}
