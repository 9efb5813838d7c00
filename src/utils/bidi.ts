/** Facts on one line. Each is isolated, so that one in another script cannot reorder its neighbours. */
export const dotted = (parts: (string | false | null | undefined)[]): string =>
  parts
    .filter(Boolean)
    .map((part) => `\u2068${part}\u2069`)
    .join(' · ');

/** Beside a right-to-left name, "112:1–4" would otherwise be drawn as "4–112:1". */
export const citation = (sourceRef: string): string =>
  sourceRef.replace(/\d[\da-h:, ]*–[\da-h:, –]*$/, '\u2066$&\u2069');
