/** Holy names that languages in the Latin script spell alike. */
export const LATIN_NAMES = `
  jesus maria israel abraham isaac jacob david noah moses adam messias emmanuel immanuel amen
  yahweh yah jehovah hashem adonai elohim eloheinu elokeinu torah shabbat nephi nefi moroni
  allah* muhammad ibrahim ismail musa isa nuh maryam jibril yunus luqman rahman rahim quran
  om aum brahma* vishnu shiva krishna rama ram sita ganesh* saraswati sarasvati lakshmi durga parvati
  gauri narayan* govind* gobind* hanuman indra agni varuna savitr* ishvara bhagavan arjuna shri sri
  waheguru vaheguru onkar satnam nanak guru* satguru hari har akal gopal
  buddha* amitabha amitayus guanyin avalokite* tathagata shakyamuni gautama bodhisattva* dharma
  dhamma sangha`;
