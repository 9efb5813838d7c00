const NO_REPEAT_WITHIN = 10;

export const rememberPassage = (recentIds: readonly string[], id: string): string[] =>
  [id, ...recentIds.filter((other) => other !== id)].slice(0, NO_REPEAT_WITHIN);

/** Any passage not read lately or, on a shelf too small for that, the one read longest ago. */
export function choosePassage<P extends { id: string }>(
  passages: readonly P[],
  recentIds: readonly string[],
  random: () => number = Math.random,
): P | undefined {
  const fresh = passages.filter(({ id }) => !recentIds.includes(id));
  if (fresh.length > 0) return fresh[Math.floor(random() * fresh.length)];
  return [...passages].sort((a, b) => recentIds.indexOf(b.id) - recentIds.indexOf(a.id))[0];
}
