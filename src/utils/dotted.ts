/** Facts on one line. Each is isolated, so that one in another script cannot reorder its neighbours. */
export const dotted = (parts: (string | false | null | undefined)[]): string =>
  parts
    .filter(Boolean)
    .map((part) => `\u2068${part}\u2069`)
    .join(' · ');
