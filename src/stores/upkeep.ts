import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Stores } from '.';
import { unattended } from './unattended';

const TICK_MS = 1000;

/** What goes on while the app runs, whichever screen is showing. Returns how to stop it. */
export function startUpkeep({
  services,
  saved,
  lock,
  gate,
  shelf,
  billing,
  drafts,
}: Stores): () => void {
  function tick() {
    gate.tick();
    void unattended(lock.tick());
  }

  function onReturn() {
    tick();
    void unattended(lock.sync());
    void unattended(lock.checkAccess());
  }

  const timer = setInterval(tick, TICK_MS);
  const stops = [
    () => clearInterval(timer),
    services.onConnectionChange((online) => onlineManager.setOnline(online)),
    services.onForegroundChange((inFront) => {
      focusManager.setFocused(inFront);
      if (inFront) onReturn();
      else gate.close();
    }),
    billing.onChange((entitlement) => void unattended(saved.set('entitlement', entitlement))),
    saved.subscribe((state, before) => {
      if (state.profile !== before.profile) void unattended(shelf.restock());
      // A revocation voids unsaved tokens too, and saving them later would lock nothing.
      if (state.access?.status === 'revoked') drafts.setState({ apps: undefined });
    }),
  ];

  onReturn();
  return () => stops.forEach((stop) => stop());
}
