type Books = Readonly<Record<string, string>>;

/** English names by USFM code. */
// prettier-ignore
export const HEBREW_BIBLE: Books = {
  GEN: 'Genesis', EXO: 'Exodus', LEV: 'Leviticus', NUM: 'Numbers', DEU: 'Deuteronomy',
  JOS: 'Joshua', JDG: 'Judges', RUT: 'Ruth', '1SA': '1 Samuel', '2SA': '2 Samuel', '1KI': '1 Kings',
  '2KI': '2 Kings', '1CH': '1 Chronicles', '2CH': '2 Chronicles', EZR: 'Ezra', NEH: 'Nehemiah',
  EST: 'Esther', JOB: 'Job', PSA: 'Psalms', PRO: 'Proverbs', ECC: 'Ecclesiastes',
  SNG: 'Song of Solomon', ISA: 'Isaiah', JER: 'Jeremiah', LAM: 'Lamentations', EZK: 'Ezekiel',
  DAN: 'Daniel', HOS: 'Hosea', JOL: 'Joel', AMO: 'Amos', OBA: 'Obadiah', JON: 'Jonah', MIC: 'Micah',
  NAM: 'Nahum', HAB: 'Habakkuk', ZEP: 'Zephaniah', HAG: 'Haggai', ZEC: 'Zechariah', MAL: 'Malachi',
};

// prettier-ignore
export const NEW_TESTAMENT: Books = {
  MAT: 'Matthew', MRK: 'Mark', LUK: 'Luke', JHN: 'John', ACT: 'Acts', ROM: 'Romans',
  '1CO': '1 Corinthians', '2CO': '2 Corinthians', GAL: 'Galatians', EPH: 'Ephesians',
  PHP: 'Philippians', COL: 'Colossians', '1TH': '1 Thessalonians', '2TH': '2 Thessalonians',
  '1TI': '1 Timothy', '2TI': '2 Timothy', TIT: 'Titus', PHM: 'Philemon', HEB: 'Hebrews',
  JAS: 'James', '1PE': '1 Peter', '2PE': '2 Peter', '1JN': '1 John', '2JN': '2 John',
  '3JN': '3 John', JUD: 'Jude', REV: 'Revelation',
};

/** The 66 books that all three Christian traditions read. */
export const BIBLE: Books = { ...HEBREW_BIBLE, ...NEW_TESTAMENT };

// prettier-ignore
export const DEUTEROCANON: Books = {
  TOB: 'Tobit', JDT: 'Judith', WIS: 'Wisdom', SIR: 'Sirach', BAR: 'Baruch', '1MA': '1 Maccabees',
  '2MA': '2 Maccabees',
};

// prettier-ignore
export const BOOK_OF_MORMON: Books = {
  '1NE': '1 Nephi', '2NE': '2 Nephi', JACOB: 'Jacob', ENOS: 'Enos', JAROM: 'Jarom', OMNI: 'Omni',
  WOM: 'Words of Mormon', MOSIAH: 'Mosiah', ALMA: 'Alma', HEL: 'Helaman', '3NE': '3 Nephi',
  '4NE': '4 Nephi', MORM: 'Mormon', ETHER: 'Ether', MORO: 'Moroni',
};

export const DOCTRINE_AND_COVENANTS: Books = { DC: 'D&C' };

export const PEARL_OF_GREAT_PRICE: Books = {
  MOSES: 'Moses',
  ABR: 'Abraham',
  JSM: 'Joseph Smith—Matthew',
  JSH: 'Joseph Smith—History',
  AOF: 'Articles of Faith',
};

/** The Latter-day Saints' own scriptures. */
export const RESTORATION: Books = {
  ...BOOK_OF_MORMON,
  ...DOCTRINE_AND_COVENANTS,
  ...PEARL_OF_GREAT_PRICE,
};

/** A surah's code is Q and its number. */
export const QURAN = /^Q\d+$/;

/** The OSIS codes that name the Hebrew text's files. */
// prettier-ignore
export const OSIS_CODES: Books = {
  GEN: 'Gen', EXO: 'Exod', LEV: 'Lev', NUM: 'Num', DEU: 'Deut', JOS: 'Josh', JDG: 'Judg',
  RUT: 'Ruth', '1SA': '1Sam', '2SA': '2Sam', '1KI': '1Kgs', '2KI': '2Kgs', '1CH': '1Chr',
  '2CH': '2Chr', EZR: 'Ezra', NEH: 'Neh', EST: 'Esth', JOB: 'Job', PSA: 'Ps', PRO: 'Prov',
  ECC: 'Eccl', SNG: 'Song', ISA: 'Isa', JER: 'Jer', LAM: 'Lam', EZK: 'Ezek', DAN: 'Dan', HOS: 'Hos',
  JOL: 'Joel', AMO: 'Amos', OBA: 'Obad', JON: 'Jonah', MIC: 'Mic', NAM: 'Nah', HAB: 'Hab',
  ZEP: 'Zeph', HAG: 'Hag', ZEC: 'Zech', MAL: 'Mal',
};
