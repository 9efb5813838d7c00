import { useSyncExternalStore } from 'react';
import { now } from '../phone';

function everyMoment(notify: () => void) {
  const timer = setInterval(notify, 200);
  return () => clearInterval(timer);
}

/** The pretend phone's time, to the second. */
export const useClock = () =>
  new Date(useSyncExternalStore(everyMoment, () => now().setMilliseconds(0)));
