import type { Language } from '@duovink/core';
import { createContext, useContext, useMemo } from 'react';
import { translatorFor, type Translate } from '../locales';
import { deviceLanguage } from '../stores/preference-store';
import { createFormatter, type Formatter } from '../utils/format';
import { useMe, useStores } from './useStores';

export const LanguageContext = createContext<Language>(deviceLanguage());

export const useLanguage = (): Language => useContext(LanguageContext);
export const useT = (): Translate => translatorFor(useLanguage());

export function useFormat(): Formatter {
  const language = useLanguage();
  const { timeZone } = useMe();
  const { clock } = useStores();
  return useMemo(
    () => createFormatter(language, translatorFor(language), timeZone, clock.now),
    [language, timeZone, clock]
  );
}
