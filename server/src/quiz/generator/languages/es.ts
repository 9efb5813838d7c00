import type { LanguageFile } from './language-file';
import { LATIN_NAMES } from './latin-names';

export const es: LanguageFile = {
  prompts: {
    word: '¿Qué palabra estaba en la lectura?',
    otherWord: '¿Qué otra palabra estaba en la lectura?',
    firstWord: '¿Con qué palabra empezaba la lectura?',
    lastWord: '¿Con qué palabra terminaba la lectura?',
    first: '¿Qué venía primero en la lectura?',
    next: '¿Qué venía justo después de estas palabras?',
    missing: '¿Qué palabra falta?',
  },
  words: `
    sol mar río pan luz voz pez dar ver agua casa flor nube luna mesa lago miel alto mira abre
    vive alas árbol campo barco fruta noche dulce nuevo suave canta crece ayuda manos hojas mirar
    subir jugar camino lluvia jardín puerta viento piedra regalo fuerte alegre limpio cantar
    buscar correr amigos flores guarda llevan semilla montaña ventana cosecha familia canción
    pequeño caminar sembrar recoger escucha caminan pájaros árboles estrella valiente contento
    paciente escuchar aprender recordar comparte descansa semillas montañas cantando preparan
    tranquilo brillante primavera compartir construir descansar estrellas caminando paciencia
    encuentra preparado mariposas amabilidad compañeros escuchando acompañar despiertan aprendemos
    agradecido importante maravilloso compartimos comprender aprendiendo tranquilidad compartiendo
    maravillosas`,
  functionWords: `
    el la los las lo un una unos unas y e o u ni pero sino que qué de del a al en con sin por para
    sobre entre hasta desde hacia como cómo cuando donde quien quién quienes cual porque pues si
    sí no ya yo tú él ella ellos ellas nosotros ustedes vosotros me te se nos os le les mi mí mis
    tu ti tus su sus nuestro nuestra nuestros nuestras este esta esto estos estas ese esa eso es
    son soy eres era fue ser sea será está están estoy ha han he has hay todo toda todos todas
    cada más muy tan también así aun aunque oh cosa cosas otro otros solo entonces`,
  holyNames: `
    ${LATIN_NAMES} dios dioses diosa señor señora jesús jesucristo cristo padre hijo espíritu
    santo santa todopoderoso creador salvador redentor altísimo mesías maría josé virgen jehová
    yahvé moisés noé torá alá mahoma corán visnú gurú* buda* amén adán profeta*`,
};
