import type { LanguageFile } from './language-file';
import { LATIN_NAMES } from './latin-names';

export const tr: LanguageFile = {
  prompts: {
    word: 'Metinde hangi kelime vardı?',
    otherWord: 'Metinde başka hangi kelime vardı?',
    firstWord: 'Metin hangi kelimeyle başlıyordu?',
    lastWord: 'Metin hangi kelimeyle bitiyordu?',
    first: 'Metinde bunlardan hangisi önce geliyordu?',
    next: 'Bu sözlerden hemen sonra ne geliyordu?',
    missing: 'Hangi kelime eksik?',
  },
  words: `
    yol kuş dağ göl bal dal taş kapı ağaç ışık dost yeni evde suyu açar gemi yolu güneş deniz
    nehir ekmek bulut çiçek tohum bahçe cesur tatlı sakin büyür taşır yolda yağmur rüzgâr yıldız
    hediye kuşlar dağlar ağacın kapıyı denize dinler toplar neşeli pencere arkadaş bahçede ağaçlar
    sabırlı yürümek güneşin ormanda topladı yağmuru çiçekler bulutlar paylaşır dinlemek yolculuk
    sevinçle yürüyor dağların kuşların büyüyor yıldızlar paylaşmak yapraklar tohumları meyveleri
    dinleyin bahçesine öğreniriz toplayacak çiçeklerin arkadaşlar yıldızları yollarında paylaşırız
    hatırlamak arkadaşlık bahçelerde kanatlarını yapraklarını dinleyenler meyvelerini paylaşanlar
    komşularına arkadaşlarına penceresinden öğreneceksin`,
  functionWords: `
    ve veya ya ile ama fakat ancak çünkü ki de da mi mı mu mü ne bir bu şu o ben sen biz siz onlar
    beni seni onu bizi sizi onları bana sana ona bize size onlara benim senin onun bizim sizin
    onların bunu bunlar için gibi kadar göre diye her hep hiç hiçbir bütün tüm çok daha en hem ise
    eğer değil var yok olan olsun olur olarak oldu eder et eden şey şeyi kim kendi böyle öyle işte
    bile ey`,
  holyNames: `
    ${LATIN_NAMES} tanrı* rab rabb* ilah* yaradan* yaratıcı* kurtarıcı* mesih* baba babamız* oğul
    oğlu ruh kutsal efendi* meryem yusuf ibrahim ishak yakup davut israil haşem yehova tevrat tora
    şabat muhammed peygamber* resul* kur kuran* cebrail rahmân rahîm vişnu şiva krişna ganeşa
    lakşmi buda amin âmin aşem adem şri budalar*`,
};
