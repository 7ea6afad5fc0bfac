import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from './Overlay';
import { BottomInset, COLUMN } from './Screen';

function Handle(): ReactNode {
  return (
    <View className={`${COLUMN} -mb-0.5 items-center rounded-t-3xl bg-white py-3`}>
      <View className="h-1 w-10 rounded-full bg-field-line" />
    </View>
  );
}

export function Sheet({
  label,
  onClose,
  children,
}: {
  label: string;
  onClose(): void;
  children: ReactNode;
}): ReactNode {
  const { top } = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Overlay label={label} onClose={onClose}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        className="absolute inset-0 bg-black/50"
      />
      <BottomSheet
        enablePanDownToClose
        onClose={onClose}
        topInset={top + 24}
        // Someone is waiting with a syringe, so it does not slide in.
        animateOnMount={false}
        handleComponent={Handle}
        backgroundComponent={null}
        // Left alone, it calls itself a slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}>
        <BottomSheetScrollView>
          <View className={`${COLUMN} gap-3 bg-white px-4 pb-2 pt-1`}>
            {children}
            <BottomInset />
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}
