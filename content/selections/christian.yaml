# Catholic and Latter-day Saint selections with the same id take their titles and verses from this
# tradition's rows, so a shared selection changes in all three files together.
works:
  GEN: { name: Genesis }
  NUM: { name: Numbers }
  JOS: { name: Joshua }
  1SA: { name: 1 Samuel }
  PSA: { name: Psalm }
  PRO: { name: Proverbs }
  ISA: { name: Isaiah }
  LAM: { name: Lamentations }
  MAT: { name: Matthew }
  MRK: { name: Mark }
  LUK: { name: Luke }
  JHN: { name: John }
  ROM: { name: Romans }
  1CO: { name: 1 Corinthians }
  GAL: { name: Galatians }
  EPH: { name: Ephesians }
  PHP: { name: Philippians }
  1JN: { name: 1 John }
  TABLE: { name: A table prayer, kind: prayer, cite: name }
  BEDTIME: { name: A bedtime prayer, kind: prayer, cite: name }
  MORNING: { name: A morning prayer, kind: prayer, cite: name }
selections:
  - id: lords-prayer
    title: Jesus teaches us to pray
    core: true
    levels:
      1: MAT 6:9b
      2: MAT 6:9b-11
      3: MAT 6:9b-13a
      4: MAT 6:9-13
  - id: shepherd
    title: My shepherd
    core: true
    levels:
      1: PSA 23:1
      2: PSA 23:1-2
      3: PSA 23:1-3
      4: PSA 23:1-4
  - id: god-so-loved
    title: God so loved the world
    core: true
    levels:
      2: JHN 3:16
      3: JHN 3:16-17
  - id: table-prayer
    title: Before we eat
    core: true
    levels:
      1: TABLE 1
  - id: bedtime-prayer
    title: Before I sleep
    core: true
    levels:
      1: BEDTIME 1, 3
      2: BEDTIME 1-3
  - id: morning-prayer
    title: When I wake up
    core: true
    levels:
      1: MORNING 1
  - id: children
    title: Jesus welcomes the children
    core: true
    levels:
      1: MRK 10:14b
      2: MRK 10:14b-14c
      3: MRK 10:14b-15
      4: MRK 10:13-16
  - id: creation
    title: In the beginning
    core: true
    levels:
      1: GEN 1:1
      2: GEN 1:3-4
      3: GEN 1:1-3
      4: GEN 1:1-5
  - id: christmas
    title: The angels’ good news
    core: true
    levels:
      1: LUK 2:14
      2: LUK 2:13-14
      3: LUK 2:10-11
      4: LUK 2:10-14
  - id: easter
    title: Jesus is risen
    core: true
    levels:
      2: MAT 28:5-6a
      3: MAT 28:5-6
      4: MAT 28:5-7
  - id: great-commandment
    title: The greatest commandment
    core: true
    levels:
      2: MRK 12:30
      3: MRK 12:30-31
      4: MRK 12:29-31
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
  - id: god-is-love
    title: Love comes from God
    core: true
    levels:
      1: 1JN 4:7a
      2: 1JN 4:7-8
      3: 1JN 4:7-9
      4: 1JN 4:7-10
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
  - id: you-know-me
    title: God knows me
    core: true
    levels:
      2: PSA 139:1-2
      3: PSA 139:1-3
      4: PSA 139:1-5
  - id: praise-him
    title: Let everything praise God
    core: true
    levels:
      1: PSA 150:6
      2: PSA 150:1-2
      3: PSA 150:1-4
      4: PSA 150:1-6
  - id: lost-sheep
    title: The lost sheep
    core: true
    levels:
      1: LUK 15:6b
      3: LUK 15:4-5
      4: LUK 15:4-6
  - id: birds-and-lilies
    title: Learning from nature
    core: true
    levels:
      1: MAT 6:28b
      2: MAT 6:26
      3: MAT 6:28-29
      4: MAT 6:26-29
  - id: joy-and-peace
    title: Joy, prayer and peace
    core: true
    levels:
      1: PHP 4:4
      2: PHP 4:6
      3: PHP 4:6-7
      4: PHP 4:6-8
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
      1: MAT 28:20b
      4: MAT 28:18-20
  - id: the-word
    title: Light in the darkness
    levels:
      1: JHN 1:5
      3: JHN 1:1-5
  - id: samuel
    title: God calls Samuel
    levels:
      2: 1SA 3:10
      4: 1SA 3:8-10
  - id: rainbow-promise
    title: The rainbow promise
    levels:
      2: GEN 9:13
      3: GEN 9:12-13
  - id: blessing
    title: A blessing
    levels:
      1: NUM 6:24
      2: NUM 6:24-26
  - id: be-strong
    title: Be strong and brave
    levels:
      1: JOS 1:9b
      2: JOS 1:9
  - id: moon-and-stars
    title: The moon and the stars
    levels:
      3: PSA 8:3-5
      4: PSA 8:3-8
  - id: when-i-am-afraid
    title: When I am afraid
    levels:
      1: PSA 56:3
  - id: my-refuge
    title: Safe with God
    levels:
      2: PSA 91:2
      3: PSA 91:1-2
      4: PSA 91:1-4
  - id: come-and-sing
    title: Come, let us sing
    levels:
      1: PSA 95:1a
      2: PSA 95:1-2
      3: PSA 95:1-4
      4: PSA 95:1-5
  - id: my-soul
    title: Praise from my soul
    levels:
      1: PSA 103:1
      4: PSA 103:1-5
  - id: this-is-the-day
    title: This is the day
    levels:
      1: PSA 118:24a
      2: PSA 118:24
  - id: new-strength
    title: God gives strength
    levels:
      3: ISA 40:28-29
      4: ISA 40:28-31
  - id: i-will-help-you
    title: God is with you
    levels:
      1: ISA 41:10a
      3: ISA 41:10
  - id: new-every-morning
    title: New every morning
    levels:
      2: LAM 3:22-23
      3: LAM 3:22-24
      4: LAM 3:22-26
  - id: live-in-peace
    title: Live in peace
    levels:
      1: ROM 12:21
      2: ROM 12:17-18
      4: ROM 12:15-18
  - id: fruit-of-the-spirit
    title: The fruit of the Spirit
    levels:
      2: GAL 5:22b-23
  - id: be-kind
    title: Be kind
    levels:
      1: EPH 4:32b
      2: EPH 4:32b-32c
  - id: obey-your-parents
    title: Honor your parents
    levels:
      1: EPH 6:1
      3: EPH 6:1-3
  - id: christ-strengthens-me
    title: Christ makes me strong
    levels:
      1: PHP 4:13
