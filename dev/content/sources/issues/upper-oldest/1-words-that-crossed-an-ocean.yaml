title: Words That Crossed an Ocean | 橫渡大洋的語言
color: purple
pictures: canoe speech-balloon
script: |
  # number | lima / "Five" across the ocean | hand-with-fingers-splayed-medium world-map
  Ask someone to count to five in Amis, Indonesian, or Hawaiian, and you will hear a strikingly similar word. | 請人用阿美語、印尼語或夏威夷語數到五，你會聽到一個驚人相似的字。
  This is no coincidence, for all three belong to a single family of about twelve hundred languages. | 這並非巧合，因為三者同屬一個約有一千兩百種語言的語系。
  # focus | It began in Taiwan | globe-showing-asia-australia round-pushpin
  Most linguists believe that it originated in Taiwan, where its diversity is greatest. | 多數語言學家認為它起源於台灣，因為這裡的多樣性最高。
  # sea | Following the stars | glowing-star canoe desert-island
  Some four thousand years ago, voyagers sailed south, and their descendants eventually settled islands across the Pacific. | 大約四千年前，航海者揚帆南下，他們的後代最終定居在太平洋各地的島嶼。

  # focus | Fading at home | wilted-flower speech-balloon
  Ironically, several of these languages are now on the verge of disappearing from their homeland. | 諷刺的是，其中好幾種語言如今在發源地正瀕臨消失。
  # room | Silenced at school | school zipper-mouth-face books
  For decades, indigenous children were punished for speaking their mother tongues at school. | 有好幾十年，原住民孩子在學校說母語會受到處罰。
  # list | Songs, Plant knowledge, History | musical-notes herb scroll
  When a language vanishes, so does a unique record of songs, landscapes, and ancestors. | 一種語言消失時，一份關於歌謠、土地與祖先的獨特紀錄也隨之消失。

  # number | 2017 / National languages | classical-building scroll
  It was not until 2017 that the law recognized them as national languages. | 直到 2017 年，法律才承認它們是國家語言。
  # room | Learning from elders | old-woman-medium studio-microphone girl-medium
  Today, apprentices spend their days with fluent elders, while musicians bring the old words to new audiences. | 如今，學徒整天跟著族語流利的長者學習，音樂人則把古老的詞語帶給新的聽眾。
  # hills | Spoken at the dinner table | house-with-garden speech-balloon seedling
  Dictionaries can preserve a language, but only everyday conversation can revive it. | 字典可以保存一種語言，但只有日常對話才能讓它復甦。
  Its future lies in the hands of children who joke, argue, and dream in it. | 它的未來，掌握在那些用它說笑、爭吵和做夢的孩子手中。
words:
  - diversity | noun | 多樣性 | rainbow
  - ancestor | noun | 祖先 | old-man-medium
  - preserve | verb | 保存 | jar
  - revive | verb | 使復甦 | seedling
  - coincidence | noun | 巧合 | game-die
  - originate | verb | 起源 | round-pushpin
  - vanish | verb | 消失 | dotted-line-face
  - fluent | adjective | 流利的 | speaking-head
explanations:
  - vocab | indigenous | 原住民的；原生的 | 形容最早就生活在某地的人或動植物。「原住民族」是 indigenous peoples，複數表示多個族群。 | This plant is indigenous to Taiwan. | 這種植物是台灣原生的。
  - phrase | on the verge of | 瀕臨；即將 | verge 是「邊緣」，後面接名詞或 V-ing，表示事情眼看就要發生。 | She was on the verge of tears. | 她眼看就要哭出來了。
  - phrase | belong to | 屬於 | 表示狀態，不用被動，也不用進行式。 | These islands belong to the same chain. | 這些島嶼屬於同一個島鏈。
  - grammar | It was not until ... that ... | 直到……才…… | 強調事情發生得很晚。否定已經放在 not until，所以 that 子句用肯定句。 | It was not until college that I learned to swim. | 我直到上大學才學會游泳。
quizzes:
  - question: According to the writer, what can truly revive a language?
    options: [A larger dictionary, Daily conversation, A new law]
    answerIndex: 1
    feedback: 字典只能 preserve，only everyday conversation can revive it。
  - question: It was not until 2017 ____ the law changed.
    options: [when, which, that]
    answerIndex: 2
    feedback: 這是 It was ... that 的強調句型，固定用 that。
