import { DOUBLED_LETTER, type Spelling } from './spelling';

/**
 * A syllable's three parts in Unicode's order, as sounds. A consonant is the same letter at either
 * end of a syllable, because speech carries it over to the next one. Capitals are aspirated
 * consonants, and the vowels ㅓ and ㅡ.
 */
const ONSETS = 'g,g,n,d,d,l,m,b,b,s,s,,j,j,J,G,D,B,h'.split(',');
const VOWELS = 'a,e,ya,e,O,e,yO,e,o,wa,we,we,yo,u,wO,we,wi,yu,U,i,i'.split(',');
const CODAS = ',g,g,gs,n,nj,n,d,l,lg,lm,lb,ls,lD,lB,l,m,b,bs,s,s,N,j,J,G,D,B,'.split(',');
const FIRST_SYLLABLE = 0xac00;

function sounds(syllable: string): string {
  const index = syllable.charCodeAt(0) - FIRST_SYLLABLE;
  const open = Math.floor(index / CODAS.length);
  const onset = ONSETS[Math.floor(open / VOWELS.length)];
  return `${onset}${VOWELS[open % VOWELS.length]}${CODAS[index % CODAS.length]}`;
}

export const korean: Spelling = {
  // The particle 의 is said 에.
  fold: (word) =>
    [word, word.replace(/의$/, '에')].map((form) =>
      form.replace(/[가-힣]/g, sounds).replace(...DOUBLED_LETTER),
    ),
  alike: 'gG dD bB jJ sJ nNm nl oO ou uU aO ei iU',
  faint: 'hwyU',
};
