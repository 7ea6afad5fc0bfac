import type { CheckRequest } from '@duovink/core';
import { useQueries } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useStores } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import { fetchPhoto } from '../../services/photo-service';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { PackDetails } from './PackDetails';
import { Thumbnail } from './Thumbnail';

export function Evidence({
  request: { photoIds, pack, checkerPack },
}: {
  request: CheckRequest;
}): ReactNode {
  const t = useT();
  const { api } = useStores();
  const photos = useQueries({
    queries: photoIds.map((id) => ({
      queryKey: ['photo', id],
      queryFn: () => fetchPhoto(api, id),
      staleTime: 'static' as const,
      gcTime: 0,
    })),
  });
  const failed = photos.filter(({ isError }) => isError);
  if (photos.length === 0 && !pack && !checkerPack) return null;
  return (
    <Card caption={t('check.evidence')}>
      {photos.length > 0 && (
        <View className="flex-row gap-2">
          {photos.map(({ data, isFetching }, index) => (
            <View
              key={photoIds[index]}
              className="aspect-square max-w-40 flex-1 justify-center rounded-xl bg-field">
              {data ? (
                <Thumbnail uri={data} number={index + 1} />
              ) : (
                isFetching && (
                  <ActivityIndicator color={COLORS.primary} aria-label={t('common.loading')} />
                )
              )}
            </View>
          ))}
        </View>
      )}
      {failed.length > 0 && (
        <Notice tone="danger" title={t('photos.notLoaded')}>
          <Button
            look="secondary"
            icon="refresh"
            label={t('common.tryAgain')}
            onPress={() => failed.forEach(({ refetch }) => refetch())}
          />
        </Notice>
      )}
      {pack && <PackDetails label={t('scan.byRequester')} pack={pack} />}
      {checkerPack && <PackDetails label={t('scan.byChecker')} pack={checkerPack} />}
    </Card>
  );
}
