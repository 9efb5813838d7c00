import { foldDevanagari, hindi } from './devanagari';
import { swapper, table, type Spelling } from './spelling';

/** Unicode lays Gurmukhi out like Devanagari, this many code points later. */
const BLOCK_DISTANCE = 0x100;

/** Signs with no twin there: tippi, addak, the vowel bearers, udaat and yakash. */
const ownSigns = swapper('\u0A70:\u0902 \u0A71: ੲ:इ ੳ:उ \u0A51: \u0A75:य');

/** ੴ as it is said, and the Hindi words that a Hindi recogniser hears in close Punjabi ones. */
const HEARD_AS = table(`
  ੴ:इकओअंकार,एकओंकार ਇਕ:एक ਇੱਕ:एक ਇਕੁ:एक ਇਹ:यह,ये ਉਹ:वह,वो ਵੀ:भी ਨ:ना
`);

/** Gurbani ends many words with a short i or u that is grammar, not sound. */
const SILENT_ENDING = /(..)[\u093F\u0941]$/;

const toDevanagari = (word: string) =>
  ownSigns(word).replace(/[\u0A01-\u0A5E]/g, (letter) =>
    String.fromCharCode(letter.charCodeAt(0) - BLOCK_DISTANCE),
  );

/** Phones hear Punjabi with their Hindi model, so both scripts fold to the same letters. */
export const punjabi: Spelling = {
  ...hindi,
  fold(word) {
    const written = toDevanagari(word);
    const forms = [written, written.replace(SILENT_ENDING, '$1'), ...(HEARD_AS.get(word) ?? [])];
    return forms.map(foldDevanagari);
  },
};
