interface Identified {
  id: string;
}

export const without = <T extends Identified>(items: T[], id: string): T[] =>
  items.filter((item) => item.id !== id);

export const upsert = <T extends Identified>(items: T[], next: T): T[] =>
  items.some(({ id }) => id === next.id)
    ? items.map((item) => (item.id === next.id ? next : item))
    : [...items, next];
