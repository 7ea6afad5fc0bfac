import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useGoBack } from '../../hooks/useNavigate';
import { useT } from '../../hooks/useWords';
import { IconButton } from './Button';
import { Gradient } from './Gradient';
import { COLUMN } from './Screen';
import { Text } from './Text';

export function BackButton(): ReactNode {
  return (
    <IconButton icon="arrow-back" label={useT()('common.back')} onPress={useGoBack()} onDark />
  );
}

interface Props {
  title: string;
  note?: string;
  children?: ReactNode;
}

export function Header({ title, note, children }: Props): ReactNode {
  return (
    <Gradient>
      <View className={`${COLUMN} flex-row items-center gap-3 px-4 py-3`}>
        <BackButton />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="max-w-full">
            <Text role="heading" variant="barTitle" color="white">
              {title}
            </Text>
            {!!note && (
              <Text variant="barNote" color="primary-pale" aria-live="polite">
                {note}
              </Text>
            )}
          </View>
          {children}
        </View>
      </View>
    </Gradient>
  );
}

/** The header of a tab: a small line over a large one, with round buttons beside it. */
export function MainHeader({ title, note, children }: Props): ReactNode {
  return (
    <Gradient>
      <View className={`${COLUMN} flex-row items-center gap-2 px-4 py-5`}>
        <View className="flex-1">
          <Text variant="barNote" color="primary-pale">
            {note}
          </Text>
          <Text role="heading" variant="title" color="white">
            {title}
          </Text>
        </View>
        {children}
      </View>
    </Gradient>
  );
}
