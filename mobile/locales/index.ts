import { VOCABULARY, type Language } from '@duovink/core';
import { I18n } from 'i18n-js';
import { account } from './account';
import { checking } from './checking';
import { clients } from './clients';
import { common } from './common';
import { errors } from './errors';
import { home } from './home';
import { importing } from './importing';
import { oversight } from './oversight';
import { personal } from './personal';
import { requesting } from './requesting';
import { team } from './team';

const TOPICS = [
  VOCABULARY,
  common,
  errors,
  home,
  requesting,
  checking,
  personal,
  team,
  account,
  clients,
  importing,
  oversight,
] as const;

/** Dotted paths to each text. A group with `one` and `other` is a single text that takes a count. */
type Paths<Words> = Words extends unknown
  ? {
      [Key in keyof Words & string]: Words[Key] extends string | { one: string; other: string }
        ? Key
        : `${Key}.${Paths<Words[Key]>}`;
    }[keyof Words & string]
  : never;

export type Translate = (
  key: Paths<(typeof TOPICS)[number]['en']>,
  values?: Record<string, string | number>
) => string;

function createTranslator(locale: Language): Translate {
  const i18n = new I18n(
    { [locale]: Object.assign({}, ...TOPICS.map((topic) => topic[locale])) },
    { locale }
  );
  // In one pass, so that a name which looks like a placeholder stays as it was typed.
  i18n.interpolate = (_i18n, text, values) =>
    text.replace(/%\{(\w+)\}/g, (_match, name: string) => String(values[name]));
  return (key, values) => i18n.t(key, values);
}

const TRANSLATORS = { en: createTranslator('en'), nl: createTranslator('nl') };

export function translatorFor(language: Language): Translate {
  return TRANSLATORS[language];
}
