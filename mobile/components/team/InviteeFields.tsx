import { languageSchema, type Invitee, type Language } from '@duovink/core';
import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { useT } from '../../hooks/useWords';
import { LANGUAGE_NAMES } from '../LanguageChoice';
import { PillsField } from '../ui/Choice';
import { EMAIL_INPUT, Field, type Bound } from '../ui/Field';

export function InviteeFields<Values extends Invitee, Valid>({
  form,
}: Pick<Bound<Values, Valid>, 'form'>): ReactNode {
  const t = useT();
  return (
    <>
      <Field form={form} name={'email' as Path<Values>} label={t('auth.email')} {...EMAIL_INPUT} />
      <PillsField
        form={form}
        name={'language' as Path<Values>}
        label={t('team.invitationLanguage')}
        options={languageSchema.options}
        labelOf={(language: Language) => LANGUAGE_NAMES[language]}
      />
    </>
  );
}
