import { instantOf, wallClock } from '@duovink/core';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { useLanguage, useT } from '../../hooks/useWords';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { PickerFace, type PickerProps } from './PickerFace';

/** The system's picker. It works in UTC, so that the phone's own zone cannot shift the value. */
export function Picker({ part, label, text, value, onChange }: PickerProps): ReactNode {
  const t = useT();
  const language = useLanguage();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const hasOwnDialog = Platform.OS === 'android';

  const picker = (
    <DateTimePicker
      mode={part}
      display={hasOwnDialog ? 'default' : 'spinner'}
      value={new Date(instantOf(value, 'UTC'))}
      timeZoneName="UTC"
      locale={language === 'nl' ? 'nl-NL' : 'en-GB'}
      is24Hour
      onDismiss={close}
      onValueChange={(_event, date) => {
        if (hasOwnDialog) close();
        onChange(wallClock(date.getTime(), 'UTC'));
      }}
    />
  );

  return (
    <View className="grow">
      <Pressable
        role="button"
        aria-label={`${label}: ${text}`}
        onPress={() => setOpen(true)}
        className="active:opacity-70">
        <PickerFace part={part} text={text} />
      </Pressable>
      {isOpen && hasOwnDialog && picker}
      {isOpen && !hasOwnDialog && (
        <Dialog title={label} onClose={close}>
          {picker}
          <Button label={t('common.done')} onPress={close} />
        </Dialog>
      )}
    </View>
  );
}
