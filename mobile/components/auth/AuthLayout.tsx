import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Gradient } from '../ui/Gradient';
import { Mark } from '../ui/Mark';
import { BottomInset, COLUMN } from '../ui/Screen';
import { Text } from '../ui/Text';

export function AuthLayout({
  title,
  note,
  children,
}: {
  title: string;
  note: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Gradient fills>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <ScrollView
          contentContainerClassName="grow"
          keyboardShouldPersistTaps="handled"
          bounces={false}>
          <View className="items-center gap-2 px-6 pb-8 pt-12">
            <Mark size={64} />
            <Text role="heading" variant="title" color="white" className="text-center">
              {title}
            </Text>
            <Text color="primary-pale" className="text-center">
              {note}
            </Text>
          </View>
          <View className={`${COLUMN} grow gap-4 rounded-t-[36px] bg-primary-tint px-6 pb-4 pt-8`}>
            {children}
            <BottomInset />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Gradient>
  );
}
