# At least half of these passages, and of the core ones, are from the Book of Mormon, the Doctrine and
# Covenants and the Pearl of Great Price. Personal prayer is not recited, so all of them are scripture.
works:
  GEN: { name: Genesis }
  1SA: { name: 1 Samuel }
  PSA: { name: Psalm }
  PRO: { name: Proverbs }
  ISA: { name: Isaiah }
  MAT: { name: Matthew }
  LUK: { name: Luke }
  JHN: { name: John }
  EPH: { name: Ephesians }
  JAS: { name: James }
  1NE: { name: 1 Nephi }
  2NE: { name: 2 Nephi }
  MOSIAH: { name: Mosiah }
  ALMA: { name: Alma }
  HEL: { name: Helaman }
  3NE: { name: 3 Nephi }
  MORO: { name: Moroni }
  DC: { name: Doctrine and Covenants }
  MOSES: { name: Moses }
  JSH: { name: Joseph Smith—History }
  AOF: { name: Articles of Faith }
selections:
  - id: what-we-believe
    title: What we believe
    core: true
    levels:
      2: AOF 1:1
      3: AOF 1:1-3
      4: AOF 1:1-4
  - id: go-and-do
    title: I will go and do
    core: true
    levels:
      1: 1NE 3:7b
      2: 1NE 3:7a-7b
      3: 1NE 3:7
      4: 1NE 3:7-8
  - id: service
    title: Serving others, serving God
    core: true
    levels:
      2: MOSIAH 2:17b
      3: MOSIAH 2:17
      4: MOSIAH 2:17-18
  - id: ask-of-god
    title: Ask of God
    core: true
    levels:
      2: JAS 1:5
  - id: first-vision
    title: The First Vision
    core: true
    levels:
      2: JSH 1:16b
      3: JSH 1:17b
      4: JSH 1:16b, 17b
  - id: honest-and-true
    title: Honest and true
    core: true
    levels:
      2: AOF 1:13a
      3: AOF 1:13a-13b
      4: AOF 1:13
  - id: moronis-promise
    title: Moroni’s promise
    core: true
    levels:
      2: MORO 10:5
      3: MORO 10:4
      4: MORO 10:4-5
  - id: jesus-appears
    title: Jesus visits the Nephites
    core: true
    levels:
      1: 3NE 11:11a
      2: 3NE 11:10-11a
      4: 3NE 11:10-11
  - id: learn-wisdom
    title: Learn while you are young
    core: true
    levels:
      1: ALMA 37:35a
      2: ALMA 37:35
      3: ALMA 37:35-36a
      4: ALMA 37:35-36
  - id: counsel
    title: Counsel with the Lord
    core: true
    levels:
      1: ALMA 37:37a
      2: ALMA 37:37a-37b
      3: ALMA 37:37a-37c
      4: ALMA 37:37
  - id: believe-in-god
    title: Believe in God
    core: true
    levels:
      1: MOSIAH 4:9a
      2: MOSIAH 4:9a-9b
      3: MOSIAH 4:9
      4: MOSIAH 4:9-10
  - id: learn-of-me
    title: Learn of Jesus
    core: true
    levels:
      1: DC 19:23a
      2: DC 19:23
      3: DC 19:23-24
  - id: worth-of-souls
    title: The worth of souls
    core: true
    levels:
      1: DC 18:10
  - id: every-thought
    title: Look to the Savior
    core: true
    levels:
      1: DC 6:36
  - id: joy
    title: Made for joy
    core: true
    levels:
      1: 2NE 2:25
  - id: give-thanks
    title: Thank Heavenly Father
    core: true
    levels:
      1: DC 59:7
  - id: disciple
    title: A disciple of Jesus
    core: true
    levels:
      1: 3NE 5:13a
  - id: if-ye-love-me
    title: Showing love for Jesus
    core: true
    levels:
      1: JHN 14:15
  - id: god-so-loved
    title: God so loved the world
    core: true
    levels:
      2: JHN 3:16
  - id: shepherd
    title: My shepherd
    core: true
    levels:
      1: PSA 23:1
      2: PSA 23:1-2
      3: PSA 23:1-3
      4: PSA 23:1-4
  - id: lords-prayer
    title: Jesus teaches us to pray
    core: true
    levels:
      1: MAT 6:9b
      2: MAT 6:9b-11
      3: MAT 6:9b-13a
      4: MAT 6:9-13
  - id: creation
    title: In the beginning
    core: true
    levels:
      1: GEN 1:1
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
      3: MAT 28:5-6
      4: MAT 28:5-7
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
      2: MAT 5:16
      3: MAT 5:14-15
      4: MAT 5:14-16
  - id: jesus-loves-us
    title: Loved by Jesus
    core: true
    levels:
      1: JHN 15:12
      2: JHN 15:9
      3: JHN 15:9-10
      4: JHN 15:9-12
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
  - id: the-church
    title: The Lord’s Church
    levels:
      4: AOF 1:5-7
  - id: word-of-god
    title: The word of God
    levels:
      2: AOF 1:8
      3: AOF 1:8-9
  - id: gathering
    title: The gathering of Israel
    levels:
      3: AOF 1:10
  - id: freedom-and-law
    title: Freedom and the law
    levels:
      3: AOF 1:11-12
  - id: goodly-parents
    title: Nephi begins his record
    levels:
      4: 1NE 1:1
  - id: tree-of-life
    title: The tree of life
    levels:
      2: 1NE 8:10
      4: 1NE 8:10-12
  - id: talk-of-christ
    title: We rejoice in Christ
    levels:
      3: 2NE 25:26
  - id: follow-me
    title: Following Jesus
    levels:
      1: 2NE 31:12c
      2: 2NE 31:12b-12c
  - id: feast
    title: The words of Christ
    levels:
      3: 2NE 32:3
  - id: blessed-and-happy
    title: Blessed and happy
    levels:
      4: MOSIAH 2:41
  - id: humble-and-gentle
    title: Humble and gentle
    levels:
      3: ALMA 7:23
      4: ALMA 7:23-24
  - id: faith
    title: What faith is
    levels:
      2: ALMA 32:21
  - id: small-things
    title: Small and simple things
    levels:
      1: ALMA 37:6b
      2: ALMA 37:6b-6c
  - id: the-rock
    title: Build on the rock
    levels:
      2: HEL 5:12a
  - id: one-by-one
    title: One by one
    levels:
      4: 3NE 17:19-21
  - id: family-prayer
    title: Pray in your families
    levels:
      1: 3NE 18:21a
  - id: brighter
    title: Light from God
    levels:
      1: DC 50:24a
      2: DC 50:24
  - id: good-cheer
    title: Be of good cheer
    levels:
      1: DC 78:18b
      2: DC 78:18b-18c
      4: DC 78:17-18
  - id: draw-near
    title: Draw near to the Lord
    levels:
      1: DC 88:63a
  - id: love-one-another
    title: Living the gospel
    levels:
      2: DC 88:123
      3: DC 88:123-124
      4: DC 88:123-125
  - id: word-of-wisdom
    title: The Word of Wisdom
    levels:
      3: DC 89:18-20
  - id: by-the-hand
    title: Led by the hand
    levels:
      2: DC 112:10
  - id: merry-or-sad
    title: Praise and prayer
    levels:
      2: DC 136:28
      3: DC 136:28-29
  - id: work-and-glory
    title: God’s work and glory
    levels:
      2: MOSES 1:39b
  - id: one-heart
    title: One heart and one mind
    levels:
      2: MOSES 7:18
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
  - id: new-strength
    title: God gives strength
    levels:
      3: ISA 40:28-29
      4: ISA 40:28-31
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
  - id: samuel
    title: God calls Samuel
    levels:
      2: 1SA 3:10
      4: 1SA 3:8-10
  - id: this-is-the-day
    title: This is the day
    levels:
      1: PSA 118:24a
      2: PSA 118:24
  - id: obey-your-parents
    title: Honor your parents
    levels:
      1: EPH 6:1
      3: EPH 6:1-3
