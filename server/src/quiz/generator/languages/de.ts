import type { LanguageFile } from './language-file';
import { LATIN_NAMES } from './latin-names';

export const de: LanguageFile = {
  prompts: {
    word: 'Welches Wort kam im Text vor?',
    otherWord: 'Welches Wort kam auch im Text vor?',
    firstWord: 'Mit welchem Wort fing der Text an?',
    lastWord: 'Mit welchem Wort hörte der Text auf?',
    first: 'Was kam im Text zuerst?',
    next: 'Was kam direkt nach diesen Wörtern?',
    missing: 'Welches Wort fehlt?',
  },
  words: `
    See Weg Tür Tal Mut neu alt Baum Brot Haus Wind Feld Lied Berg Mond Boot warm weit geht baut
    Sonne Regen Blume Vogel Wolke Stein Honig Fluss leise mutig sanft singt trägt bauen gehen
    Garten Wasser Sterne Brücke Sommer Freund Blumen singen teilen tragen suchen wächst frisch
    kleine Fenster Familie Blätter Früchte wandern sammeln wachsen spielen schauen pflanzt starken
    gesucht Geschenk Frühling Nachbarn fröhlich geduldig pflanzen erzählen leuchtet getragen
    gefunden Schwester friedlich wunderbar entdecken verstehen begleiten gesammelt gepflanzt
    Abenteuer freundlich Geschichte Regenbogen beschützen vorsichtig aufmerksam fröhlichen
    Dankbarkeit wunderbaren Wasserquelle Freundschaft Sonnenschein freundlichen Schmetterling`,
  functionWords: `
    der die das den dem des ein eine einen einem einer eines und oder aber doch denn sondern dass
    weil wenn als wie wer was wo ob in im ins an am auf aus bei mit nach von vom vor zu zum zur
    für durch ohne um über unter bis ich du er sie es wir ihr mich dich sich mir dir ihm ihn ihnen
    uns euch man mein meine meinen meinem meiner dein deine deinen deinem deiner sein seine seinen
    seinem seiner ihre ihren unser unsere euer eure ist bin bist sind sei war hat habe hast haben
    wird werde werden kann soll will möge mögen nicht kein keine alle alles allen jeder jeden dies
    diese dieser dieses auch nur noch so sehr da dann darum damit o etwas selbst`,
  holyNames: `
    ${LATIN_NAMES} gott gottes götter* göttin herr herrn jesu christus christi vater vaters sohn
    sohnes geist geistes heilig* allmächtig* schöpfer* heiland* erlöser* retter* ewige ewigen
    höchste höchsten marias josef joseph jungfrau jahwe jehova haschem* hashems israels mose isaak
    jakob tora schabbat mohammed* koran* krischna* krishnas wischnu schiwa ramas wahegurus nanaks
    amitabhas höchster ewiger könig salomo adams mosche aharon awraham jizchak jaakow gütigste*
    barmherzigste* prophet* harun ishaq hüter`,
};
