works:
  GAYATRI: { name: Gayatri Mantra, kind: meaning, cite: name }
  VAKRATUNDA: { name: Vakratunda Mahakaya, kind: meaning, cite: name }
  SARASWATI: { name: Saraswati Namastubhyam, kind: meaning, cite: name }
  GURU-BRAHMA: { name: Guru Brahma, kind: meaning, cite: name }
  TVAMEVA: { name: Tvameva Mata, kind: meaning, cite: name }
  ASATO-MA: { name: Asato Ma, kind: meaning, cite: name }
  SARVE-BHAVANTU: { name: Sarve Bhavantu Sukhinah, kind: meaning, cite: name }
  SAHA-NAVAVATU: { name: Saha Navavatu, kind: meaning, cite: name }
  KARAGRE: { name: Karagre Vasate Lakshmi, kind: meaning, cite: name }
  SHUBHAM-KAROTI: { name: Shubham Karoti, kind: meaning, cite: name }
  SAMUDRA-VASANE: { name: Samudra Vasane Devi, kind: meaning, cite: name }
  SARVA-MANGALA: { name: Sarva Mangala Mangalye, kind: meaning, cite: name }
  SHANTAKARAM: { name: Shantakaram, kind: meaning, cite: name }
  TRYAMBAKAM: { name: Mahamrityunjaya Mantra, kind: meaning, cite: name }
  DYAUH-SHANTI: { name: Dyauh Shanti, kind: meaning, cite: name }
  BHADRAM: { name: Bhadram Karnebhih, kind: meaning, cite: name }
  HANUMAN-CHALISA: { name: From the Hanuman Chalisa, kind: meaning, cite: name }
  VAISHNAVA-JANA: { name: From Vaishnava Jana To, kind: meaning, cite: name }
  HITOPADESHA: { name: Hitopadesha, cite: name }
  GITA: { name: Bhagavad Gita }
  RV1: { name: 'Rig Veda, Book 1, Hymn' }
  RV10: { name: 'Rig Veda, Book 10, Hymn' }
  YV: { name: Shukla Yajur Veda }
  AV3: { name: 'Atharva Veda, Book 3, Hymn' }
  AV19: { name: 'Atharva Veda, Book 19, Hymn' }
  ISHA: { name: Isha Upanishad }
  KATHA: { name: 'Katha Upanishad, Part 1, Section' }
  MUNDAKA3: { name: 'Mundaka Upanishad, Part 3, Section' }
  TAITTIRIYA1: { name: 'Taittiriya Upanishad, Part 1, Section' }
  CHANDOGYA6: { name: 'Chandogya Upanishad, Part 6, Section' }
  AYODHYA: { name: 'Valmiki Ramayana, Ayodhya Kanda' }
selections:
  - id: gayatri
    title: The meaning of the Gayatri
    core: true
    levels:
      2: GAYATRI 1-3
  - id: vakratunda
    title: The meaning of Vakratunda Mahakaya
    core: true
    levels:
      1: VAKRATUNDA 2
      2: VAKRATUNDA 1-2
  - id: saraswati
    title: The meaning of Saraswati Namastubhyam
    core: true
    levels:
      1: SARASWATI 1
      2: SARASWATI 1-2
  - id: guru-brahma
    title: The meaning of Guru Brahma
    core: true
    levels:
      2: GURU-BRAHMA 1-2
  - id: tvameva
    title: The meaning of Tvameva Mata
    core: true
    levels:
      1: TVAMEVA 1
      3: TVAMEVA 1-4
  - id: asato-ma
    title: The meaning of Asato Ma
    core: true
    levels:
      1: ASATO-MA 2
      2: ASATO-MA 1-3
  - id: sarve-bhavantu
    title: The meaning of Sarve Bhavantu
    core: true
    levels:
      1: SARVE-BHAVANTU 1
      2: SARVE-BHAVANTU 1-2
  - id: your-work
    title: Do your work
    core: true
    levels:
      1: GITA 2:47a
      2: GITA 2:47
      3: GITA 2:47-48
      4: GITA 2:47-49
  - id: offering
    title: A gift for Shri Krishna
    core: true
    levels:
      2: GITA 9:26
      3: GITA 9:26-27
      4: GITA 9:26-28
  - id: dear
    title: Dear to Shri Krishna
    core: true
    levels:
      1: GITA 12:13a
      2: GITA 12:13
      3: GITA 12:13-14
      4: GITA 12:13-15
  - id: every-heart
    title: The Lord in every heart
    core: true
    levels:
      1: GITA 18:61a
      2: GITA 18:61
      3: GITA 18:61-62
      4: GITA 18:61-63
  - id: honor
    title: Honor your parents
    core: true
    levels:
      1: TAITTIRIYA1 11:2b
      2: TAITTIRIYA1 11:2b-2c
      3: TAITTIRIYA1 11:2b-2d
      4: TAITTIRIYA1 11:2
  - id: truth-wins
    title: Truth wins
    core: true
    levels:
      1: MUNDAKA3 1:6a
      3: MUNDAKA3 1:6
      4: MUNDAKA3 1:5-6
  - id: rama
    title: The goodness of Shri Rama
    core: true
    levels:
      1: AYODHYA 1:10a
      2: AYODHYA 1:10
      3: AYODHYA 1:10-11
      4: AYODHYA 1:10-12
  - id: together
    title: All together
    core: true
    levels:
      1: RV10 191:2a
      2: RV10 191:4
      3: RV10 191:3-4
      4: RV10 191:2-4
  - id: family
    title: A loving family
    core: true
    levels:
      1: AV3 30:1b
      2: AV3 30:3
      3: AV3 30:2-3
      4: AV3 30:1-3
  - id: lift-yourself
    title: Lift yourself up
    core: true
    levels:
      1: GITA 6:5a
      2: GITA 6:5
      3: GITA 6:5-6
      4: GITA 6:5-7
  - id: in-everything
    title: Shri Krishna in everything
    core: true
    levels:
      1: GITA 7:8a
      2: GITA 7:7
      3: GITA 7:7-8
      4: GITA 7:7-9
  - id: father-and-mother
    title: Shri Krishna, father and mother
    core: true
    levels:
      1: GITA 9:17a
      2: GITA 9:17
      3: GITA 9:17-18
      4: GITA 9:17-19
  - id: knowledge
    title: The gift of knowledge
    core: true
    levels:
      1: GITA 4:38a
      2: GITA 4:39
      3: GITA 4:38-39
      4: GITA 4:37-39
  - id: never-lost
    title: Seeing Shri Krishna everywhere
    core: true
    levels:
      2: GITA 6:30
      3: GITA 6:30-31
      4: GITA 6:30-32
  - id: restless-mind
    title: The restless mind
    core: true
    levels:
      3: GITA 6:34-35
      4: GITA 6:34-36
  - id: steady-lamp
    title: Steady and balanced
    core: true
    levels:
      1: GITA 6:19a
      2: GITA 6:17
      3: GITA 6:18-19
      4: GITA 6:17-19
  - id: sunshine
    title: The light of Shri Krishna
    core: true
    levels:
      2: GITA 15:12
      3: GITA 15:12-13
      4: GITA 15:12-14
  - id: discipline
    title: Good words, good thoughts
    core: true
    levels:
      3: GITA 17:15-16
      4: GITA 17:15-17
  - id: choose-good
    title: Choose what is good
    core: true
    levels:
      1: KATHA 2:1b
      3: KATHA 2:2
      4: KATHA 2:1-2
  - id: one-self
    title: One Self in all
    core: true
    levels:
      1: ISHA 5b
      3: ISHA 6-7
      4: ISHA 5-7
  - id: one-family
    title: One family
    core: true
    levels:
      1: HITOPADESHA 3b
  - id: wake-up
    title: Wake up and learn
    core: true
    levels:
      1: KATHA 3:14a
  - id: saha-navavatu
    title: The meaning of Saha Navavatu
    levels:
      3: SAHA-NAVAVATU 1-4
  - id: karagre
    title: The meaning of Karagre Vasate
    levels:
      2: KARAGRE 1-2
  - id: shubham-karoti
    title: The meaning of Shubham Karoti
    levels:
      1: SHUBHAM-KAROTI 2
      2: SHUBHAM-KAROTI 1-2
  - id: samudra-vasane
    title: The meaning of Samudra Vasane
    levels:
      2: SAMUDRA-VASANE 1-2
  - id: sarva-mangala
    title: The meaning of Sarva Mangala
    levels:
      2: SARVA-MANGALA 1-2
  - id: shantakaram
    title: The meaning of Shantakaram
    levels:
      4: SHANTAKARAM 1-4
  - id: tryambakam
    title: The meaning of Om Tryambakam
    levels:
      3: TRYAMBAKAM 1-2
  - id: dyauh-shanti
    title: The meaning of Dyauh Shanti
    levels:
      3: DYAUH-SHANTI 1-4
  - id: bhadram
    title: The meaning of Bhadram Karnebhih
    levels:
      2: BHADRAM 1
      3: BHADRAM 1-2
      4: BHADRAM 1-4
  - id: hanuman
    title: The meaning of Hanuman Chalisa
    levels:
      1: HANUMAN-CHALISA 3a
      2: HANUMAN-CHALISA 2
      3: HANUMAN-CHALISA 1-2
      4: HANUMAN-CHALISA 2-5
  - id: vaishnava-jana
    title: The meaning of Vaishnava Jana
    levels:
      2: VAISHNAVA-JANA 1
      3: VAISHNAVA-JANA 1-2
      4: VAISHNAVA-JANA 1-3
  - id: hard-work
    title: Work, not wishes
    levels:
      1: HITOPADESHA 1a
      2: HITOPADESHA 1
  - id: learning
    title: What learning gives
    levels:
      1: HITOPADESHA 2a
      2: HITOPADESHA 2
  - id: drop-by-drop
    title: Drop by drop
    levels:
      1: HITOPADESHA 4a
      2: HITOPADESHA 4
  - id: sweetness
    title: A world of sweetness
    levels:
      2: RV1 90:6
      3: RV1 90:6-8
  - id: friendly-eyes
    title: The eyes of a friend
    levels:
      1: YV 36:18b
      3: YV 36:18
  - id: no-fear
    title: Free from fear
    levels:
      2: AV19 15:5
      3: AV19 15:6
      4: AV19 15:5-6
  - id: lord-fills-all
    title: The Lord fills everything
    levels:
      1: ISHA 1a
      2: ISHA 1
  - id: chariot
    title: The chariot
    levels:
      2: KATHA 3:3
      3: KATHA 3:3-4
      4: KATHA 3:3-6
  - id: two-birds
    title: Two birds
    levels:
      2: MUNDAKA3 1:1
      4: MUNDAKA3 1:1-2
  - id: parting-advice
    title: A teacher's parting advice
    levels:
      1: TAITTIRIYA1 11:1b
      3: TAITTIRIYA1 11:1
  - id: banyan
    title: The banyan seed
    levels:
      4: CHANDOGYA6 12:1-2
  - id: rama-humble
    title: Strong and humble
    levels:
      2: AYODHYA 1:13
  - id: age-after-age
    title: Why Shri Krishna comes
    levels:
      2: GITA 4:7
      3: GITA 4:7-8
  - id: source
    title: Everything comes from Shri Krishna
    levels:
      1: GITA 10:8a
      2: GITA 10:8
      3: GITA 10:10-11
      4: GITA 10:8-11
  - id: self-in-all
    title: Shri Krishna in every being
    levels:
      1: GITA 10:20a
      2: GITA 10:20
  - id: promise
    title: Shri Krishna's promise
    levels:
      2: GITA 18:65
  - id: duty
    title: Do your duty
    levels:
      1: GITA 3:8a
      2: GITA 3:8
  - id: example
    title: Set a good example
    levels:
      2: GITA 3:21
      3: GITA 3:20-21
      4: GITA 3:19-21
  - id: divine-nature
    title: A divine nature
    levels:
      2: GITA 16:2
      3: GITA 16:1-2
      4: GITA 16:1-3
  - id: thousand-suns
    title: A thousand suns
    levels:
      2: GITA 11:12
      3: GITA 11:12-13
      4: GITA 11:12-14
  - id: arjuna-praise
    title: Arjuna praises the Lord
    levels:
      3: GITA 11:38
      4: GITA 11:38-39
  - id: ocean
    title: Calm like the ocean
    levels:
      3: GITA 2:70
  - id: kind-words
    title: Kind, true words
    levels:
      2: GITA 17:15
  - id: feelings
    title: Feelings come and go
    levels:
      2: GITA 2:14
  - id: ask
    title: Ask your teachers
    levels:
      2: GITA 4:34
  - id: lotus-leaf
    title: Like a lotus leaf
    levels:
      2: GITA 5:10
  - id: care
    title: In Shri Krishna's care
    levels:
      2: GITA 9:22
  - id: pure-gift
    title: The purest gift
    levels:
      2: GITA 17:20
