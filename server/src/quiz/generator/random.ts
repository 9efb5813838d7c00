/** Gives a number from 0 up to 1, as `Math.random` does. */
export type Random = () => number;

export const below = (limit: number, random: Random): number => Math.floor(random() * limit);

/** A copy, lowest score first. Each item is scored once, so a score may be random. */
export const sortBy = <Item>(items: readonly Item[], score: (item: Item) => number): Item[] =>
  items
    .map((item) => ({ item, score: score(item) }))
    .sort((a, b) => a.score - b.score)
    .map(({ item }) => item);
