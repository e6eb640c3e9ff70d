title: A Wish in the Sky | 天燈裡的願望
color: red
pictures: red-paper-lantern sparkles
script: |
  # hills | A small town in the hills | houses mountain-railway deciduous-tree
  Pingxi is a quiet mountain town about an hour from Taipei. | 平溪是一座寧靜的山城，距離台北大約一小時。
  # night | The Lantern Festival | red-paper-lantern red-paper-lantern red-paper-lantern
  During the Lantern Festival, however, its narrow streets are packed with visitors. | 不過每到元宵節，狹窄的街道就擠滿了遊客。
  They come to watch hundreds of glowing lanterns rise into the night sky. | 他們來看數百盞發光的天燈升上夜空。

  # hills | Hiding from robbers | evergreen-tree person-running-light hut
  According to a local story, villagers used to hide in the hills when robbers came. | 根據當地傳說，從前盜匪來襲時，村民會躲進山裡。
  # talk | It's safe. Come home! | old-man-light red-paper-lantern
  Once the danger had passed, a lantern was released as a signal to come home. | 等危險過去，就有人放天燈當作回家的信號。

  # list | Health, Love, Good grades | flexed-biceps-light red-heart hundred-points
  Today, people write their wishes on the paper, asking for health, love, or better grades. | 如今，人們把願望寫在紙上，祈求健康、愛情或更好的成績。
  # steps | Light it, Wait, Let go | fire hourglass-not-done red-paper-lantern
  A small flame heats the air inside, and the lantern slowly floats away. | 小小的火焰把裡面的空氣加熱，天燈便緩緩飄走。

  # focus | What goes up must come down | deciduous-tree fallen-leaf droplet
  Unfortunately, everything that goes up must come down. | 可惜，升上去的東西終究會掉下來。
  Used lanterns often end up in forests and rivers, where they can harm wildlife. | 用過的天燈最後常落在森林和溪流裡，可能傷害野生動物。
  # steps | Collect, Recycle, Get a reward | basket recycling-symbol coin
  To deal with the problem, residents collect the waste and exchange it for small rewards. | 為了處理這個問題，居民會撿拾這些垃圾，拿去換取小額獎勵。
  # focus | A greener lantern | seedling fire sparkles
  Some designers have even created lanterns that burn up completely in the air. | 有些設計師甚至做出能在空中完全燒盡的天燈。
  # night | One more wish | red-paper-lantern full-moon evergreen-tree
  Their own wish is simple: to protect both the tradition and the mountains. | 他們自己的願望很簡單：同時守護傳統與山林。
words:
  - lantern | noun | 燈籠；天燈 | red-paper-lantern
  - signal | noun | 信號 | vertical-traffic-light
  - flame | noun | 火焰 | fire
  - wildlife | noun | 野生動物 | deer
  - reward | noun | 獎勵 | coin
explanations:
  - vocab | release | 釋放；施放 | release 是「放手讓它離開」，放天燈、野放動物都能用。用在電影或歌曲時，則是「發行」。 | They released the bird in the forest. | 他們在森林裡把那隻鳥放走了。
  - phrase | end up | 最後落得；結果 | 表示事先沒料到的結果。後面接地點或 V-ing，不接 to V。 | We missed the bus and ended up walking home. | 我們錯過公車，最後只好走路回家。
  - phrase | deal with | 處理；應付 | 後面接問題、工作或人，with 不能省略。過去式是 dealt，母音和 bed 相同。 | I will deal with the problem tomorrow. | 我明天會處理這個問題。
  - grammar | used to + V | 以前常常…… | 描述過去有、現在已經沒有的習慣或狀態，後面接原形動詞。別和 be used to + V-ing（習慣於……）搞混。 | My family used to live in the mountains. | 我們家以前住在山上。
quizzes:
  - question: According to the story, what did the first lanterns mean?
    options: [Robbers were coming., It was safe to come home., A festival had begun.]
    answerIndex: 1
    feedback: 第二段說 Once the danger had passed，危險過去後才放天燈，通知村民可以回家。
  - question: Used lanterns often ____ in forests and rivers.
    options: [go up, deal with, end up]
    answerIndex: 2
    feedback: end up in + 地點，表示「最後落到某個地方」。
