import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useStores';

const FORGET_AFTER_MS = 2 * 60_000;

/** A password or passcode left in its field would be there for the child to send or reveal. */
export function useForgetSecret(secret: string | undefined, forget: () => void) {
  const { onForegroundChange } = useServices();
  const clear = useEffectEvent(forget);

  useEffect(() => {
    if (!secret) return;
    const timer = setTimeout(() => clear(), FORGET_AFTER_MS);
    const stop = onForegroundChange((inFront) => inFront || clear());
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [secret, onForegroundChange]);
}
