import type { LanguageFile } from './language-file';
import { LATIN_NAMES } from './latin-names';

export const en: LanguageFile = {
  prompts: {
    word: 'Which word was in the reading?',
    otherWord: 'Which other word was in the reading?',
    firstWord: 'Which word did the reading start with?',
    lastWord: 'Which word did the reading end with?',
    first: 'Which of these came first in the reading?',
    next: 'What came right after these words?',
    missing: 'Which word is missing?',
  },
  words: `
    sun sea sky joy run sit new old ask bed cup dry rain seed tree road bird door boat hill wind
    song gift home walk sing grow rest warm calm wide open river bread house field cloud stone
    honey carry build share quiet brave sweet fresh stars wings hands seeds grows helps garden
    window valley island summer basket bridge gentle bright strong listen gather follow walked
    opened rivers leaves builds slowly morning harvest journey village shelter blanket kitchen
    careful patient planted carried watched singing walking sharing flowers friends gathers
    quietly mountain neighbor daughter sunshine treasure kindness cheerful peaceful remember
    discover gathered listened climbing building branches promises beautiful wonderful afternoon
    adventure butterfly happiness travelers mountains listening gathering whispered protected
    carefully friendship understand gentleness thoughtful remembered discovered whispering
    cheerfully grandmother comfortable encouraging neighborhood`,
  functionWords: `
    a an the and or but nor so for yet if as at by in of on to up out off from into onto upon unto
    with without over under about than then that this these those there here i me my we us our you
    your he him his she her it its they them their who whom whose which what when where why how am
    is are was were be been being do does did has have had will would shall should may might can
    could must let not no all any each every some such very too also only even just more most much
    many own other one because while until through therefore again o oh thee thou thy thine ye yea
    hath doth shalt behold thing things like both ever yours myself yourself himself itself
    themselves whoever whatever someone anyone something anything
    within beside among toward according whether whatsoever wherefore`,
  holyNames: `
    ${LATIN_NAMES} god gods godhead lord* christ father son spirit ghost holy almighty creator
    maker savior saviour redeemer messiah mary joseph virgin lamb ishmael`,
};
