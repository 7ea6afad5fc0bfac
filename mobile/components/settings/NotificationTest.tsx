import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useServerData';
import { useConnection } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import { ReachNotices } from '../home/ReachNotices';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Failure, Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

export function NotificationTest(): ReactNode {
  const t = useT();
  const test = useAction(useConnection((state) => state.test));
  return (
    <Card caption={t('settings.notifications')}>
      <Text color="ink-soft">{t('settings.testHint')}</Text>
      <ReachNotices />
      <Failure error={test.error} />
      {test.data === true && (
        <Notice
          tone="info"
          title={t('settings.testArrived')}
          body={t('settings.testArrivedBody')}
        />
      )}
      {test.data === false && (
        <Notice tone="danger" title={t('settings.testLost')} body={t('settings.testLostBody')} />
      )}
      <Button
        look="secondary"
        icon="notifications-outline"
        label={t('settings.test')}
        busy={test.isPending}
        onPress={test.mutate}
      />
    </Card>
  );
}
