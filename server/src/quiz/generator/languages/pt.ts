import type { LanguageFile } from './language-file';
import { LATIN_NAMES } from './latin-names';

export const pt: LanguageFile = {
  prompts: {
    word: 'Qual palavra estava na leitura?',
    otherWord: 'Qual outra palavra estava na leitura?',
    firstWord: 'Com qual palavra a leitura começava?',
    lastWord: 'Com qual palavra a leitura terminava?',
    first: 'O que veio primeiro na leitura?',
    next: 'O que veio logo depois destas palavras?',
    missing: 'Qual palavra está faltando?',
  },
  words: `
    sol mar rio pão luz lua mel voz dar ver água casa flor mesa lago doce novo alto abre olha asas
    mãos chuva campo barco vento pedra porta nuvem fruta forte calmo canta ajuda olhar subir
    árvore jardim janela amigos flores folhas alegre gentil cantar buscar correr cresce guarda
    caminho semente família pequeno plantar escutar brincar caminha árvores estrela crescem
    montanha colheita presente corajoso paciente caminhar aprender descansa estrelas pássaros
    sementes cantando preparam tranquilo brilhante primavera construir descansar descobrir
    paciência preparado escutando encontrou borboletas caminhando acompanhar aprendemos importante
    agradecido maravilhoso compreender compartilha compartilhar companheiros maravilhosas`,
  functionWords: `
    o a os as um uma uns umas e ou nem mas que quem qual de do da dos das em no na nos nas ao aos
    à às com sem por pelo pela pelos para sobre entre até como quando onde porque pois se não sim
    já eu tu você vocês ele ela eles elas nós vós me te lhe vos mim ti si meu minha meus minhas
    teu tua teus tuas seu sua seus suas nosso nossa nossos nossas dele dela este esta isto esse
    essa isso aquele é são sou és era foi ser seja será está estão tem têm há todo toda todos
    todas tudo cada mais muito tão também assim mesmo ó coisa coisas outro outros`,
  holyNames: `
    ${LATIN_NAMES} deus deuses deusa senhor senhora cristo pai filho espírito santo santa
    todo-poderoso criador salvador redentor altíssimo eterno josé virgem jeová javé abraão isaque
    jacó moisés noé davi torá shabat alá maomé alcorão buda* darma néfi morôni amém adão profeta*`,
};
