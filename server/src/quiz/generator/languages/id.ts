import type { LanguageFile } from './language-file';
import { LATIN_NAMES } from './latin-names';

export const id: LanguageFile = {
  prompts: {
    word: 'Kata mana yang ada dalam bacaan?',
    otherWord: 'Kata mana lagi yang ada dalam bacaan?',
    firstWord: 'Bacaan tadi dimulai dengan kata apa?',
    lastWord: 'Bacaan tadi diakhiri dengan kata apa?',
    first: 'Mana yang muncul paling dulu dalam bacaan?',
    next: 'Apa yang muncul tepat setelah kata-kata ini?',
    missing: 'Kata apa yang hilang?',
  },
  words: `
    air api ibu tua kue laut awan batu daun roti madu lagu buah baru pagi desa hujan pohon bunga
    rumah jalan angin pintu benih kebun manis sabar ramah teman sungai gunung burung ladang perahu
    hadiah lembut berani tenang tumbuh hangat bintang jendela sahabat gembira menanam membawa
    mencari membuka berlari bermain ditanam matahari keluarga tetangga berjalan menolong menyiram
    jembatan rumahnya temanmu bernyanyi mendengar membangun mengingat kesabaran menemukan
    berkumpul pepohonan perjalanan membagikan menyiapkan pegunungan kelembutan keberanian
    disiapkan kegembiraan menumbuhkan pemandangan mengajarkan persahabatan mendengarkan
    mengumpulkan beristirahat menyenangkan`,
  functionWords: `
    yang dan atau tetapi tapi namun serta di ke dari pada kepada dalam dengan untuk bagi oleh atas
    tentang seperti karena sebab jika kalau bila agar supaya maka lalu ketika saat sampai bahwa
    ini itu aku saya engkau kau kamu kalian ia dia kami kita mereka ku mu nya adalah ialah ada
    akan telah sudah sedang tidak tak bukan jangan janganlah juga pun hanya saja semua segala
    setiap para sang si sangat lebih paling apa siapa mana ya wahai hai semoga dapat bisa menjadi
    hal sesuatu seorang`,
  holyNames: `
    ${LATIN_NAMES} tuhan* yesus kristus bapa bapa* putra roh kudus maha* pencipta* juruselamat
    penebus bunda yusuf yehuwa taurat sabat ishak yakub daud nabi* rasul* rabb* qur alquran dewa*
    dewi wisnu siwa kresna krisna ganesa laksmi hyang widhi amitaba kwan darma sanggha amin
    pengasih penyayang`,
};
