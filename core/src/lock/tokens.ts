/** iOS takes this many tokens of each kind. Given one more, it shields nothing and says nothing. */
export const MAX_TOKENS = 50;

export interface TokenCounts {
  apps: number;
  categories: number;
  sites: number;
}

export function countTokens(tokens: readonly string[]): TokenCounts {
  const count = (prefix: string) =>
    new Set(tokens.filter((token) => token.startsWith(prefix))).size;
  return { apps: count('app:'), categories: count('category:'), sites: count('site:') };
}

export const selectionFits = (tokens: readonly string[]) =>
  Object.values(countTokens(tokens)).every((count) => count <= MAX_TOKENS);
