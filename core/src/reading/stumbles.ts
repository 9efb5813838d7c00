/** Hesitation as recognisers write it, in every script. */
const FILLER =
  /^(?:[aeuäöàờừ]+[hm]+|h?m+|erm|e{2,}|ı{2,}|[эм]+|ну|ام{2,}|[اآ]ه|אה+|אמ+|[अउह]म्म|[嗯呃啊哦음어]+)$/iu;

/** A token that is among this many before it is a repeat. */
const REPEAT_SPAN = 5;

/** Whether the last token is a filler or a repeat: part of reading, and no sign of other talk. */
export function endsInStumble(tokens: readonly string[]): boolean {
  const last = tokens.length - 1;
  const token = tokens[last]!;
  return tokens.indexOf(token, Math.max(0, last - REPEAT_SPAN)) < last || FILLER.test(token);
}
