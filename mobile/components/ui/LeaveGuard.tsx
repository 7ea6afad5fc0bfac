import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useWords';
import { Confirm } from './Dialog';

interface Props<Values extends FieldValues, Valid> {
  form: SchemaForm<Values, Valid>;
  /** Attachments count as unsaved input, although they are not form fields. */
  hasAttachments?: boolean;
}

/** Asks for confirmation before a screen with unsaved input is removed. */
export function LeaveGuard<Values extends FieldValues, Valid>({
  form,
  hasAttachments = false,
}: Props<Values, Valid>): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const hasUnsavedInput = (isDirty || hasAttachments) && !isSubmitting;
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <Confirm
      title={t('common.discardTitle')}
      body={t('common.discardBody')}
      action={t('common.discard')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
