import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useChange } from '../../hooks/useServerData';
import { useT } from '../../hooks/useWords';
import { Button, IconButton } from './Button';
import { Failure } from './Notice';
import { PoliteModal } from './PoliteModal';
import { BottomInset, COLUMN } from './Screen';
import { Text } from './Text';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

export function Dialog({ title, onClose, children }: Props): ReactNode {
  const t = useT();
  return (
    <PoliteModal label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" className="flex-1 justify-end bg-black/50 pt-16">
        <View className={`${COLUMN} shrink rounded-t-3xl bg-white`}>
          <View className="flex-row items-center justify-between gap-3 p-4">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled">
            <View className="gap-3 px-4 pb-4">{children}</View>
          </ScrollView>
          <BottomInset />
        </View>
      </KeyboardAvoidingView>
    </PoliteModal>
  );
}

interface ConfirmProps extends Omit<Props, 'children'> {
  body: string;
  action: string;
  onConfirm(): unknown;
}

export function ConfirmActions({
  body,
  action,
  onConfirm,
  onClose,
}: Omit<ConfirmProps, 'title'>): ReactNode {
  const t = useT();
  const confirm = useChange(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <>
      <Text color="ink-soft">{body}</Text>
      <Failure error={confirm.error} />
      <Button look="danger" label={action} busy={confirm.isPending} onPress={confirm.mutate} />
      <Button look="secondary" label={t('common.goBack')} onPress={onClose} />
    </>
  );
}

export function Confirm({ title, ...actions }: ConfirmProps): ReactNode {
  return (
    <Dialog title={title} onClose={actions.onClose}>
      <ConfirmActions {...actions} />
    </Dialog>
  );
}
