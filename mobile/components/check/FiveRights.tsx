import { RIGHTS, WARNINGS_ABOUT, type CheckRequest, type Right } from '@duovink/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Check } from '../../hooks/useCheck';
import { useFormat, useT } from '../../hooks/useWords';
import { Badge } from '../ui/Badge';
import { Caption } from '../ui/Card';
import { Option, TickBox } from '../ui/Choice';
import { Text } from '../ui/Text';

export function FiveRights({ request, check }: { request: CheckRequest; check: Check }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { client, prescription } = request;
  const sideBySide = (prepared: string, prescribed: string): [string, string][] => [
    [t('check.prepared'), prepared],
    [t('check.prescribed'), prescribed],
  ];
  const facts: Record<Right, [label: string, value: string][]> = {
    client: [[t('request.recordId', { id: client.recordId }), format.client(client)]],
    medicine: [[t('check.prescribed'), prescription.medicineName]],
    dose: sideBySide(format.dose(request), format.dose(prescription)),
    route: sideBySide(t(`route.${request.route}`), t(`route.${prescription.route}`)),
    time: sideBySide(
      format.moment(request.plannedAt),
      prescription.times.join(', ') || t('check.noFixedTime')
    ),
  };

  return (
    <>
      <Caption>{t('check.tickEach')}</Caption>
      {RIGHTS.map((right) => {
        const differs = WARNINGS_ABOUT[right].some((warning) => check.warnings.includes(warning));
        const checked = check.isTicked(right);
        const spoken = [
          t(`right.${right}`),
          ...(differs ? [t('check.differs')] : []),
          ...facts[right].map((fact) => fact.join(': ')),
        ].join('. ');
        return (
          <Option
            key={right}
            role="checkbox"
            label={spoken}
            checked={checked}
            onPress={() => check.toggle(right)}
            className={`flex-row items-center gap-3 rounded-2xl border p-3 ${differs ? 'bg-notice-tint' : 'bg-white'} ${checked ? 'border-primary' : differs ? 'border-notice' : 'border-line'}`}>
            <TickBox checked={checked} />
            <View className="flex-1 gap-1">
              <View className="flex-row flex-wrap items-center justify-between">
                <Text variant="label" color="primary">
                  {t(`right.${right}`)}
                </Text>
                {differs && <Badge color="yellow" icon="warning" label={t('check.differs')} />}
              </View>
              <View className="flex-row flex-wrap gap-x-3 gap-y-1">
                {facts[right].map(([label, value]) => (
                  <View key={label} className="max-w-full grow basis-[6.5rem]">
                    <Text variant={right === 'dose' || right === 'medicine' ? 'heading' : 'strong'}>
                      {value}
                    </Text>
                    <Text variant="small" color="ink-faint">
                      {label}
                    </Text>
                  </View>
                ))}
              </View>
            </View>
          </Option>
        );
      })}
    </>
  );
}
