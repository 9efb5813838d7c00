import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { StoresContext, useProvided } from '../providers/contexts';
import type { SavedStore } from '../stores/savedStore';

export const useStores = () => useProvided(StoresContext);
export const useServices = () => useStores().services;

export const useSaved = <T>(select: (saved: ReturnType<SavedStore['getState']>) => T): T =>
  useStore(useStores().saved, useShallow(select));

/** The lock and the time. Whatever calls this draws again every second. */
export const useLock = () => useStore(useStores().lock);

export const useGate = () => useStore(useStores().gate, (state) => state.gate);
