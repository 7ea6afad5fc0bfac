import { isFinal, type CheckRequest } from '@duovink/core';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { STATUS_LOOK } from '../../constants/status';
import { useNavigate } from '../../hooks/useNavigate';
import { useStores } from '../../hooks/useStores';
import { useFormat, useT } from '../../hooks/useWords';
import { Badge } from '../ui/Badge';
import { CARD } from '../ui/Card';
import { Text } from '../ui/Text';
import { CountdownChip } from './Countdown';

export const RequestCard = memo(function RequestCard({
  request,
  as,
}: {
  request: CheckRequest;
  as?: 'record';
}): ReactNode {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigate();
  const { requests } = useStores();
  const { id, status, requesterName, checkerName, administration } = request;
  const { color, stripe, icon } = STATUS_LOOK[status];

  function open(): void {
    // So that it also opens without a connection.
    requests.getState().receive(request);
    navigation.navigate('Request', as ? { id, as } : { id });
  }

  return (
    <Pressable
      role="button"
      onPress={open}
      className={`${CARD} flex-row overflow-hidden active:opacity-70`}>
      <View className={`w-1 ${stripe}`} />
      <View className="flex-1 gap-1 p-4">
        <View className="mb-1 flex-row flex-wrap items-center gap-2">
          <Badge color={color} icon={icon} label={t(`status.${status}`)} />
          {administration && (
            <Badge
              color="ink-soft"
              label={t(administration.given ? 'result.given' : 'result.notGiven')}
            />
          )}
          {request.outdated && (
            <Badge
              color="red"
              icon="hand-left"
              label={t(request.laterDose ? 'warning.too_soon' : 'warning.prescription_changed')}
            />
          )}
          {request.recordFailure && (
            <Badge color="red" icon="alert-circle" label={t('result.notInRecord')} />
          )}
          {!isFinal(status) && <CountdownChip until={request.deadlineAt} />}
        </View>
        <Text variant="heading">{`${request.prescription.medicineName}\n${format.dose(request)}`}</Text>
        <Text color="ink-soft">{format.client(request.client)}</Text>
        <Text variant="small" color="ink-faint">
          {[format.moment(request.createdAt), requesterName, checkerName]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
    </Pressable>
  );
});

export const renderRecord = (request: CheckRequest): ReactNode => (
  <RequestCard request={request} as="record" />
);
