import { latin } from './latin';

const softCedilla = (word: string) => (word.includes('ç') ? [word.replace(/ç/g, 'ss')] : []);

export const spanish = latin([
  [/ch/g, 'ʧ'],
  [/c(?=[ei])|z/g, 's'],
  [/qu|c/g, 'k'],
  [/g(?=[ei])/g, 'j'],
  [/gu(?=[ei])/g, 'g'],
  [/ll|y/g, 'i'],
  [/v/g, 'b'],
  [/h/g, ''],
]);

export const portuguese = latin(
  [
    [/ch|x/g, 'ʃ'],
    [/ph/g, 'f'],
    [/c(?=[ei])|z/g, 's'],
    [/qu(?=[ei])|[cq]/g, 'k'],
    [/g(?=[ei])/g, 'j'],
    [/y/g, 'i'],
    [/h/g, ''],
    [/am$/, 'ao'],
    [/ou/g, 'o'],
    [/l$/, 'u'],
  ],
  softCedilla,
);

export const italian = latin([
  [/sc(?=[ei])/g, 'ʃ'],
  [/c+(?=[ei])/g, 'ʧ'],
  [/[cq]/g, 'k'],
  [/[jy]/g, 'i'],
  [/gli/g, 'li'],
  [/h/g, ''],
  [/^([aeo])d$/, '$1'],
]);

export const french = latin(
  [
    [/^([cdlmnst]|qu)?(?:est?|et)$/, '$1ei'],
    [/(..)(?:e[rz]|ai(?:ent|[st]))$/, '$1e'],
    // Silent endings: aime, aimes, aimé and aimées all end up the same.
    [/(..)[sx]$/, '$1'],
    [/(..)[dpt]$/, '$1'],
    [/(..)e+$/, '$1'],
    [/[cs]h(?!r)/g, 'ʃ'],
    [/ph/g, 'f'],
    [/c(?=[eiy]|$)/g, 's'],
    [/qu?|c/g, 'k'],
    [/g(?=[eiy]|$)/g, 'j'],
    [/h/g, ''],
    [/y/g, 'i'],
    [/e?au/g, 'o'],
    [/[ae]i(?=[mn](?![aeiou]))/g, 'i'],
    [/[ae][mn](?![aeioumn]|$)|en$/g, 'an'],
    [/[ae]i|o?eu/g, 'e'],
  ],
  // -ent is silent on a verb and spoken elsewhere, and the spelling does not tell which.
  (word) => [...softCedilla(word), ...(/...ent$/.test(word) ? [word.slice(0, -2)] : [])],
);
