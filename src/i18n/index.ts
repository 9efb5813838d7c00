// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { LANGUAGES, type Language, type ShieldLook } from '@lamplit/core';
import { createInstance, type TFunction } from 'i18next';
import { PALETTES } from '../constants/theme';
import type { PhoneLocale } from '../services/types';
import { CATALOGUES } from './catalogues';
import { createFormat } from './format';

/** The first of the phone's languages that the app speaks, with the phone's region for it. */
function chooseLanguage(tags: string[]): { language: Language; tag: string } {
  for (const tag of tags) {
    const language = LANGUAGES.find((code) => code === tag.split('-')[0]);
    if (language) return { language, tag };
  }
  return { language: 'en', tag: 'en' };
}

const shieldLook = (t: TFunction): ShieldLook => ({
  ...t('shield', { returnObjects: true }),
  closeLabel: t('common.close'),
  colors: {
    background: PALETTES.light.night,
    text: PALETTES.light['night-on'],
    button: PALETTES.light.child,
    buttonText: PALETTES.light['child-on'],
  },
});

export type Localisation = ReturnType<typeof localise>;

/** iOS restarts an app whose language changes, so this runs once. */
export function localise(locale: PhoneLocale) {
  const { language, tag } = chooseLanguage(locale.tags);
  const i18n = createInstance();
  void i18n.init({
    lng: tag,
    fallbackLng: language,
    resources: { [language]: { translation: CATALOGUES[language] } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return { language, i18n, format: createFormat(tag, locale, i18n.t), shield: shieldLook(i18n.t) };
}
