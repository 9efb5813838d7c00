export function withTheLord(verse: string, _reference: string): string {
  return verse.replace(/\bYah(?:weh)?\b/g, (name, at: number) => {
    const [before, after] = [verse.slice(0, at), verse.slice(at + name.length)];
    if (before.endsWith('Lord ')) return 'GOD';
    if (/(^|\p{P} ?|\bO )$/u.test(before) && /^[,.;!?](?! (the|your|his) )/.test(after))
      return 'LORD';
    return /(^|[.!?:][’” ]* |[“‘])$/.test(before) ? 'The LORD' : 'the LORD';
  });
}
