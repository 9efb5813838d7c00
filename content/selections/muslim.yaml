works:
  Q1: { name: Al-Fatihah, kind: meaning }
  Q2: { name: Al-Baqarah, kind: meaning }
  Q3: { name: Al Imran, kind: meaning }
  Q13: { name: Ar-Ra'd, kind: meaning }
  Q14: { name: Ibrahim, kind: meaning }
  Q15: { name: Al-Hijr, kind: meaning }
  Q16: { name: An-Nahl, kind: meaning }
  Q17: { name: Al-Isra, kind: meaning }
  Q18: { name: Al-Kahf, kind: meaning }
  Q19: { name: Maryam, kind: meaning }
  Q20: { name: Ta-Ha, kind: meaning }
  Q21: { name: Al-Anbiya, kind: meaning }
  Q23: { name: Al-Mu'minun, kind: meaning }
  Q24: { name: An-Nur, kind: meaning }
  Q25: { name: Al-Furqan, kind: meaning }
  Q26: { name: Ash-Shu'ara, kind: meaning }
  Q31: { name: Luqman, kind: meaning }
  Q33: { name: Al-Ahzab, kind: meaning }
  Q36: { name: Ya-Sin, kind: meaning }
  Q41: { name: Fussilat, kind: meaning }
  Q43: { name: Az-Zukhruf, kind: meaning }
  Q49: { name: Al-Hujurat, kind: meaning }
  Q51: { name: Adh-Dhariyat, kind: meaning }
  Q55: { name: Ar-Rahman, kind: meaning }
  Q56: { name: Al-Waqi'ah, kind: meaning }
  Q57: { name: Al-Hadid, kind: meaning }
  Q59: { name: Al-Hashr, kind: meaning }
  Q67: { name: Al-Mulk, kind: meaning }
  Q68: { name: Al-Qalam, kind: meaning }
  Q71: { name: Nuh, kind: meaning }
  Q76: { name: Al-Insan, kind: meaning }
  Q78: { name: An-Naba, kind: meaning }
  Q80: { name: Abasa, kind: meaning }
  Q87: { name: Al-A'la, kind: meaning }
  Q88: { name: Al-Ghashiyah, kind: meaning }
  Q93: { name: Ad-Duha, kind: meaning }
  Q94: { name: Ash-Sharh, kind: meaning }
  Q96: { name: Al-Alaq, kind: meaning }
  Q97: { name: Al-Qadr, kind: meaning }
  Q103: { name: Al-Asr, kind: meaning }
  Q106: { name: Quraysh, kind: meaning }
  Q108: { name: Al-Kawthar, kind: meaning }
  Q112: { name: Al-Ikhlas, kind: meaning }
  Q113: { name: Al-Falaq, kind: meaning }
  Q114: { name: An-Nas, kind: meaning }
  KALIMAH: { name: Kalimah Tayyibah, kind: meaning, cite: name }
  SHAHADAH: { name: Shahadah, kind: meaning, cite: name }
selections:
  - id: bismillah
    title: The meaning of Bismillah
    core: true
    levels:
      1: Q1 1:1
  - id: fatihah
    title: The meaning of Al-Fatihah
    core: true
    levels:
      1: Q1 1:2
      2: Q1 1:1-3
      3: Q1 1:1-5
      4: Q1 1:1-7
  - id: ikhlas
    title: Allah is One
    core: true
    levels:
      1: Q112 112:1
      2: Q112 112:1-4
  - id: falaq
    title: Lord of the dawn
    core: true
    levels:
      3: Q113 113:1-5
  - id: nas
    title: Lord of all people
    core: true
    levels:
      1: Q114 114:1
      3: Q114 114:1-6
  - id: kawthar
    title: Good things in plenty
    core: true
    levels:
      2: Q108 108:1-3
  - id: asr
    title: Time is precious
    core: true
    levels:
      2: Q103 103:1-3
  - id: kursi
    title: The meaning of Ayat al-Kursi
    core: true
    levels:
      4: Q2 2:255
  - id: kalimah
    title: The meaning of the kalimah
    core: true
    levels:
      1: KALIMAH 1-2
  - id: shahadah
    title: The meaning of the shahadah
    core: true
    levels:
      2: SHAHADAH 1-2
  - id: only-you
    title: Asking Allah for help
    core: true
    levels:
      1: Q1 1:5
  - id: knowledge
    title: A dua for knowledge
    core: true
    levels:
      1: Q20 20:114b
  - id: parents
    title: Kindness to parents
    core: true
    levels:
      1: Q17 17:24b
      2: Q17 17:24
      3: Q17 17:23
      4: Q17 17:23-24
  - id: duha
    title: Your Lord cares for you
    core: true
    levels:
      1: Q93 93:3
      2: Q93 93:1-3
      3: Q93 93:1-5
      4: Q93 93:1-11
  - id: ease
    title: Ease with hardship
    core: true
    levels:
      1: Q94 94:6
      2: Q94 94:5-6
      3: Q94 94:1-6
      4: Q94 94:1-8
  - id: qadr
    title: The Night of Power
    core: true
    levels:
      1: Q97 97:3
      2: Q97 97:1-3
      3: Q97 97:3-5
      4: Q97 97:1-5
  - id: musa
    title: The dua of Prophet Musa
    core: true
    levels:
      1: Q20 20:25
      2: Q20 20:25-28
      3: Q20 20:25-32
      4: Q20 20:25-35
  - id: rahman
    title: Gifts of the Most Kind
    core: true
    levels:
      1: Q55 55:1-4
      2: Q55 55:1-6
      3: Q55 55:1-9
      4: Q55 55:1-10
  - id: guides-me
    title: My Lord looks after me
    core: true
    levels:
      1: Q26 26:78
      2: Q26 26:78-80
      3: Q26 26:78-82
      4: Q26 26:78-83
  - id: family-dua
    title: A dua for my family
    core: true
    levels:
      2: Q14 14:41
      3: Q14 14:40-41
      4: Q14 14:39-41
  - id: kaaba
    title: The dua at the Kaaba
    core: true
    levels:
      1: Q2 2:127b
      2: Q2 2:127
      3: Q2 2:128
      4: Q2 2:127-128
  - id: remember
    title: Remember Allah often
    core: true
    levels:
      1: Q33 33:41
      2: Q33 33:41-42
      3: Q33 33:41-43
      4: Q33 33:41-44
  - id: blessings
    title: Allah gives and knows
    core: true
    levels:
      1: Q16 16:19
      2: Q16 16:18
      3: Q16 16:17-19
      4: Q16 16:15-19
  - id: made-for-you
    title: A world made for you
    core: true
    levels:
      1: Q78 78:6
      2: Q78 78:6-9
      3: Q78 78:6-13
      4: Q78 78:6-16
  - id: water
    title: The water you drink
    core: true
    levels:
      1: Q56 56:68
      2: Q56 56:68-69
      3: Q56 56:68-70
      4: Q56 56:68-74
  - id: creation
    title: See what Allah has made
    core: true
    levels:
      1: Q71 71:19
      2: Q71 71:15-16
      3: Q71 71:15-18
      4: Q71 71:15-20
  - id: luqman
    title: Luqman teaches his son
    core: true
    levels:
      2: Q31 31:18
      3: Q31 31:18-19
      4: Q31 31:17-19
  - id: servants
    title: The Creator and His servants
    core: true
    levels:
      2: Q25 25:63
      3: Q25 25:61-62
      4: Q25 25:61-63
  - id: mulk
    title: The kingdom is His
    core: true
    levels:
      3: Q67 67:1-2
      4: Q67 67:1-3
  - id: bee
    title: The bee
    core: true
    levels:
      4: Q16 16:68-69
  - id: forgive
    title: A dua for forgiveness
    core: true
    levels:
      1: Q23 23:118
  - id: straight-path
    title: The straight path
    levels:
      2: Q1 1:6-7
  - id: read
    title: Read!
    levels:
      1: Q96 96:1
      2: Q96 96:3-5
      3: Q96 96:1-5
  - id: quraysh
    title: Food and safety
    levels:
      3: Q106 106:1-4
  - id: most-high
    title: The Most High
    levels:
      1: Q87 87:1
      2: Q87 87:1-3
      3: Q87 87:1-5
  - id: both-worlds
    title: Good in both worlds
    levels:
      2: Q2 2:201b
  - id: enough
    title: Allah is enough
    levels:
      1: Q3 3:173b
  - id: journey
    title: A dua for a journey
    levels:
      2: Q43 43:13b-14
  - id: steady-heart
    title: A dua for our hearts
    levels:
      2: Q3 3:8
  - id: cave
    title: The dua in the cave
    levels:
      2: Q18 18:10
  - id: mercy-to-worlds
    title: A mercy to the worlds
    levels:
      1: Q21 21:107
  - id: character
    title: The Prophet's character
    levels:
      1: Q68 68:4
  - id: forgiving
    title: The Most Forgiving
    levels:
      1: Q15 15:49
  - id: good-for-good
    title: Good for good
    levels:
      1: Q55 55:60
  - id: true-words
    title: Say what is true
    levels:
      1: Q33 33:70
  - id: thankful
    title: Be thankful
    levels:
      1: Q2 2:152
  - id: patience
    title: Patience and prayer
    levels:
      2: Q2 2:153
  - id: calm-hearts
    title: Calm hearts
    levels:
      2: Q13 13:28
  - id: near
    title: Allah is near
    levels:
      3: Q2 2:186
  - id: food
    title: Look at your food
    levels:
      1: Q80 80:24
      2: Q80 80:24-27
      3: Q80 80:24-32
  - id: camels
    title: Look and wonder
    levels:
      1: Q88 88:17
      2: Q88 88:17-18
      3: Q88 88:17-20
  - id: sky
    title: The Maker of the sky
    levels:
      1: Q51 51:47
      2: Q51 51:47-48
      3: Q51 51:47-49
  - id: garden
    title: The Garden
    levels:
      3: Q88 88:8-16
  - id: good-word
    title: A good word
    levels:
      2: Q14 14:24
      3: Q14 14:24-25
  - id: nations
    title: Getting to know each other
    levels:
      3: Q49 49:13
  - id: beautiful-names
    title: The most beautiful names
    levels:
      2: Q59 59:22
      3: Q59 59:24
      4: Q59 59:22-24
  - id: light
    title: Light upon light
    levels:
      4: Q24 24:35
  - id: hurry
    title: The way to mercy
    levels:
      1: Q3 3:132
      3: Q3 3:133-134
      4: Q3 3:132-134
  - id: giving
    title: Giving with kindness
    levels:
      2: Q2 2:263
      3: Q2 2:261
      4: Q2 2:261-262
  - id: brothers
    title: Brothers and sisters
    levels:
      2: Q49 49:10
      4: Q49 49:10-11
  - id: better-way
    title: Good words and good deeds
    levels:
      2: Q41 41:33
      3: Q41 41:34
      4: Q41 41:33-35
  - id: feeding
    title: Sharing our food
    levels:
      3: Q76 76:8-9
      4: Q76 76:8-12
  - id: isa
    title: Prophet Isa speaks
    levels:
      2: Q19 19:30
      3: Q19 19:30-32
      4: Q19 19:30-33
  - id: sun-and-moon
    title: Signs in the sky
    levels:
      2: Q36 36:40
      3: Q36 36:38-39
      4: Q36 36:37-40
  - id: all-good
    title: All good is from Allah
    levels:
      3: Q3 3:26
      4: Q3 3:26-27
  - id: greatness
    title: The greatness of Allah
    levels:
      2: Q57 57:3
      3: Q57 57:1-2
      4: Q57 57:3-4
  - id: senses
    title: Hearing, sight and hearts
    levels:
      2: Q16 16:78
