import type { Language } from '@lamplit/core';
import type { SpeechModels } from './types';

const REGIONS: Record<Exclude<Language, 'pa'>, string[]> = {
  en: ['US', 'GB', 'IN', 'AU', 'CA'],
  es: ['MX', 'ES', 'US'],
  fr: ['FR', 'CA'],
  de: ['DE'],
  it: ['IT'],
  pt: ['BR', 'PT'],
  ru: ['RU'],
  tr: ['TR'],
  ar: ['SA'],
  he: ['IL'],
  hi: ['IN'],
  id: ['ID'],
  vi: ['VN'],
  zh: ['CN', 'TW'],
  ko: ['KR'],
};

/** iOS has no Punjabi model. The Hindi one hears it, and the matcher maps the scripts. */
export const heardAs = (language: Language) => (language === 'pa' ? 'hi' : language);

function candidates(language: Language, phoneRegion: string | null): string[] {
  const code = heardAs(language);
  // The phone's own accent comes first, except that zh-HK is Cantonese.
  const local = phoneRegion && code !== 'zh' ? [phoneRegion] : [];
  return [...new Set([...local, ...REGIONS[code]])].map((region) => `${code}-${region}`);
}

export async function findOnDeviceLocale(
  models: SpeechModels,
  language: Language,
  phoneRegion: string | null,
): Promise<string | null> {
  for (const locale of candidates(language, phoneRegion)) {
    // Any doubt is a no, since a wrong yes would send a child's voice to Apple.
    if (await models.isOnDevice(locale).catch(() => false)) return locale;
  }
  return null;
}
