import type { Entitlement, Language, PlanId } from '@lamplit/core';
import type { ComponentType } from 'react';
import type { Api, ApiConfig } from '../api';
import type { KeyValueStore } from '../storage/record';
import type { ScreenTime } from './screenTime/types';
import type { Speech } from './speech/types';

type Unsubscribe = () => void;

/** A refusal carries the status as it was, and the reason. */
export interface BillingResult {
  entitlement: Entitlement;
  error?: 'paymentRequired' | 'declined' | 'nothingToRestore';
}

export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  purchase(planId: PlanId): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
  onChange(listener: (entitlement: Entitlement) => void): Unsubscribe;
}

export interface Voice {
  speaks(language: Language): Promise<boolean>;
  /** Settles when the phone is silent again, and never rejects. */
  say(text: string, language: Language): Promise<void>;
  hush(): Promise<void>;
}

export interface AppleSignIn {
  Button: ComponentType<{ onPress(): void }>;
  /** Apple's identity token, or null when the parent cancels. */
  requestToken(hashedNonce: string): Promise<string | null>;
}

export interface TimePickerProps {
  label: string;
  /** "HH:MM" */
  value: string;
  onChange(value: string): void;
}

export interface PhoneLocale {
  /** The phone's languages as BCP 47 tags, the preferred one first. */
  tags: string[];
  uses24HourClock: boolean | null;
  /** 0 is Sunday. */
  firstWeekday: number;
}

/** All that the app needs from outside itself. An entry point hands these in. */
export interface Services {
  api: ApiConfig;
  now(): Date;
  crypto: { randomId(): string; sha256(text: string): Promise<string> };
  storage: KeyValueStore & { clear(): Promise<void> };
  secrets: KeyValueStore;
  screenTime: ScreenTime;
  speech: Speech;
  voice: Voice;
  createBilling(api: Api): Billing;
  appleSignIn: AppleSignIn;
  TimePicker: ComponentType<TimePickerProps>;
  locale: PhoneLocale;
  onConnectionChange(listener: (online: boolean) => void): Unsubscribe;
  /** A system prompt over the app does not count as leaving it. */
  onForegroundChange(listener: (inFront: boolean) => void): Unsubscribe;
  keepAwake(): Unsubscribe;
  openSettings(): Promise<void>;
  askToNotify(): Promise<unknown>;
}
