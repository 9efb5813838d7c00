# Published editions, which are quoted and credited. Any other edition is our own wording.
published:
  web: { credit: World English Bible }
  kjv: { credit: King James Version }
  restoration: { credit: Latter-day Saint scriptures }
  wlc: { credit: Westminster Leningrad Codex }
  # `untouched` text is never given a capital or a closing stop, even where a passage cuts it.
  quran: { credit: QuranEnc, untouched: true }
  gurbani: { credit: Shabad OS, untouched: true }

# The editions that each tradition reads. A verse comes from the first one that has it.
traditions:
  christian:
    default: [christian]
    en: [web, christian]
  catholic:
    default: [catholic, christian]
    en: [web, catholic, christian]
    # Catholics and Protestants name God differently in Chinese and Korean.
    zh: [catholic]
    ko: [catholic]
  lds:
    default: [lds, christian]
    en: [kjv, restoration]
  jewish:
    default: [jewish]
    he: [wlc]
  muslim:
    default: [muslim]
    ar: [quran]
  hindu:
    default: [hindu]
  sikh:
    default: [sikh]
    pa: [gurbani]
  buddhist:
    default: [buddhist]
