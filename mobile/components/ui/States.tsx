import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useT } from '../../hooks/useWords';
import { Button } from './Button';
import { CARD } from './Card';
import { Icon, type IconName } from './Icon';
import { Failure } from './Notice';
import { Text } from './Text';

export function Empty({
  icon,
  title,
  hint,
  children,
}: {
  icon: IconName;
  title: string;
  hint: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View className="items-center gap-2 px-4 py-10">
      <Icon name={icon} size={48} color="ink-faint" />
      <Text role="heading" aria-level={2} variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="ink-faint" className="mb-2 text-center">
        {hint}
      </Text>
      {children}
    </View>
  );
}

export function Skeleton({ rows = 3 }: { rows?: number }): ReactNode {
  return (
    <View role="progressbar" aria-label={useT()('common.loading')} className="gap-3">
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} className={`${CARD} gap-3 p-4`}>
          <View className="h-5 w-2/3 rounded-full bg-line" />
          <View className="h-4 w-1/3 rounded-full bg-field" />
        </View>
      ))}
    </View>
  );
}

export function LoadFailure({
  error,
  onRetry,
  urgent,
}: {
  error: unknown;
  onRetry(): void;
  urgent?: boolean;
}): ReactNode {
  return (
    <Failure error={error} urgent={urgent}>
      <Button look="secondary" icon="refresh" label={useT()('common.tryAgain')} onPress={onRetry} />
    </Failure>
  );
}

/** Shows what was fetched, its skeleton, or why it failed. A failure never looks like an empty list. */
export function Loaded<Data>({
  query,
  urgent,
  children,
}: {
  query: UseQueryResult<Data>;
  urgent?: boolean;
  children(data: Data): ReactNode;
}): ReactNode {
  return (
    <>
      <LoadFailure error={query.error} onRetry={query.refetch} urgent={urgent} />
      {query.data === undefined ? !query.error && <Skeleton /> : children(query.data)}
    </>
  );
}
