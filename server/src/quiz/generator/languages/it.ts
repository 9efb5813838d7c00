import type { LanguageFile } from './language-file';
import { LATIN_NAMES } from './latin-names';

export const it: LanguageFile = {
  prompts: {
    word: 'Quale parola c’era nella lettura?',
    otherWord: 'Quale altra parola c’era nella lettura?',
    firstWord: 'Con quale parola iniziava la lettura?',
    lastWord: 'Con quale parola finiva la lettura?',
    first: 'Che cosa veniva prima nella lettura?',
    next: 'Che cosa veniva subito dopo queste parole?',
    missing: 'Quale parola manca?',
  },
  words: `
    via ali oro uva blu ape sole mare pane casa luna lago seme nido dono alto apre dare mani fiume
    fiore campo vento barca miele porta dolce nuovo forte canta aiuta amici acqua albero strada
    nuvola pietra stelle foglie frutto estate felice cresce guarda aprire salire pioggia canzone
    viaggio gentile allegro piccolo cantare cercare correre ascolta cammina uccelli trovato
    giardino montagna finestra raccolto famiglia paziente luminoso piantare imparare crescere
    cantiamo guardano farfalle camminare ascoltare costruire ricordare primavera condivide
    preparato camminano villaggio coraggioso tranquillo gentilezza ascoltiamo camminando
    importante arcobaleno condividere raccogliere comprendere meraviglioso accompagnare
    costruiscono condividiamo`,
  functionWords: `
    il lo la i gli le un uno una e ed o ma né che chi cui di del dello della dei degli delle a ad
    al allo alla ai agli alle da dal dalla dai in nel nello nella nei nelle con su sul sulla per
    tra fra senza come quando dove perché se non io tu lui lei egli noi voi loro mi ti si ci vi ne
    me te sé mio mia miei mie tuo tua tuoi tue suo sua suoi sue nostro nostra nostri vostro questo
    questa questi queste quello quella quelli ciò è sono sei siamo era sia sarà essere ho hai ha
    hanno tutto tutta tutti tutte ogni più molto anche così cosa cose colui altri`,
  holyNames: `
    ${LATIN_NAMES} dio iddio dea signore signora gesù cristo padre figlio spirito santo santa
    onnipotente creatore salvatore redentore altissimo eterno messia giuseppe vergine madonna
    geova israele abramo isacco giacobbe mosè noè torà maometto corano visnù budda profeta`,
};
