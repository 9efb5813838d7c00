import type { SubscriptionStatus } from '@lamplit/core';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { AccessError, PickerRequest } from '../src/services/screenTime/types';
import type { State as ScreenTimeState } from './standIns/screenTime';

const FACTORY_SETTINGS = {
  clockOffsetMs: 0,
  online: true,
  microphoneAllowed: true,
  speechModel: true,
  dictation: true,
  reader: 'all' as 'all' | 'most' | 'half' | 'typed' | 'microphone',
  typedWords: '',
  msPerWord: 450,
  accessError: null as AccessError | null,
  monitoringFails: false,
  billing: 'fake' as 'fake' | 'api',
  subscription: 'none' as SubscriptionStatus,
  declinesPurchases: false,
  appleAccount: `apple-${Math.random().toString(36).slice(2)}`,
  language: 'en',
  size: 'phone' as 'small' | 'phone' | 'tablet',
  doubleText: false,
  screenTime: undefined as ScreenTimeState | undefined,
};
export type PhoneSettings = typeof FACTORY_SETTINGS;

/** The pretend phone's switches. They outlive a reload, as a phone outlives the app. */
export const usePhone = create(persist(() => FACTORY_SETTINGS, { name: 'phone' }));

interface System {
  running: boolean;
  inFront: boolean;
  microphoneOpen: boolean;
  childDone: boolean;
  awake: boolean;
  saying: string | null;
  alert: { answer(allowed: boolean): void } | null;
  picker: { request: PickerRequest; answer(tokens: string[] | null): void } | null;
}

/** What the pretend phone is doing right now. */
export const useSystem = create<System>(() => ({
  running: true,
  inFront: true,
  microphoneOpen: false,
  childDone: false,
  awake: false,
  saying: null,
  alert: null,
  picker: null,
}));

export const now = () => new Date(Date.now() + usePhone.getState().clockOffsetMs);
