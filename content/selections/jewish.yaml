# Tanakh references use the Hebrew verse numbers.
works:
  GEN: { name: Genesis }
  EXO: { name: Exodus }
  LEV: { name: Leviticus }
  NUM: { name: Numbers }
  DEU: { name: Deuteronomy }
  JOS: { name: Joshua }
  ISA: { name: Isaiah }
  MIC: { name: Micah }
  PSA: { name: Psalm }
  PRO: { name: Proverbs }
  RUT: { name: Ruth }
  ECC: { name: Ecclesiastes }
  AVOT: { name: Pirkei Avot }
  MODEH-ANI: { name: Modeh Ani, kind: meaning, cite: name }
  OSEH-SHALOM: { name: Oseh Shalom, kind: meaning, cite: name }
  ADON-OLAM: { name: From Adon Olam, kind: meaning, cite: name }
  EIN-KELOHEINU: { name: From Ein Keloheinu, kind: meaning, cite: name }
selections:
  - id: shema
    title: The meaning of the Shema
    core: true
    levels:
      1: DEU 6:4
      2: DEU 6:4-5
      3: DEU 6:4-6
      4: DEU 6:4-9
  - id: modeh-ani
    title: The meaning of Modeh Ani
    core: true
    levels:
      1: MODEH-ANI 1
      2: MODEH-ANI 1-2
  - id: torah-tzivah
    title: The meaning of Torah Tzivah
    core: true
    levels:
      1: DEU 33:4
  - id: hamalach
    title: The meaning of Hamalach Hagoel
    core: true
    levels:
      1: GEN 48:16a
      3: GEN 48:16
  - id: love-your-neighbor
    title: Love your neighbor
    core: true
    levels:
      1: LEV 19:18b
      2: LEV 19:18
      3: LEV 19:17-18
      4: LEV 19:16-18
  - id: priestly-blessing
    title: May Hashem bless you
    core: true
    levels:
      1: NUM 6:25
      2: NUM 6:24-26
      3: NUM 6:22-26
      4: NUM 6:22-27
  - id: first-day
    title: The first day
    core: true
    levels:
      1: GEN 1:1
      2: GEN 1:3-4
      3: GEN 1:1-4
      4: GEN 1:1-5
  - id: remember-shabbat
    title: Remember Shabbat
    core: true
    levels:
      1: EXO 20:8
      2: EXO 20:8-10a
      3: EXO 20:8-10
      4: EXO 20:8-11
  - id: shepherd
    title: My shepherd
    core: true
    levels:
      1: PSA 23:1
      2: PSA 23:1-2
      3: PSA 23:1-3
      4: PSA 23:1-6
  - id: my-help
    title: Where my help comes from
    core: true
    levels:
      1: PSA 121:2
      2: PSA 121:1-2
      3: PSA 121:1-4
      4: PSA 121:1-8
  - id: serve-with-joy
    title: Serve with joy
    core: true
    levels:
      1: PSA 100:2
      2: PSA 100:1-2
      3: PSA 100:1-3
      4: PSA 100:1-5
  - id: hillel-and-shammai
    title: Words of our sages
    core: true
    levels:
      1: AVOT 1:15b
      2: AVOT 1:14
      3: AVOT 1:14-15
      4: AVOT 1:12, 14-15
  - id: who-is-wise
    title: Who is wise?
    core: true
    levels:
      1: AVOT 4:1a
      2: AVOT 4:1a-1b
      3: AVOT 4:1a-1c
      4: AVOT 4:1a-1d
  - id: song-of-praise
    title: A song of praise
    core: true
    levels:
      1: PSA 150:6
      2: PSA 150:1-2
      3: PSA 150:1-4
      4: PSA 150:1-6
  - id: cares-for-all
    title: Hashem cares for all
    core: true
    levels:
      1: PSA 145:17
      2: PSA 145:17-18
      3: PSA 145:14-16
      4: PSA 145:14-18
  - id: seek-peace
    title: Look for peace
    core: true
    levels:
      1: PSA 34:15
      2: PSA 34:14-15
      3: PSA 34:12-15
      4: PSA 34:12-16
  - id: good-to-thank
    title: It is good to thank
    core: true
    levels:
      1: PSA 92:2
      2: PSA 92:2-3
      3: PSA 92:2-4
      4: PSA 92:2-6
  - id: perfect-torah
    title: Hashem’s perfect Torah
    core: true
    levels:
      1: PSA 19:8a
      2: PSA 19:8
      3: PSA 19:8-9
      4: PSA 19:8-11
  - id: finding-wisdom
    title: Finding wisdom
    core: true
    levels:
      1: PRO 3:13
      2: PRO 3:13-14
      3: PRO 3:13-15
      4: PRO 3:13-18
  - id: be-brave
    title: Strength for the way
    core: true
    levels:
      1: JOS 1:9a
      2: JOS 1:9
      3: JOS 1:8
      4: JOS 1:8-9
  - id: joy-and-thanks
    title: Joy and thanks
    core: true
    levels:
      1: PSA 118:24
      2: PSA 118:19-20
      3: PSA 118:21-24
      4: PSA 118:19-24
  - id: two-together
    title: Better together
    core: true
    levels:
      1: ECC 4:9
      2: ECC 4:9-10
      3: ECC 4:9-11
      4: ECC 4:9-12
  - id: jerusalem
    title: Peace for Jerusalem
    core: true
    levels:
      1: PSA 122:6
      2: PSA 122:6-7
      3: PSA 122:6-9
      4: PSA 122:1-2, 6-9
  - id: hineh-mah-tov
    title: Sitting together
    levels:
      1: PSA 133:1
  - id: mah-tovu
    title: The tents of Jacob
    levels:
      1: NUM 24:5
      3: NUM 24:5-6
  - id: honor-parents
    title: Father and mother
    levels:
      2: EXO 20:12
  - id: be-honest
    title: Be honest
    levels:
      1: LEV 19:11
  - id: what-is-good
    title: What Hashem asks
    levels:
      2: MIC 6:8
  - id: ruth
    title: Ruth’s promise
    levels:
      1: RUT 1:16b
      3: RUT 1:16
  - id: my-words
    title: My words and thoughts
    levels:
      2: PSA 19:15
  - id: keep-shabbat
    title: Keeping Shabbat
    levels:
      2: EXO 31:16
      3: EXO 31:16-17
  - id: seventh-day
    title: The seventh day
    levels:
      3: GEN 2:1-3
  - id: rainbow
    title: The rainbow
    levels:
      2: GEN 9:13
      3: GEN 9:13-15
      4: GEN 9:13-16
  - id: lech-lecha
    title: Abram’s journey
    levels:
      2: GEN 12:1
      3: GEN 12:1-2
  - id: welcoming-guests
    title: Abraham welcomes guests
    levels:
      4: GEN 18:2-5
  - id: open-hand
    title: An open hand
    levels:
      3: DEU 15:7-8
  - id: not-far-away
    title: Not far away
    levels:
      2: DEU 30:11
      3: DEU 30:11-12
      4: DEU 30:11-14
  - id: no-more-war
    title: No more war
    levels:
      1: ISA 2:4b
      3: ISA 2:4
      4: ISA 2:3-4
  - id: wolf-and-lamb
    title: The wolf and the lamb
    levels:
      2: ISA 11:6
      3: ISA 11:6-7
      4: ISA 11:6-7, 9
  - id: i-will-trust
    title: I will trust
    levels:
      1: ISA 12:2a
      2: ISA 12:2
      3: ISA 12:2-3
      4: ISA 12:2-5
  - id: new-strength
    title: New strength
    levels:
      1: ISA 40:29
      2: ISA 40:28
      3: ISA 40:29-31
      4: ISA 40:28-31
  - id: happy-path
    title: The happy path
    levels:
      3: PSA 1:1-2
      4: PSA 1:1-3
  - id: great-name
    title: How great Hashem is
    levels:
      1: PSA 8:10
      2: PSA 8:4-5
      3: PSA 8:4-6
      4: PSA 8:4-10
  - id: hashems-world
    title: Hashem’s world
    levels:
      1: PSA 24:1
      2: PSA 24:1-2
      3: PSA 24:3-5
      4: PSA 24:1-5
  - id: new-song
    title: A new song
    levels:
      1: PSA 96:1
      2: PSA 96:1-2
      3: PSA 96:1-3
      4: PSA 96:1-3, 11-12
  - id: full-of-kindness
    title: Full of kindness
    levels:
      1: PSA 103:8
      2: PSA 103:13
      3: PSA 103:8-11
      4: PSA 103:8-13
  - id: wisely-made
    title: A world wisely made
    levels:
      1: PSA 104:24a
      2: PSA 104:24
      3: PSA 104:10-12
      4: PSA 104:10-14
  - id: blessed-name
    title: Bless Hashem’s name
    levels:
      1: PSA 113:2
      2: PSA 113:2-3
      3: PSA 113:1-4
      4: PSA 113:1-7
  - id: tears-to-song
    title: From tears to song
    levels:
      1: PSA 126:5
      2: PSA 126:1-2a
      3: PSA 126:1-3
      4: PSA 126:1-6
  - id: counts-the-stars
    title: Hashem counts the stars
    levels:
      1: PSA 147:4
      2: PSA 147:2-4
      3: PSA 147:1-4
      4: PSA 147:1-5, 7-8
  - id: earth-praises
    title: The whole earth praises
    levels:
      1: PSA 148:7
      2: PSA 148:7-8
      3: PSA 148:7-10
      4: PSA 148:7-13
  - id: ant
    title: Learn from the ant
    levels:
      1: PRO 6:6
      3: PRO 6:6-8
  - id: lamp
    title: Teaching that lights the way
    levels:
      1: PRO 6:23a
      2: PRO 6:20-21
      3: PRO 6:20-22
      4: PRO 6:20-23
  - id: three-things
    title: Three things
    levels:
      1: AVOT 1:2b
      2: AVOT 1:2
  - id: teacher-and-friend
    title: A teacher and a friend
    levels:
      1: AVOT 1:6b
  - id: do-your-part
    title: Do your part
    levels:
      2: AVOT 2:16a
      3: AVOT 2:16
  - id: one-mitzvah
    title: Every mitzvah matters
    levels:
      1: AVOT 4:2b
      2: AVOT 4:2a
      3: AVOT 4:2
      4: AVOT 4:2-3
  - id: every-person
    title: Every person matters
    levels:
      2: AVOT 4:3
  - id: bold-as-a-leopard
    title: Bold like a leopard
    levels:
      2: AVOT 5:20a
  - id: oseh-shalom
    title: The meaning of Oseh Shalom
    levels:
      2: OSEH-SHALOM 1
  - id: adon-olam
    title: The meaning of Adon Olam
    levels:
      1: ADON-OLAM 1
      2: ADON-OLAM 1-2
  - id: ein-keloheinu
    title: The meaning of Ein Keloheinu
    levels:
      1: EIN-KELOHEINU 1
      2: EIN-KELOHEINU 1-2
      3: EIN-KELOHEINU 1-4
