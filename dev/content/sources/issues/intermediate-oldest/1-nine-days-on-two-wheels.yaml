title: Nine Days on Two Wheels | 單車環島九天
color: amber
pictures: bicycle compass
script: |
  # number | 900+ km / Around the island | bicycle world-map
  Cycling around Taiwan means riding more than nine hundred kilometers. | 騎單車環島，代表要騎九百多公里。
  # talk | Let's do it! | woman-light graduation-cap
  After graduating from college, my best friend and I decided to accept the challenge. | 大學畢業後，我和最好的朋友決定接受這項挑戰。
  # list | Helmet, Raincoat, Repair kit | rescue-workers-helmet coat toolbox
  We set off from Taipei with helmets, raincoats, and very little experience. | 我們帶著安全帽、雨衣和少得可憐的經驗，從台北出發。

  # city | Down the west coast | person-biking-light convenience-store person-biking-light
  The west coast was mostly flat, but my muscles ached every night. | 西海岸大多很平坦，但我的肌肉每晚都在痠痛。
  # hills | The hardest day | evergreen-tree person-mountain-biking-light hot-face
  On the fifth day, we had to climb a steep mountain road to reach Taitung. | 第五天，我們得爬上一段陡峭的山路才能到台東。
  I was so exhausted that I almost gave up. | 我累到差點放棄。
  # talk | You're almost there! | farmer-light banana
  Just then, a farmer stopped his truck, handed us some bananas, and encouraged us to continue. | 就在這時，一位農夫停下貨車，遞給我們幾根香蕉，鼓勵我們繼續騎。

  # sea | The Pacific at last | desert-island water-wave sun
  An hour later, we were flying downhill toward the deep blue Pacific. | 一小時後，我們朝著湛藍的太平洋飛馳下山。
  # steps | Ride, Take the train, Ride again | bicycle train bicycle
  For safety, we took a train past the narrow tunnels north of Hualien. | 為了安全，花蓮以北隧道狹窄的路段，我們改搭火車。

  # city | Back where we started | person-biking-light chequered-flag party-popper
  We reached our destination on the ninth evening, dirty but proud. | 第九天傍晚我們抵達終點，全身髒兮兮，卻很自豪。
  # focus | What I remember most | red-heart banana sparkles
  I had expected to remember the views, but I remember the kindness of strangers most. | 我原以為會記得風景，但最難忘的卻是陌生人的善意。
words:
  - challenge | noun | 挑戰 | trophy
  - muscle | noun | 肌肉 | flexed-biceps-light
  - steep | adjective | 陡峭的 | mountain
  - destination | noun | 目的地 | round-pushpin
  - graduate | verb | 畢業 | graduation-cap
  - helmet | noun | 安全帽 | rescue-workers-helmet
  - encourage | verb | 鼓勵 | clapping-hands-light
  - tunnel | noun | 隧道 | metro
explanations:
  - vocab | exhausted | 筋疲力盡的 | 比 tired 更強烈。人覺得累用 exhausted，事情令人累用 exhausting。 | I was exhausted after the game. | 比賽後我累壞了。
  - phrase | set off | 出發 | 常用於較長的旅程。from 接起點，for 接目的地；set 的三態同形。 | We set off for the beach at six. | 我們六點出發去海邊。
  - phrase | give up | 放棄 | 可以單獨使用，也可以接名詞或 V-ing，表示「戒掉、不再做」。 | Never give up your dream. | 永遠別放棄你的夢想。
  - grammar | so + adj. + that ... | 太……以至於…… | so 後面放形容詞或副詞說明程度，that 後面用完整的句子說明結果。 | It was so hot that we stayed home. | 天氣太熱了，所以我們待在家。
quizzes:
  - question: What does the writer remember most?
    options: [The ocean views, The long tunnels, The kindness of strangers]
    answerIndex: 2
    feedback: 最後一句用 but 轉折：原以為會記得風景，最難忘的卻是陌生人的善意。
  - question: I was ____ exhausted that I almost gave up.
    options: [too, so, very]
    answerIndex: 1
    feedback: 和 that 子句搭配、表示結果的是 so；too 要和 to V 搭配。
