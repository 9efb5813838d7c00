# A verse is Ang:line. Lines count from 1 on each Ang in the order of @shabados/database,
# headings included. A passage is always an unbroken run of whole lines, even across two Angs.
works:
  SGGS: { name: 'Sri Guru Granth Sahib Ji, Ang', kind: meaning, cite: chapter }
selections:
  - id: waheguru
    title: Waheguru
    core: true
    levels:
      1: SGGS 1402:18
  - id: mool-mantar
    title: The meaning of Mool Mantar
    core: true
    levels:
      2: SGGS 1:1
      3: SGGS 1:1-4
  - id: always-true
    title: The meaning of Japji Sahib's opening
    core: true
    levels:
      1: SGGS 1:3
      2: SGGS 1:3-4
  - id: air-water-earth
    title: The meaning of Japji Sahib's ending
    core: true
    levels:
      1: SGGS 8:33
      2: SGGS 8:33-34
      3: SGGS 8:33-36
      4: SGGS 8:33-38
  - id: sohila
    title: The meaning of Sohila's opening
    core: true
    levels:
      1: SGGS 12:27
      2: SGGS 12:27-28
      3: SGGS 12:25-28
      4: SGGS 12:25-30
  - id: light-in-everyone
    title: The light in everyone
    core: true
    levels:
      1: SGGS 13:8
      2: SGGS 13:8-9
      3: SGGS 13:8-11
      4: SGGS 13:8-13
  - id: gods-way
    title: Walking in God's way
    core: true
    levels:
      1: SGGS 1:10
      2: SGGS 1:9-10
      3: SGGS 1:7-10
      4: SGGS 1:5-10
  - id: our-prayer
    title: Our prayer to You
    core: true
    levels:
      1: SGGS 268:3
      2: SGGS 268:3-4
      3: SGGS 268:3-6
      4: SGGS 268:3-12
  - id: father-and-mother
    title: My father and my mother
    core: true
    levels:
      1: SGGS 103:28
      2: SGGS 103:28-30
      3: SGGS 103:28-33
      4: SGGS 103:28-36
  - id: one-light
    title: One Creator of us all
    core: true
    levels:
      1: SGGS 1350:2
      2: SGGS 1349:44-45
      3: SGGS 1349:44-45, 1350:1-2
      4: SGGS 1349:44-45, 1350:1-4
  - id: no-stranger
    title: A friend to everyone
    core: true
    levels:
      1: SGGS 1299:32
      3: SGGS 1299:30-33
      4: SGGS 1299:30-34
  - id: kind-master
    title: My Master is kind
    core: true
    levels:
      1: SGGS 724:14
      2: SGGS 724:14-15
      3: SGGS 724:14-17
      4: SGGS 724:14-19
  - id: stay-with-god
    title: Stay close to God
    core: true
    levels:
      1: SGGS 917:8
      2: SGGS 917:8-9
      3: SGGS 917:8-10
      4: SGGS 917:8-12
  - id: mothers-blessing
    title: A mother's blessing
    core: true
    levels:
      1: SGGS 496:10
      2: SGGS 496:8-9
      3: SGGS 496:8-11
      4: SGGS 496:8-13
  - id: safe-with-god
    title: Safe in God's shelter
    core: true
    levels:
      1: SGGS 819:33
      2: SGGS 819:33-34
      3: SGGS 819:33-36
      4: SGGS 819:33-38
  - id: every-moment
    title: Cared for every moment
    core: true
    levels:
      1: SGGS 674:1
      2: SGGS 673:37, 674:1
      3: SGGS 673:37, 674:1-3
      4: SGGS 673:37, 674:1-5
  - id: god-within
    title: God is within you
    core: true
    levels:
      1: SGGS 684:40
      2: SGGS 684:36-37
      3: SGGS 684:36-39
      4: SGGS 684:36-41
  - id: sweet-and-humble
    title: Being humble
    core: true
    levels:
      1: SGGS 470:33
      2: SGGS 470:34-35
      3: SGGS 470:30-33
      4: SGGS 470:30-35
  - id: share-goodness
    title: Share what is good
    core: true
    levels:
      1: SGGS 766:1
      2: SGGS 765:35-36
      3: SGGS 765:35-36, 766:1
      4: SGGS 765:35-36, 766:1-4
  - id: precious-hearts
    title: Every heart is precious
    core: true
    levels:
      1: SGGS 1384:39
      2: SGGS 1384:38-39
      3: SGGS 1384:38-41
      4: SGGS 1384:34-41
  - id: best-way
    title: The best way to live
    core: true
    levels:
      1: SGGS 266:41
      2: SGGS 266:40-41
      3: SGGS 266:40-45
      4: SGGS 266:40-49
  - id: god-everywhere
    title: God is everywhere
    core: true
    levels:
      1: SGGS 294:1
      2: SGGS 293:56-57
      3: SGGS 293:56-59, 294:1-2
      4: SGGS 293:56-59, 294:1-6
  - id: wonderful-friend
    title: Our wonderful friend
    core: true
    levels:
      1: SGGS 682:5
      2: SGGS 682:4-5
      3: SGGS 682:2-5
      4: SGGS 682:2-7
  - id: your-child
    title: I am Your child
    levels:
      1: SGGS 478:36
      2: SGGS 478:34-37
      3: SGGS 478:34-39
      4: SGGS 478:34-43
  - id: one-giver
    title: One Giver for all
    levels:
      1: SGGS 2:25
      2: SGGS 2:24-25
  - id: jewels-in-the-mind
    title: Jewels in your mind
    levels:
      1: SGGS 2:28
  - id: gods-command
    title: All within God's command
    levels:
      1: SGGS 1:15
      2: SGGS 1:15-16
      4: SGGS 1:11-16
  - id: before-dawn
    title: The hours before dawn
    levels:
      1: SGGS 2:12
      3: SGGS 2:8-12
      4: SGGS 2:8-14
  - id: sing-and-listen
    title: Sing and listen with love
    levels:
      1: SGGS 2:19
      2: SGGS 2:19-20
      3: SGGS 2:15-20
  - id: washed-clean
    title: Washing the mind clean
    levels:
      2: SGGS 4:40-41
      3: SGGS 4:36-41
      4: SGGS 4:36-45
  - id: earth-our-home
    title: The earth, our home
    levels:
      2: SGGS 7:28-30
      3: SGGS 7:28-32
      4: SGGS 7:28-38
  - id: sun-and-moon-lamps
    title: All creation worships
    levels:
      2: SGGS 13:2
      3: SGGS 13:2-3
      4: SGGS 13:2-5
  - id: this-life
    title: The gift of this life
    levels:
      1: SGGS 12:14
      2: SGGS 12:13-14
      3: SGGS 12:13-16
      4: SGGS 12:13-22
  - id: god-provides
    title: God provides for all
    levels:
      1: SGGS 10:21
      3: SGGS 10:21-23
      4: SGGS 10:16-21
  - id: true-creator
    title: You are the true Creator
    levels:
      1: SGGS 11:22
      2: SGGS 11:22-23
      3: SGGS 11:22-25
      4: SGGS 11:22-29
  - id: song-of-joy
    title: The song of joy
    levels:
      1: SGGS 917:3
      2: SGGS 917:3-4
      3: SGGS 917:3-5
      4: SGGS 917:3-7
  - id: everything-in-your-home
    title: Your home has everything
    levels:
      1: SGGS 917:13
      2: SGGS 917:13-14
      3: SGGS 917:13-17
  - id: truthful-living
    title: Living the truth
    levels:
      1: SGGS 62:24
  - id: knowing-truth
    title: Knowing the truth
    levels:
      1: SGGS 468:22
      2: SGGS 468:28-29
      3: SGGS 468:22-25
      4: SGGS 468:22-29
  - id: work-and-share
    title: Work and share
    levels:
      2: SGGS 1245:47-48
  - id: seva
    title: Serving in this world
    levels:
      1: SGGS 26:2
      2: SGGS 26:2-4
  - id: fear-no-one
    title: Frighten no one
    levels:
      2: SGGS 1427:13-14
  - id: good-for-bad
    title: Give good for bad
    levels:
      1: SGGS 1381:41
      2: SGGS 1381:41, 1382:1
  - id: forgiveness
    title: Where there is forgiveness
    levels:
      2: SGGS 1372:28-29
  - id: respect-for-women
    title: Respect for women
    levels:
      1: SGGS 473:21
      3: SGGS 473:21-23
  - id: word-is-guru
    title: The Word is our Guru
    levels:
      2: SGGS 982:18-19
  - id: hundred-moons
    title: A hundred moons
    levels:
      2: SGGS 463:2-3
  - id: a-sikhs-day
    title: A Sikh's day
    levels:
      2: SGGS 305:29
      3: SGGS 305:29-31
      4: SGGS 305:29-33
  - id: care-for-all
    title: A prayer for every creature
    levels:
      1: SGGS 1251:18
      2: SGGS 1251:18-19
      3: SGGS 1251:18-22
  - id: save-the-world
    title: A prayer for the world
    levels:
      2: SGGS 853:18-19
      3: SGGS 853:18-21
  - id: many-ways
    title: One God, many ways
    levels:
      2: SGGS 885:20-21
      3: SGGS 885:20-25
      4: SGGS 885:22-31
  - id: city-without-sorrow
    title: The city without sorrow
    levels:
      2: SGGS 345:24-25
      3: SGGS 345:24-29
      4: SGGS 345:24-33
  - id: joined-in-love
    title: Joined to You in love
    levels:
      1: SGGS 658:35
      2: SGGS 658:31-32
      3: SGGS 658:31-34
      4: SGGS 658:31-36, 659:1-2
  - id: every-good-gift
    title: Remember the Giver
    levels:
      2: SGGS 269:43-44
      3: SGGS 269:43-48
      4: SGGS 269:43-52
  - id: all-of-me
    title: Living for God
    levels:
      1: SGGS 281:18
      2: SGGS 281:17-18
      3: SGGS 281:17-22
      4: SGGS 281:17-26
  - id: help-for-all
    title: Help for those in need
    levels:
      1: SGGS 266:31
      2: SGGS 266:30-31
      3: SGGS 266:30-35
      4: SGGS 266:30-39
  - id: how-can-i-sing
    title: Too good for words
    levels:
      2: SGGS 735:3-4
      3: SGGS 735:3-6
      4: SGGS 735:3-8
  - id: no-outsiders
    title: Nobody is left out
    levels:
      1: SGGS 97:15
      2: SGGS 97:14-16
  - id: wish-no-harm
    title: Wish no harm
    levels:
      1: SGGS 386:37
      2: SGGS 386:37-38
