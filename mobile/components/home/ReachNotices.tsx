import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useConnection, useStores } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import { inBackground } from '../../utils/in-background';
import { Button } from '../ui/Button';
import { Checkbox } from '../ui/Choice';
import { Notice } from '../ui/Notice';

/** What stands between this phone and an offer, each with the way to mend it. */
export function ReachNotices(): ReactNode {
  const t = useT();
  const { platform, preferences } = useStores();
  const { background } = platform.notifier;
  const { notificationsRefused, obstacle, askPermission, mendObstacle } = useConnection(
    (state) => state
  );
  const { keepAwake, change } = useStore(preferences);

  if (notificationsRefused) {
    return (
      <Notice
        icon="notifications-off"
        title={t('reach.refusedTitle')}
        body={t(background === 'tab' ? 'reach.refusedInBrowser' : 'reach.refusedBody')}>
        <Button
          look="secondary"
          label={t('reach.allow')}
          onPress={() => inBackground(askPermission(true))}
        />
      </Notice>
    );
  }
  if (obstacle) {
    return (
      <Notice title={t(`reach.${obstacle}.title`)} body={t(`reach.${obstacle}.body`)}>
        <Button
          look="secondary"
          label={t(`reach.${obstacle}.action`)}
          onPress={() => inBackground(mendObstacle())}
        />
      </Notice>
    );
  }
  if (background !== 'suspended') return null;
  return (
    <Notice
      tone="info"
      icon="phone-portrait-outline"
      title={t('reach.onScreenTitle')}
      body={t('reach.onScreenBody')}>
      <Checkbox
        label={t('reach.keepAwake')}
        checked={keepAwake}
        onChange={(checked) => change({ keepAwake: checked })}
      />
    </Notice>
  );
}
