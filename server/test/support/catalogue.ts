import { countWords, type Cell, type Passage } from '@lamplit/core';

export const SENTENCE = 'A small lamp on the windowsill guides the tired traveller safely home.';

export const passagesFor = (cell: Cell, count: number, sentence = SENTENCE): Passage[] =>
  Array.from({ length: count }, (_, index) => {
    const text = `${sentence}\n${index + 1}`;
    return {
      id: `${cell.faith}.lamp-${index + 1}.${cell.difficulty}.${cell.language}`,
      ...cell,
      title: `The lamp's "evening" ${index + 1}`,
      text,
      sourceRef: `Evenings 1:${index + 1}`,
      wordCount: countWords(text),
      kind: 'rendering',
      credit: 'Lamplit',
      opening: null,
    };
  });

export const ENGLISH: Cell = { faith: 'sikh', language: 'en', difficulty: 2 };
export const ARABIC: Cell = { faith: 'muslim', language: 'ar', difficulty: 1 };

export const CATALOGUE = [
  ...passagesFor(ENGLISH, 20),
  ...passagesFor(ARABIC, 20, 'المِصْبَاحُ الصَّغِيرُ يُضِيءُ الطَّرِيقَ إِلَى البَيْتِ'),
];
