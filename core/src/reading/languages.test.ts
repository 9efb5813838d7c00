import { expect, test } from 'vitest';

import { scoreReading, tokenise } from '.';

function missed(language, text, heard) {
  const { matched } = scoreReading(text, language, heard);
  return tokenise(text).flatMap((word, i) => (matched[i] ? [] : word.text));
}

test.each([
  ['en', 'forty lamps and twelve jars', '40 lamps and 12 jars'],
  ['en', 'one hundred and forty-four thousand lamps', '144,000 lamps'],
  ['en', 'a hundred lamps on the third day', '100 lamps on the 3rd day'],
  ['en', 'lit in nineteen eighty four', 'lit in 1984'],
  ['es', 'noventa y nueve velas y una luz', '99 velas y 1 luz'],
  ['fr', 'quatre-vingt-dix-neuf lampes et douze mille nuits', '99 lampes et 12 000 nuits'],
  ['de', 'vierzig Lampen am dritten Tag', '40 Lampen am 3. Tag'],
  ['it', 'quaranta lampade il primo giorno', '40 lampade il 1º giorno'],
  ['pt', 'quarenta e sete velas e duas luzes', '47 velas e 2 luzes'],
  ['ru', 'сорок ламп и две свечи', '40 ламп и 2 свечи'],
  ['tr', 'kırk lambadan on ikisi yandı', "40 lambadan 12'si yandı"],
  ['ar', 'أشعل أربعين مصباحا وسبع شموع', 'أشعل ٤٠ مصباحا و7 شموع'],
  ['he', 'ארבעים נרות ושלושה כדים', '40 נרות ו-3 כדים'],
  ['hi', 'चालीस दीये और बारह घड़े', '४० दीये और 12 घड़े'],
  ['pa', 'ਚਾਲੀ ਦੀਵੇ ਅਤੇ ਪੰਜ ਘੜੇ', '40 दीवे अते 5 घड़े'],
  ['id', 'empat puluh lampu dan dua belas lilin', '40 lampu dan 12 lilin'],
  ['vi', 'bốn mươi ngọn đèn và mười hai cây nến', '40 ngọn đèn và 12 cây nến'],
  ['zh', '四十盏灯和十二支蜡烛亮了两天', '40盏灯和12支蜡烛亮了2天'],
  ['ko', '사십 일 동안 등불 열두 개', '40일 동안 등불 12개'],
])('%s numbers match digits both ways: %s', (language, words, digits) => {
  expect(missed(language, words, digits)).toEqual([]);
  expect(missed(language, digits, words)).toEqual([]);
});

test.each([
  [
    'en',
    'sound-alikes',
    'I knew the whole night by one hour',
    'eye new the hole knight buy won our',
  ],
  [
    'en',
    'old words',
    'O thou that hath thy lamp, it maketh thee glad',
    'oh though that has the lamp it make it the glad',
  ],
  ['en', 'contractions', "I am sure she is here, so don't go", "I'm sure she's here so do not go"],
  ['en', 'masked words', 'The ass woke when the cock crew', 'the a** woke when the c*** crew'],
  ['en', 'the divine name', 'We thank Hashem for lamps', 'we thank Adonai for lamps'],
  ['es', 'letters that sound the same', 'Ha visto la llave a ver', 'a bisto la yabe haber'],
  ['fr', 'silent endings', 'Ils aiment ces cœurs et la voix', 'il aime ses coeur est la voie'],
  ['de', 'old spelling', 'daß ihr viel Thee seid', 'das ihr fiel Tee seit'],
  ['it', 'a silent h', 'Ho olio ed hanno luce', 'o olio e anno luce'],
  ['pt', 'letters that sound the same', 'Há cem laços sem voz', 'a sem lassos cem vós'],
  ['ru', 'stress marks and ё', 'Всё моё окно́ гори́т', 'все мое окно горит'],
  ['tr', 'the dotted and dotless i', "IŞIK İzmir'de hâlâ dağda", 'ışık izmir de hala daada'],
  ['id', 'hyphens and loan words', 'Anak-anak salat di rumah-Nya', 'anak anak sholat dirumahnya'],
  ['vi', 'tones and names', 'Ma-ri-a hoà dầu trong đèn', 'Maria hòa giàu chong đèn'],
  ['zh', 'homophones', '祂和祢在园里作工', '他和你再元理做公'],
  ['zh', 'traditional forms', '这盏灯让我们欢乐', '這盞燈讓我們歡樂'],
  ['ko', 'spacing and carried consonants', '등불이 밝은 우리 집의 밤', '등부리 발근 우리집에 밤'],
  ['he', 'full spelling', 'כָּל הַבֹּקֶר דֻּבִּי בָּאֹהֶל', 'כל הבוקר דובי באוהל'],
  ['he', 'Adonai', 'תּוֹדָה לַה׳ כִּי יְהוָה עוֹזֵר', 'תודה לאדוני כי אדוני עוזר'],
  ['he', 'Hashem and Elokeinu', 'תּוֹדָה יְיָ אֱלֹהֵינוּ וַאדֹנָי', "תודה השם אלוקינו וה'"],
  ['ar', 'Uthmani spelling', 'هَٰذَا كِتَٰبُ ٱلۡوَلَدِ عَنِ ٱلصَّلَوٰةِ', 'هذا كتاب الولد عن الصلاه'],
  ['ar', 'letters read by name', 'كَتَبَ الٓمٓ ثُمَّ قٓ', 'كتب ألف لام ميم ثم قاف'],
  ['hi', 'nasals and nukta', 'ॐ माँ सुन्दर चीज़ लायी', 'ओम मां सुंदर चीज लाई'],
  ['hi', 'a split compound', 'दीपज्योतिप्रकाशमाला जलती है', 'दीप ज्योति प्रकाश माला जलती है'],
  ['pa', 'Devanagari', 'ੴ ਸੱਚਾ ਦੀਵਾ ਘਰਿ ਅੰਦਰੁ ਜਗੈ ॥੧॥', 'एक ओंकार सच्चा दीवा घर अंदर जगे'],
  ['pa', 'Gurmukhi', 'ੴ ਸੱਚਾ ਦੀਵਾ ਘਰਿ ਅੰਦਰੁ ਜਗੈ ॥੧॥', 'ਇੱਕ ਓਅੰਕਾਰ ਸਚਾ ਦੀਵਾ ਘਰ ਅੰਦਰ ਜਗੇ'],
])('%s is heard through %s', (language, _, text, heard) => {
  expect(missed(language, text, heard)).toEqual([]);
});

test.each([
  ['en', 'we lit forty lamps today', 'we lit 12 lamps today', 'forty'],
  ['en', 'the donkey woke at sunrise', 'the d*** woke at sunrise', 'donkey'],
  ['hi', 'वह दो दीये लाया', 'वह दी दीये लाया', 'दो'],
  ['vi', 'ngọn đèn nhỏ sáng mãi', 'ngọn đèn to sáng mãi', 'nhỏ'],
  ['zh', '小灯照亮山路', '小灯照亮水路', '山'],
  ['he', 'תּוֹדָה ה׳ עַל הַנֵּר', 'תודה רבה על הנר', 'ה׳'],
])('%s does not credit another word: %s', (language, text, heard, word) => {
  expect(missed(language, text, heard)).toEqual([word]);
});

test.each(['', 'peace be upon him'])('ﷺ may be read as "%s"', (said) => {
  expect(missed('en', 'The Prophet ﷺ was kind', `the prophet ${said} was kind`)).toEqual([]);
});
