# At least a third of these passages, and of the core ones, are not in the Christian set.
# The Our Father is read from Matthew, without the closing doxology (6:13b).
works:
  GEN: { name: Genesis }
  NUM: { name: Numbers }
  1SA: { name: 1 Samuel }
  TOB: { name: Tobit }
  PSA: { name: Psalm }
  PRO: { name: Proverbs }
  WIS: { name: Wisdom }
  SIR: { name: Sirach }
  MAT: { name: Matthew }
  MRK: { name: Mark }
  LUK: { name: Luke }
  JHN: { name: John }
  ACT: { name: Acts }
  1CO: { name: 1 Corinthians }
  SIGN-OF-THE-CROSS: { name: Sign of the Cross, kind: meaning, cite: name }
  HAIL-MARY: { name: Hail Mary, kind: meaning, cite: name }
  GLORY-BE: { name: Glory Be, kind: meaning, cite: name }
  GUARDIAN-ANGEL: { name: Guardian Angel Prayer, kind: meaning, cite: name }
  GRACE: { name: Grace before Meals, kind: meaning, cite: name }
  CREED: { name: Apostles’ Creed, kind: meaning, cite: name }
  CONTRITION: { name: Act of Contrition, kind: meaning, cite: name }
  HAIL-HOLY-QUEEN: { name: 'Hail, Holy Queen', kind: meaning, cite: name }
  MORNING: { name: A morning prayer, kind: prayer, cite: name }
selections:
  - id: sign-of-the-cross
    title: The meaning of the Sign of the Cross
    core: true
    levels:
      1: SIGN-OF-THE-CROSS 1
  - id: lords-prayer
    title: Jesus teaches us to pray
    core: true
    levels:
      1: MAT 6:9b
      2: MAT 6:9b-11
      3: MAT 6:9b-13a
      4: MAT 6:9b-13a, 14
  - id: hail-mary
    title: The meaning of the Hail Mary
    core: true
    levels:
      1: HAIL-MARY 1
      2: HAIL-MARY 1-2
      3: HAIL-MARY 1-3
  - id: glory-be
    title: The meaning of the Glory Be
    core: true
    levels:
      2: GLORY-BE 1-2
  - id: guardian-angel
    title: The meaning of the Guardian Angel Prayer
    core: true
    levels:
      2: GUARDIAN-ANGEL 1-2
  - id: grace
    title: The meaning of Grace before Meals
    core: true
    levels:
      2: GRACE 1-2
  - id: creed
    title: The meaning of the Apostles’ Creed
    core: true
    levels:
      4: CREED 1-9
  - id: shepherd
    title: My shepherd
    core: true
    levels:
      1: PSA 23:1
      2: PSA 23:1-2
      3: PSA 23:1-3
      4: PSA 23:1-4
  - id: annunciation
    title: The angel visits Mary
    core: true
    levels:
      1: LUK 1:30b
      2: LUK 1:30-31
      3: LUK 1:30-32a
      4: LUK 1:30-33
  - id: magnificat
    title: Mary’s song
    core: true
    levels:
      1: LUK 1:46b-47
      3: LUK 1:46-50
      4: LUK 1:46-52
  - id: christmas
    title: The angels’ good news
    core: true
    levels:
      1: LUK 2:14
      2: LUK 2:13-14
      3: LUK 2:10-11
      4: LUK 2:10-14
  - id: last-supper
    title: The Last Supper
    core: true
    levels:
      2: MAT 26:26
      3: MAT 26:26-28
      4: MAT 26:26-29
  - id: easter
    title: Jesus is risen
    core: true
    levels:
      2: MAT 28:5-6a
      3: MAT 28:5-6
      4: MAT 28:5-7
  - id: god-so-loved
    title: God so loved the world
    core: true
    levels:
      2: JHN 3:16
      3: JHN 3:16-17
  - id: children
    title: Jesus welcomes the children
    core: true
    levels:
      1: MRK 10:14b
      2: MRK 10:14b-14c
      3: MRK 10:14b-15
      4: MRK 10:13-16
  - id: golden-rule
    title: The golden rule
    core: true
    levels:
      1: LUK 6:31
  - id: beatitudes
    title: Blessed by God
    core: true
    levels:
      1: MAT 5:8
      2: MAT 5:7-9
      3: MAT 5:3-6
      4: MAT 5:3-9
  - id: shine
    title: Let your light shine
    core: true
    levels:
      2: MAT 5:14
      3: MAT 5:14-15
      4: MAT 5:14-16
  - id: jesus-loves-us
    title: Loved by Jesus
    core: true
    levels:
      1: JHN 15:9a
      2: JHN 15:12
      3: JHN 15:9-10
      4: JHN 15:9-12
  - id: love-is-patient
    title: What love is like
    core: true
    levels:
      1: 1CO 13:4a
      2: 1CO 13:4-5
      3: 1CO 13:4-8a
      4: 1CO 13:4-8a, 13
  - id: creation
    title: In the beginning
    core: true
    levels:
      1: GEN 1:1
      2: GEN 1:3-4
      3: GEN 1:1-3
      4: GEN 1:1-5
  - id: trust
    title: Trust with all your heart
    core: true
    levels:
      1: PRO 3:5a
      2: PRO 3:5-6
      3: PRO 3:3-6
      4: PRO 3:3-7
  - id: lamp
    title: A lamp for my feet
    core: true
    levels:
      1: PSA 119:105
  - id: shout-for-joy
    title: Come with singing
    core: true
    levels:
      1: PSA 100:2
      2: PSA 100:1-2
      3: PSA 100:1-3
      4: PSA 100:1-5
  - id: my-help
    title: Where my help comes from
    core: true
    levels:
      1: PSA 121:2
      2: PSA 121:1-2
      3: PSA 121:1-4
      4: PSA 121:1-6
  - id: taste-and-see
    title: Taste and see
    core: true
    levels:
      1: PSA 34:8a
  - id: faithful-friend
    title: A faithful friend
    core: true
    levels:
      1: SIR 6:14a
      2: SIR 6:14
      3: SIR 6:14-16
      4: SIR 6:14-17
  - id: all-he-made
    title: God loves all he made
    core: true
    levels:
      1: WIS 11:24a
      3: WIS 11:24-25
      4: WIS 11:24-26, 12:1
  - id: share
    title: Care for the poor
    core: true
    levels:
      1: TOB 4:7b
      3: TOB 4:7-8
      4: TOB 4:7-9
  - id: morning-prayer
    title: When I wake up
    core: true
    levels:
      1: MORNING 1
  - id: contrition
    title: The meaning of the Act of Contrition
    levels:
      3: CONTRITION 1-3
  - id: hail-holy-queen
    title: The meaning of the Hail, Holy Queen
    levels:
      4: HAIL-HOLY-QUEEN 1-5
  - id: marys-yes
    title: Mary says yes
    levels:
      2: LUK 1:38
  - id: visitation
    title: Mary visits Elizabeth
    levels:
      3: LUK 1:41-42
      4: LUK 1:39-42
  - id: bread-of-life
    title: The bread of life
    levels:
      1: JHN 6:48
      2: JHN 6:35
      4: JHN 6:32b-35
  - id: peters-answer
    title: Peter’s answer
    levels:
      1: MAT 16:16
      4: MAT 16:13-16
  - id: pentecost
    title: The Holy Spirit comes
    levels:
      3: ACT 2:2-4
      4: ACT 2:1-4
  - id: kind-and-merciful
    title: Kind and merciful
    levels:
      1: PSA 103:8a
      2: PSA 103:13
      3: PSA 103:8-11
      4: PSA 103:8-13
  - id: open-hand
    title: God is good to all
    levels:
      1: PSA 145:9
      2: PSA 145:17-18
      3: PSA 145:14-16
      4: PSA 145:14-18
  - id: clean-heart
    title: A clean heart
    levels:
      1: PSA 51:10
      3: PSA 51:10-12
  - id: gods-house
    title: Going to God’s house
    levels:
      1: PSA 122:1
  - id: father-and-mother
    title: Your father and mother
    levels:
      2: SIR 7:27
      3: SIR 7:27-28
  - id: rainbow
    title: Look at the rainbow
    levels:
      1: SIR 43:11a
      2: SIR 43:11
      3: SIR 43:11-12
  - id: god-of-all
    title: The God of all
    levels:
      1: SIR 50:22a
      2: SIR 50:22
      3: SIR 50:22-23
  - id: my-cup
    title: My cup runs over
    levels:
      3: PSA 23:5-6
  - id: ask-seek-knock
    title: Ask and seek
    levels:
      1: MAT 7:7a
      2: MAT 7:7
      3: MAT 7:7-8
      4: MAT 7:7-11
  - id: wise-builder
    title: The house on the rock
    levels:
      3: MAT 7:24-25
      4: MAT 7:24-27
  - id: storm
    title: Jesus calms the storm
    levels:
      4: MRK 4:37-39
  - id: zacchaeus
    title: Zacchaeus climbs a tree
    levels:
      4: LUK 19:2-6
  - id: come-to-me
    title: Jesus gives rest
    levels:
      2: MAT 11:28
      3: MAT 11:28-30
  - id: untroubled-heart
    title: An untroubled heart
    levels:
      1: JHN 14:1
      2: JHN 14:27
      3: JHN 14:1-2
      4: JHN 14:1-3
  - id: with-you-always
    title: With you always
    levels:
      4: MAT 28:18-20
  - id: samuel
    title: God calls Samuel
    levels:
      2: 1SA 3:10
      4: 1SA 3:8-10
  - id: blessing
    title: A blessing
    levels:
      1: NUM 6:24
      2: NUM 6:24-26
  - id: this-is-the-day
    title: This is the day
    levels:
      1: PSA 118:24a
      2: PSA 118:24
