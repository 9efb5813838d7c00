const THE_NAME = /\bYah(?:weh)?\b/g;

const PAUSE_BEFORE = /(^|\p{P} ?)$/u;
const PAUSE_AFTER = /^( (my|our) God|( God)?( of Armies)?| alone)[,.;!?—]/;
// "I, the LORD" and "the LORD, the God of Israel" are set off like a call to him, and are not one.
const NAMED_BEFORE = /\b(I|he|God|King|King of Israel|Redeemer|Yah), $/;
const DESCRIBED_AFTER =
  /^[^,]*, (the|his|their|who|whose|he|even|that|before whom|within|your (God|Redeemer))\b/;
const SENTENCE_START = /(^|[.!?:][’”\s]* |[“‘])$/;

/** Verses that call to him, though what follows the name looks like a description. */
// prettier-ignore
const SPOKEN_TO = new Set([
  'GEN 24:12', 'DEU 33:7', 'JDG 21:3', '1SA 23:11', '2SA 7:25', '2SA 7:27', '2SA 23:17', '1KI 8:23',
  '1KI 18:36', '2KI 19:15', '2KI 19:17', '1CH 29:10', '1CH 29:18', '2CH 6:14', '2CH 6:16',
  '2CH 6:17', '2CH 20:6', 'EZR 9:15', 'NEH 1:5', 'PSA 15:1', 'PSA 35:10', 'PSA 59:5', 'PSA 88:1',
  'PSA 93:3', 'PSA 119:33', 'PSA 140:7', 'PSA 141:8', 'ISA 37:16', 'ISA 37:18', 'JER 11:20',
  'JER 17:13',
]);
/** Verses that speak of him, though the name is set off like a call. */
const SPOKEN_OF = new Set(['EXO 34:6', 'PSA 94:23']);
/** The Hebrew has "Lord" beside the name, though the English does not put it first. */
const BESIDE_LORD = new Set(['DEU 3:23', 'JOS 3:13', 'PSA 42:8', 'PSA 68:20', 'PSA 109:21']);

function isSpokenTo(before: string, after: string, reference: string): boolean {
  if (/\bO $/.test(before) || (before.endsWith(' you ') && after.startsWith(' are '))) return true;
  if (SPOKEN_OF.has(reference) || NAMED_BEFORE.test(before)) return false;
  const setOff = PAUSE_BEFORE.test(before) && PAUSE_AFTER.test(after);
  return setOff && (SPOKEN_TO.has(reference) || !DESCRIBED_AFTER.test(after));
}

/**
 * The package prints the divine name as "Yahweh" or "Yah". This gives it as the Updated edition
 * does: "the LORD", plain "LORD" where he is spoken to, and "GOD" beside "Lord".
 */
export const withTheLord = (verse: string, reference: string): string =>
  verse.replace(THE_NAME, (name, at: number) => {
    const [before, after] = [verse.slice(0, at), verse.slice(at + name.length)];
    if (/\bLord,? $/.test(before) || BESIDE_LORD.has(reference)) return 'GOD';
    if (before.endsWith(' the ') || isSpokenTo(before, after, reference)) return 'LORD';
    return SENTENCE_START.test(before) ? 'The LORD' : 'the LORD';
  });
