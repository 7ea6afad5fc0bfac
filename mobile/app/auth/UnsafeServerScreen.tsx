import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Empty } from '../../components/ui/States';
import { useT } from '../../hooks/useWords';

export function UnsafeServerScreen(): ReactNode {
  const t = useT();
  return (
    <View role="alert" className="flex-1 justify-center bg-page">
      <Empty icon="lock-open-outline" title={t('auth.unsafeTitle')} hint={t('auth.unsafeBody')} />
    </View>
  );
}
