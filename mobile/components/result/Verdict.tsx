import { MINUTE, type CheckRequest, type FinalStatus } from '@duovink/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServerTime } from '../../hooks/useServerTime';
import { useFormat, useT } from '../../hooks/useWords';
import { describeLastDose } from '../request/Warnings';
import { Badge } from '../ui/Badge';
import { BackButton } from '../ui/Header';
import { Icon, type IconName } from '../ui/Icon';
import { useAnnouncement } from '../ui/Notice';
import { COLUMN } from '../ui/Screen';
import { Text } from '../ui/Text';

export function VerdictBar({ ground }: { ground: string }): ReactNode {
  return (
    <View className={ground} style={{ paddingTop: useSafeAreaInsets().top }}>
      <View className={`${COLUMN} flex-row items-center gap-3 px-4 py-2`}>
        <BackButton />
        <Text variant="strong" color="white">
          {useT()('result.title')}
        </Text>
      </View>
    </View>
  );
}

function ApprovalAge({ since }: { since: string }): ReactNode {
  const t = useT();
  const format = useFormat();
  const minutes = useServerTime((now) => Math.floor((now - Date.parse(since)) / MINUTE));
  if (minutes < 2) return null;
  return (
    <View className="mt-2 max-w-full">
      <Badge
        color="yellow"
        icon="time"
        label={t('result.checkedAgo', { age: format.age(minutes * MINUTE) })}
      />
    </View>
  );
}

interface Props {
  request: CheckRequest;
  status: FinalStatus;
  ground: string;
  icon: IconName;
  isGoAhead: boolean;
}

export function Verdict({ request, status, icon, ground, isGoAhead }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const { administration, rejectReason, rejectText, requesterName: name, resolvedAt } = request;

  function getExplanation(): string {
    if (request.laterDose)
      return t('result.laterDose', { dose: describeLastDose(request.laterDose, t, format) });
    if (request.outdated) return t('result.outdated');
    if (rejectReason)
      return `${t('result.doNotGive')}: ${rejectText ?? t(`rejectReason.${rejectReason}`)}`;
    if (status !== 'approved')
      return t(status === 'expired' ? 'result.expiredWhy' : 'result.doNotGive');
    if (administration)
      return t(administration.given ? 'result.givenAt' : 'result.notGivenAt', {
        when: format.moment(administration.at),
      });
    return isGoAhead ? t('result.mayGive') : t('result.requestOf', { name });
  }

  const answer = request.outdated
    ? t('result.doNotGive')
    : t(status === 'expired' ? 'result.expired' : `status.${status}`);
  const explanation = getExplanation();
  useAnnouncement(`${answer}. ${explanation}`);
  return (
    <View role="alert" className={`-mt-0.5 items-center gap-1 px-4 pb-6 ${ground}`}>
      <Icon name={icon} size={72} color="white" />
      <Text role="heading" variant="figure" color="white" className="text-center">
        {answer}
      </Text>
      <Text variant="strong" color="white" className="text-center">
        {explanation}
      </Text>
      {status === 'approved' && resolvedAt && <ApprovalAge since={resolvedAt} />}
    </View>
  );
}
