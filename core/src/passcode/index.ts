export * from './passcode';
