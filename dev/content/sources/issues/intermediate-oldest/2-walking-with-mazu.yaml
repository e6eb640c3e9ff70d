title: Walking with Mazu | 跟著媽祖走
color: indigo
pictures: drum red-paper-lantern
script: |
  # sea | Goddess of the sea | sailboat water-wave red-paper-lantern
  For centuries, sailors and fishermen have prayed to Mazu, the goddess of the sea. | 幾百年來，船員和漁民都向海上女神媽祖祈求平安。
  # night | The journey begins | drum firecracker fireworks
  Every spring, her statue leaves a temple in Dajia and begins a long journey south. | 每年春天，她的神像從大甲的廟宇起駕，展開南下的長途旅程。
  # number | 9 days / Over 300 km on foot | running-shoe footprints
  The trip lasts nine days and covers more than three hundred kilometers. | 這趟路程歷時九天，全長超過三百公里。
  Huge crowds follow her on foot, whether it is sunny or pouring. | 不論晴天或大雨，都有大批人潮徒步跟隨。

  # list | Free meals, Cold drinks, A shower | steaming-bowl beverage-box shower
  Along the way, generous families offer free meals, drinks, and even showers. | 沿路上，慷慨的人家會提供免費的餐點、飲料，甚至讓人洗澡。
  # talk | Have you eaten yet? | old-woman-light rice-ball
  They get up before dawn to cook and expect nothing in return. | 他們天還沒亮就起床煮飯，而且不求任何回報。

  # list | To give thanks, To ask for help, To explore | folded-hands-light mending-heart camera
  People take part in the event for many different reasons. | 人們參加這場活動的理由各不相同。
  Some want to keep a promise, while others are simply curious about the culture. | 有些人是為了還願，有些人則只是對這種文化感到好奇。
  # focus | Follow her online | mobile-phone round-pushpin satellite
  These days, young followers use an app to check her location. | 如今，年輕的信眾會用 App 查看她的位置。

  # hills | Strangers become friends | person-walking-light person-walking-light sun
  By the last day, almost everyone has sore feet and new friends. | 到了最後一天，幾乎每個人都雙腳痠痛，也都交到了新朋友。
  Many say that the walk has strengthened their faith in other people, too. | 許多人說，這段路也加深了他們對人的信心。
words:
  - pray | verb | 祈禱；祈求 | folded-hands-light
  - generous | adjective | 慷慨的 | wrapped-gift
  - dawn | noun | 黎明 | sunrise
  - curious | adjective | 好奇的 | face-with-monocle
  - century | noun | 世紀；一百年 | hourglass-done
  - statue | noun | 雕像；神像 | moai
  - promise | noun | 承諾 | handshake
  - location | noun | 位置 | round-pushpin
explanations:
  - vocab | last | 持續；最後的 | 課文裡 last 出現兩次：lasts nine days 是動詞「持續」，the last day 是形容詞「最後的」。看位置就能分辨。 | The meeting lasted two hours. | 會議持續了兩個小時。
  - phrase | take part in | 參加 | 指實際投入活動或比賽。加入社團、成為會員則用 join。 | Fifty students took part in the race. | 五十名學生參加了賽跑。
  - phrase | in return | 作為回報 | 常放在句尾或句首。要說回報什麼，加上 for。 | He helped me, so I cooked dinner in return. | 他幫了我，所以我煮晚餐作為回報。
  - grammar | Some ..., while others ... | 有些……，有些則…… | 用來對比兩群人或事物。others 等於 other people，後面不再接名詞。 | Some like tea, while others prefer coffee. | 有些人喜歡茶，有些人則偏愛咖啡。
quizzes:
  - question: What do families along the way do?
    options: [They sell tickets., They offer free food., They carry bags.]
    answerIndex: 1
    feedback: 第二段說沿路的人家 offer free meals，而且不求回報。
  - question: Some walk to give thanks, while ____ are just curious.
    options: [others, other, another]
    answerIndex: 0
    feedback: 後面沒有名詞，動詞又是複數的 are，所以用代名詞 others。
