import { languageSchema } from '@duovink/core';
import type { ReactNode } from 'react';
import { useSession } from '../hooks/useStores';
import { useLanguage, useT } from '../hooks/useWords';
import { Pills } from './ui/Choice';

// Each in its own language, so that it can be found from the other.
export const LANGUAGE_NAMES = { nl: 'Nederlands', en: 'English' };

export function LanguageChoice(): ReactNode {
  const choose = useSession((state) => state.chooseLanguage);
  return (
    <Pills
      label={useT()('common.language')}
      options={languageSchema.options}
      labelOf={(language) => LANGUAGE_NAMES[language]}
      value={useLanguage()}
      onChange={choose}
    />
  );
}
