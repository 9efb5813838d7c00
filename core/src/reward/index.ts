export * from './ledger';
export * from './offer';
export * from './transitions';
