import type { LanguageFile } from './language-file';
import { LATIN_NAMES } from './latin-names';

export const fr: LanguageFile = {
  prompts: {
    word: 'Quel mot était dans le texte ?',
    otherWord: 'Quel autre mot était dans le texte ?',
    firstWord: 'Par quel mot le texte commençait-il ?',
    lastWord: 'Par quel mot le texte finissait-il ?',
    first: 'Qu’est-ce qui venait en premier dans le texte ?',
    next: 'Qu’est-ce qui venait juste après ces mots ?',
    missing: 'Quel mot manque ?',
  },
  words: `
    mer eau lac nid blé feu ami île pain vent lune joie miel doux beau voir lire aide port arbre
    pluie fleur champ nuage route fruit calme ouvre porte mains ailes jouer aider soleil jardin
    maison oiseau bateau graine cadeau joyeux gentil chante marche garder ouvrir fleurs arbres
    rivière fenêtre village récolte chanson famille patient chanter marcher planter écouter
    grandir partage étoiles oiseaux montagne feuilles partager chercher préparer brillant patience
    chantent marchent rivières cueillir histoire courageux printemps apprendre découvrir montagnes
    papillons rassemble cherchons regardent voyageurs tranquille construire comprendre magnifique
    rassembler partageons nourriture compagnons gentillesse merveilleux accompagner grandissent
    merveilleuse construisent`,
  functionWords: `
    le la les un une des du de au aux à et ou ni mais donc or car que qui quoi dont où en dans sur
    sous avec sans pour par vers chez entre comme quand si ne pas plus non je tu il elle on nous
    vous ils elles me te se moi toi soi lui eux leur leurs y mon ma mes ton ta tes son sa ses
    notre nos votre vos ce cet cette ces cela ceci celui celle ceux est es suis sont sommes êtes
    était sera soit soient être ai as a avons avez ont avait tout toute tous toutes chaque très
    aussi même ainsi alors parce ô chose choses autre autres`,
  holyNames: `
    ${LATIN_NAMES} dieu dieux déesse seigneur éternel jésus christ père fils esprit saint sainte
    tout-puissant très-haut créateur sauveur rédempteur messie marie joseph vierge yahvé jéhovah
    hachem israël moïse noé chabbat mahomet mohammed coran vishnou gourou* bouddha* néphi
    prophète*`,
};
