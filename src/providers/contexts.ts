import { createContext, use, type Context } from 'react';
import type { Localisation } from '../i18n';
import type { Stores } from '../stores';

export const LocaleContext = createContext<Localisation | null>(null);
export const StoresContext = createContext<Stores | null>(null);
export const RoomyContext = createContext(true);

export function useProvided<T>(context: Context<T | null>): T {
  const value = use(context);
  if (!value) throw new Error('This hook needs to be used inside <App>.');
  return value;
}
