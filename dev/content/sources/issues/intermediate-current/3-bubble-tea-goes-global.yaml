title: Bubble Tea Goes Global | 珍奶走向世界
color: teal
pictures: bubble-tea globe-showing-asia-australia
script: |
  # number | 1980s / A new drink is born | bubble-tea sparkles
  Bubble tea began in a small Taiwanese tea shop in the 1980s. | 珍珠奶茶起源於 1980 年代台灣的一家小茶館。
  # list | Taichung?, Tainan? | teapot teacup-without-handle
  Two companies, one in Taichung and one in Tainan, both claim to have invented it. | 台中和台南各有一家業者，都聲稱是自己發明的。
  # focus | A drink for everyone | balance-scale bubble-tea
  They argued in court for years, but the judges decided that anyone could make it. | 雙方打了多年官司，但法官認定任何人都可以製作。

  # steps | Tea, Milk, Pearls | teapot glass-of-milk bubble-tea
  The basic ingredients are simple: tea, milk, sugar, and chewy tapioca pearls. | 基本材料很簡單：茶、牛奶、糖，還有 Q 彈的粉圓。
  # talk | A drink you can chew? | astonished-face bubble-tea
  At first, many foreign customers were surprised to find something solid in their straws. | 起初，許多外國顧客發現吸管裡竟然有東西，都嚇了一跳。
  # focus | Catching on overseas | globe-showing-europe-africa airplane bubble-tea
  Yet the drink quickly caught on overseas, partly because it looked great in photos. | 然而這種飲料很快就在海外流行起來，部分原因是它很上相。
  # city | From Tokyo to New York | tokyo-tower bubble-tea statue-of-liberty
  Today, people line up for it in Tokyo, Paris, and New York. | 如今，東京、巴黎和紐約都有人為它排隊。

  # list | Mango, Coconut, Cheese | mango coconut cheese-wedge
  Shops keep adding new flavors, such as mango, coconut, and even cheese. | 店家不斷加入新口味，例如芒果、椰子，甚至起司。
  # talk | Watch the sugar! | health-worker-light candy
  Doctors warn that a large cup can contain as many calories as a meal. | 醫師提醒，一大杯的熱量可能和一頓正餐一樣多。
  As a result, more customers are cutting down on sugar. | 因此，越來越多顧客開始減糖。

  # city | A taste of home | woman-light bubble-tea red-heart
  For Taiwanese people who live abroad, though, it is more than a popular drink. | 不過，對住在國外的台灣人來說，它不只是一種熱門飲料。
  When they feel homesick, one sip can take them straight back home. | 想家的時候，喝上一口就能立刻把他們帶回家鄉。
words:
  - invent | verb | 發明 | light-bulb
  - ingredient | noun | 材料；食材 | salt
  - overseas | adverb | 在海外 | airplane
  - flavor | noun | 口味 | mango
  - homesick | adjective | 想家的 | house-with-garden
explanations:
  - vocab | chewy | 有嚼勁的；Q 彈的 | 動詞 chew（咀嚼）加上 -y 變成形容詞。想跟外國朋友解釋台灣人說的「QQ 的」，用這個字最貼切。 | This bread is soft and chewy. | 這個麵包又軟又有嚼勁。
  - phrase | catch on | 流行起來 | 主詞是產品、想法或風潮，後面不接受詞。過去式是 caught on。 | The new game caught on with students. | 這款新遊戲在學生之間流行起來。
  - phrase | cut down on | 減少 | 減少吃、喝或使用某樣東西，on 後面接名詞或 V-ing。 | I am trying to cut down on coffee. | 我正試著少喝咖啡。
  - grammar | as many / much ... as | 和……一樣多 | 先看中間的名詞：可數的用 many（calories），不可數的用 much（sugar）。第二個 as 後面放比較的對象。 | This juice has as much sugar as a cake. | 這杯果汁的糖和一個蛋糕一樣多。
quizzes:
  - question: What did the judges decide?
    options: [The Tainan shop won., The drink was too sweet., Anyone could make the drink.]
    answerIndex: 2
    feedback: 第一段提到 the judges decided that anyone could make it，珍奶不屬於任何一家店。
  - question: A large cup has as ____ calories as a meal.
    options: [many, much, more]
    answerIndex: 0
    feedback: calories 是可數名詞的複數，所以用 as many ... as。
