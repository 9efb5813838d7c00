works:
  HOMAGE: { name: Homage to the Buddha, kind: meaning, cite: name }
  REFUGES: { name: The Three Refuges, kind: meaning, cite: name }
  PRECEPTS: { name: The Five Precepts, kind: meaning, cite: name }
  METTA: { name: Metta Sutta }
  MANGALA: { name: Mangala Sutta }
  DHP: { name: Dhammapada }
  SPEECH: { name: Anguttara Nikaya 5.198, cite: name }
  FRIEND: { name: Anguttara Nikaya 7.36, cite: name }
  HEART: { name: From the Heart Sutra, kind: meaning, cite: name }
  AMITABHA: { name: From the Amitabha Sutra, cite: name }
  DIAMOND: { name: From the Diamond Sutra, cite: name }
  SHANTIDEVA: { name: From Shantideva’s Bodhicharyavatara, cite: name }
  NAMO-AMITABHA: { name: Homage to Amitabha, kind: meaning, cite: name }
  NAMO-GUANYIN: { name: Homage to Guanyin, kind: meaning, cite: name }
  VOWS: { name: The Four Great Vows, kind: meaning, cite: name }
  IMMEASURABLES: { name: The Four Immeasurables, kind: meaning, cite: name }
  MERIT: { name: Dedication of Merit, kind: meaning, cite: name }
  OPENING: { name: Verse for Opening a Sutra, kind: meaning, cite: name }
  REFUGE-WISHES: { name: Refuge chant from the Avatamsaka Sutra, kind: meaning, cite: name }
selections:
  - id: homage
    title: The meaning of Namo Tassa
    core: true
    levels:
      1: HOMAGE 1
  - id: refuges
    title: The meaning of the Refuges
    core: true
    levels:
      1: REFUGES 1
      2: REFUGES 1-3
      4: REFUGES 1-9
  - id: precepts
    title: The meaning of the Precepts
    core: true
    levels:
      1: PRECEPTS 1
      2: PRECEPTS 1-2
      3: PRECEPTS 1-5
  - id: namo-amitabha
    title: The meaning of Namo Amitabha
    core: true
    levels:
      1: NAMO-AMITABHA 1
  - id: all-beings
    title: May all beings be happy
    core: true
    levels:
      1: METTA 3b
      2: METTA 3
      3: METTA 4-5
      4: METTA 3-5
  - id: endless-love
    title: Love without limits
    core: true
    levels:
      1: METTA 8a
      2: METTA 7
      3: METTA 7-8
      4: METTA 7-9
  - id: greatest-blessing
    title: The greatest blessing
    core: true
    levels:
      1: MANGALA 3a
      2: MANGALA 3
      3: MANGALA 2-3
      4: MANGALA 2-5
  - id: family
    title: Caring for family
    core: true
    levels:
      1: MANGALA 6a
      2: MANGALA 6
      3: MANGALA 6-7
      4: MANGALA 6-8
  - id: buddhas-teach
    title: What the Buddhas teach
    core: true
    levels:
      1: DHP 183a
      2: DHP 183
      3: DHP 183-184
      4: DHP 183-185
  - id: mind-first
    title: The mind comes first
    core: true
    levels:
      1: DHP 2a
      2: DHP 2
      3: DHP 1b-2
      4: DHP 1-2
  - id: end-of-hate
    title: How hate ends
    core: true
    levels:
      1: DHP 5a
      2: DHP 5
      3: DHP 4-5
      4: DHP 3-5
  - id: heart-sutra
    title: The meaning of the Heart Sutra
    core: true
    levels:
      2: HEART 1
      3: HEART 1-4
      4: HEART 1-5
  - id: amitabha
    title: Amitabha Buddha
    core: true
    levels:
      1: AMITABHA 8
      2: AMITABHA 1-2
      3: AMITABHA 1-3
      4: AMITABHA 1-3, 8-9
  - id: four-vows
    title: The meaning of the Vows
    core: true
    levels:
      1: VOWS 1
      3: VOWS 1-4
  - id: drop-by-drop
    title: Drop by drop
    core: true
    levels:
      1: DHP 122b
      2: DHP 122
      3: DHP 118, 122
      4: DHP 121-122
  - id: harm-no-one
    title: Everyone loves life
    core: true
    levels:
      1: DHP 130a
      2: DHP 130
      3: DHP 130, 132
      4: DHP 130-132
  - id: anger
    title: Winning against anger
    core: true
    levels:
      1: DHP 223a
      2: DHP 223
      3: DHP 222-223
      4: DHP 222-224
  - id: train-your-mind
    title: Train your mind
    core: true
    levels:
      1: DHP 35b
      2: DHP 35
      3: DHP 33, 35
      4: DHP 33, 35-36
  - id: words-and-deeds
    title: Goodness in action
    core: true
    levels:
      1: DHP 52b
      2: DHP 53
      3: DHP 51-52
      4: DHP 51-53
  - id: steady
    title: Steady and calm
    core: true
    levels:
      1: DHP 81
      2: DHP 82
      3: DHP 81-82
      4: DHP 81-83
  - id: better-than-a-thousand
    title: Better than a thousand
    core: true
    levels:
      1: DHP 100
      2: DHP 103
      3: DHP 100-102
      4: DHP 100-103
  - id: happily-we-live
    title: How happily we live
    core: true
    levels:
      1: DHP 197a
      2: DHP 197
      3: DHP 197-198
      4: DHP 197-199
  - id: good-company
    title: Choose good friends
    core: true
    levels:
      1: DHP 78b
      2: DHP 78
      3: DHP 76, 78
      4: DHP 76-78
  - id: yourself-first
    title: Start with yourself
    core: true
    levels:
      1: DHP 158a
      2: DHP 160
      3: DHP 158-159
      4: DHP 158-160
  - id: guanyin
    title: The meaning of Namo Guanyin
    levels:
      1: NAMO-GUANYIN 1
  - id: immeasurables
    title: The meaning of the Immeasurables
    levels:
      1: IMMEASURABLES 1
      2: IMMEASURABLES 1-2
      3: IMMEASURABLES 1-4
  - id: sharing-merit
    title: The meaning of the Dedication
    levels:
      1: MERIT 1
      2: MERIT 1-2
  - id: opening-verse
    title: The meaning of the Opening Verse
    levels:
      3: OPENING 1-2
  - id: refuge-wishes
    title: The meaning of the Refuge Wishes
    levels:
      4: REFUGE-WISHES 1-3
  - id: be-a-helper
    title: A bodhisattva’s wish
    levels:
      1: SHANTIDEVA 1
      2: SHANTIDEVA 1-2
      3: SHANTIDEVA 1-3
  - id: lotus-ponds
    title: The lotus ponds
    levels:
      2: AMITABHA 4
      3: AMITABHA 6-7
      4: AMITABHA 4-7
  - id: like-a-dream
    title: Like a dream
    levels:
      2: DIAMOND 1
  - id: humble-and-thankful
    title: Humble and thankful
    levels:
      1: MANGALA 9a
      2: MANGALA 9
      3: MANGALA 9-10
      4: MANGALA 9-12
  - id: gentle-and-honest
    title: Gentle and honest
    levels:
      2: METTA 1
      3: METTA 1-2
  - id: wish-no-harm
    title: Wish no one harm
    levels:
      2: METTA 6
  - id: good-words
    title: Good words
    levels:
      2: SPEECH 2
      3: SPEECH 1-2
  - id: true-friend
    title: A true friend
    levels:
      1: FRIEND 4
      2: FRIEND 2
      3: FRIEND 2-5
      4: FRIEND 1-5
  - id: quick-to-do-good
    title: Quick to do good
    levels:
      1: DHP 116a
      2: DHP 116
      3: DHP 116-117
      4: DHP 116-118
  - id: again-and-again
    title: Again and again
    levels:
      1: DHP 118a
      2: DHP 118
  - id: body-speech-mind
    title: Help, do not hurt
    levels:
      1: DHP 232b
      2: DHP 232
      3: DHP 231-232
      4: DHP 231-234
  - id: joys
    title: What brings joy
    levels:
      1: DHP 332a
      2: DHP 332
      3: DHP 332-333
      4: DHP 331-333
  - id: friends-in-need
    title: Friends bring joy
    levels:
      1: DHP 331a
      2: DHP 331
  - id: four-truths
    title: The four noble truths
    levels:
      3: DHP 190-191
      4: DHP 190-192
  - id: scent-of-goodness
    title: The scent of goodness
    levels:
      1: DHP 54b
      2: DHP 55
      3: DHP 54-55
      4: DHP 54-56
  - id: taking-care
    title: Effort and care
    levels:
      2: DHP 25
      3: DHP 24-25
      4: DHP 24-26
  - id: contentment
    title: The best happiness
    levels:
      1: DHP 204a
      2: DHP 204
      3: DHP 204-205
      4: DHP 201, 204-205
  - id: winning-and-losing
    title: Winning and losing
    levels:
      2: DHP 201
  - id: wide-awake
    title: Wide awake
    levels:
      2: DHP 300
      4: DHP 296-298, 300
  - id: taste-of-soup
    title: The taste of the soup
    levels:
      2: DHP 65
      3: DHP 64-65
      4: DHP 63-65
  - id: walk-the-path
    title: Walk the path
    levels:
      1: DHP 276a
      2: DHP 282
      3: DHP 281-282
      4: DHP 276, 281-282
  - id: own-faults
    title: Look at yourself
    levels:
      1: DHP 252a
      2: DHP 50
      3: DHP 252
      4: DHP 50, 252
  - id: no-regrets
    title: A deed well done
    levels:
      1: DHP 68a
      2: DHP 68
      3: DHP 67-68
  - id: moon
    title: Like the moon
    levels:
      2: DHP 173
      3: DHP 172-173
  - id: praise-and-blame
    title: Praise and blame
    levels:
      2: DHP 228
      3: DHP 227-228
  - id: truly-wise
    title: Who is truly wise
    levels:
      1: DHP 258a
      2: DHP 258
  - id: bee
    title: Gentle as a bee
    levels:
      2: DHP 49
  - id: shape-yourself
    title: Shape yourself
    levels:
      2: DHP 80
  - id: elders
    title: Honor your elders
    levels:
      2: DHP 109
  - id: buddha-shines
    title: The Buddha shines
    levels:
      2: DHP 387
