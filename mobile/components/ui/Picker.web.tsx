import { dateSchema } from '@duovink/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PickerFace, type PickerProps } from './PickerFace';

/** The browser's picker, unseen over our own text: its own would be in the browser's language. */
export function Picker({ part, label, text, value, onChange }: PickerProps): ReactNode {
  // A year passes through 0002 and 0020 while it is typed.
  const [halfTyped, setHalfTyped] = useState<string | null>(null);

  function change(typed: string): void {
    const isWhole = part === 'date' ? dateSchema.safeParse(typed).success : typed !== '';
    setHalfTyped(isWhole ? null : typed);
    if (isWhole) onChange({ ...value, [part]: typed });
  }

  return (
    <View className="max-w-full grow rounded-xl outline-2 outline-primary focus-within:outline">
      <PickerFace part={part} text={text} />
      <input
        type={part}
        aria-label={label}
        value={halfTyped ?? value[part]}
        onChange={({ target }) => change(target.value)}
        onBlur={() => setHalfTyped(null)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        className="absolute inset-0 h-full w-full cursor-pointer opacity-0"
      />
    </View>
  );
}
