import type { CheckRequest, Step } from '@duovink/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useT } from '../../hooks/useWords';
import type { Translate } from '../../locales';
import { formatCountdown } from '../../utils/format';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

const ICONS: Record<Step['kind'], IconName> = {
  offered: 'paper-plane-outline',
  declined: 'close',
  timed_out: 'timer-outline',
  escalated: 'shield-outline',
  accepted: 'eye-outline',
};

function titleOf({ kind, role }: Step, index: number, t: Translate): string {
  if (kind === 'offered') return t(index === 0 ? 'steps.sent' : 'steps.forwarded');
  if (kind === 'escalated') return t(role === 'backup' ? 'steps.toBackup' : 'steps.toCoordinator');
  return t(`steps.${kind}`);
}

export function Timeline({ request: { steps, createdAt } }: { request: CheckRequest }): ReactNode {
  const t = useT();
  if (steps.length === 0) return null;
  return (
    <Card caption={t('steps.title')}>
      <View role="list">
        {steps.map((step, index) => (
          <View key={step.id} role="listitem" className="flex-row gap-3">
            <View className="items-center">
              <View className="h-8 w-8 items-center justify-center rounded-full bg-field">
                <Icon name={ICONS[step.kind]} size={18} />
              </View>
              {index < steps.length - 1 && <View className="w-0.5 flex-1 bg-line" />}
            </View>
            <View className={`flex-1 ${index < steps.length - 1 ? 'pb-3' : ''}`}>
              <Text variant="strong">{titleOf(step, index, t)}</Text>
              <Text variant="small" color="ink-faint">
                {step.undelivered
                  ? t('steps.undelivered', { name: step.displayName })
                  : step.displayName}
              </Text>
            </View>
            <Text
              variant="small"
              color="ink-faint"
              tabular>{`+${formatCountdown(Math.floor((Date.parse(step.at) - Date.parse(createdAt)) / 1000))}`}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
