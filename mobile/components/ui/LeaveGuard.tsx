import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useT } from '../../hooks/useWords';
import { Confirm } from './Dialog';

/** Asks before a screen with typed text is left. */
export function LeaveGuard({ when }: { when: boolean }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <Confirm
      title={t('common.discardTitle')}
      body={t('common.discardBody')}
      action={t('common.discard')}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
