import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { Button } from '../../components/ui/Button';
import { Gradient } from '../../components/ui/Gradient';
import { LoadFailure } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { COLORS } from '../../constants/theme';
import { useSession } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';

export function Splash(): ReactNode {
  return (
    <Gradient fills>
      <View
        role="progressbar"
        aria-label={useT()('common.loading')}
        className="flex-1 items-center justify-center gap-4">
        {/* Not the mark: ticks on a green ground could pass for an approval. */}
        <Text variant="title" color="white">
          Duovink
        </Text>
        <ActivityIndicator color={COLORS.white} aria-hidden />
      </View>
    </Gradient>
  );
}

/** Signed in, but the profile is neither cached nor fetched yet. */
export function StartingScreen(): ReactNode {
  const t = useT();
  const { refresh, signOut } = useSession((state) => state);
  const { error, refetch } = useQuery({
    queryKey: ['start'],
    queryFn: () => refresh().then(() => null),
  });
  if (!error) return <Splash />;
  return (
    <AuthLayout title="Duovink" note={t('auth.tagline')}>
      <LoadFailure error={error} onRetry={refetch} urgent />
      <Button look="quiet" label={t('auth.signOut')} onPress={signOut} />
    </AuthLayout>
  );
}
