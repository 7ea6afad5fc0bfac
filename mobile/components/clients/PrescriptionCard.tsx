import type { Terms } from '@duovink/core';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useFormat, useT } from '../../hooks/useWords';
import { CARD } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function TermsSummary({ terms }: { terms: Terms }): ReactNode {
  return (
    <View>
      <Text variant="heading">{`${terms.medicineName}\n${useFormat().dose(terms)}`}</Text>
      <Text color="ink-soft">{[useT()(`route.${terms.route}`), ...terms.times].join(' · ')}</Text>
    </View>
  );
}

export function PrescriptionCard({
  terms,
  onPress,
  children,
}: {
  terms: Terms;
  onPress(): void;
  children?: ReactNode;
}): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${CARD} flex-row items-center gap-3 p-4 active:opacity-70`}>
      <View className="flex-1 gap-1.5">
        <TermsSummary terms={terms} />
        {!!terms.instruction && (
          <Text variant="small" color="ink-faint">
            {terms.instruction}
          </Text>
        )}
        {children}
      </View>
      <Icon name="chevron-forward" size={18} color="ink-faint" />
    </Pressable>
  );
}
