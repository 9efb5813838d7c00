import { isRightToLeft } from '@lamplit/core';
import { LocaleContext, useProvided } from '../providers/contexts';

export const useLocale = () => useProvided(LocaleContext);
export const useFormat = () => useLocale().format;
export const useDirection = () => (isRightToLeft(useLocale().language) ? 'rtl' : 'ltr');
