/** Credits are given as their owners word them. No licence means the public domain. */
export const QUOTED_EDITIONS: { name: string; credit: string; licence?: string }[] = [
  { name: 'World English Bible', credit: 'eBible.org' },
  { name: 'King James Version', credit: 'scriptures-json, Ben Crowder (CC0)' },
  {
    name: 'Book of Mormon, Doctrine and Covenants, Pearl of Great Price',
    credit: 'scriptures-json, Ben Crowder (CC0)',
  },
  {
    name: 'Westminster Leningrad Codex',
    credit:
      'Original work of the Open Scriptures Hebrew Bible available at https://github.com/openscriptures/morphhb',
    licence: 'CC BY 4.0',
  },
  {
    name: 'Quran, Uthmani text',
    credit: 'The Noble Qur’an Encyclopedia (quranenc.com); quran-json, Risan Bagja Pradana',
    licence: 'CC BY-SA 4.0',
  },
  { name: 'Sri Guru Granth Sahib Ji', credit: 'Shabad OS (shabados.com)' },
];
