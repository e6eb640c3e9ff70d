title: Half Sugar, Less Ice | 半糖少冰
color: teal
pictures: bubble-tea ice
script: |
  # city | A hot afternoon | boy-light sun girl-light
  It is a hot afternoon, and Leo is very thirsty. | 這是個炎熱的下午，Leo 非常口渴。
  He is from Canada, and this is his first week in Taiwan. | 他來自加拿大，這是他在台灣的第一個星期。
  # city | At the tea shop | girl-light convenience-store bubble-tea
  His classmate Amy takes him to a tea shop. | 同學 Amy 帶他去一家飲料店。
  # list | Green tea, Milk tea, Fruit tea | teacup-without-handle bubble-tea tropical-drink
  There are more than fifty drinks on the menu! | 菜單上有五十多種飲料！

  # talk | I would like a milk tea. | boy-light bubble-tea
  > "I would like a large milk tea, please," says Leo. | 「我想要一杯大杯奶茶，謝謝。」Leo 說。
  # talk | How much sugar and ice? | woman-light ice
  "How much sugar and ice do you want?" the clerk asks. | 「甜度和冰塊要多少？」店員問。
  # focus | So many choices! | thinking-face red-question-mark
  Leo is surprised and doesn't know what to say. | Leo 很驚訝，不知道該說什麼。

  # list | No sugar, Half sugar, Full sugar | new-moon first-quarter-moon full-moon
  "You can choose how sweet it is," says Amy. | 「你可以選擇要多甜。」Amy 說。
  "I always order half sugar and less ice." | 「我都點半糖少冰。」
  # talk | The same for me! | boy-light thumbs-up-light
  > "That sounds good. The same for me, please." | 「聽起來不錯，我也要一樣的。」

  # number | NT$5 off / Bring your own cup | cup-with-straw coin
  Amy takes out her own cup and saves five dollars. | Amy 拿出自己的杯子，省了五元。
  # focus | Just right! | face-savoring-food bubble-tea sparkles
  Leo tries his tea, and it is just right. | Leo 喝了一口茶，味道剛剛好。
  # steps | Tomorrow, His own cup, A new drink | tear-off-calendar cup-with-straw tropical-drink
  Tomorrow, he will come back with his own cup. | 明天，他會帶著自己的杯子再來。
  He only has forty-nine more drinks to try! | 他只剩四十九種飲料要試了！
words:
  - thirsty | adjective | 口渴的 | hot-face
  - menu | noun | 菜單 | clipboard
  - sugar | noun | 糖 | candy
  - choose | verb | 選擇 | backhand-index-pointing-up-light
  - classmate | noun | 同學 | student-light
explanations:
  - vocab | order | 點（餐、飲料） | 在餐廳或飲料店點東西就用 order。它也可以當名詞，指「點的東西」。 | Can I order now? | 我現在可以點餐嗎？
  - phrase | would like | 想要 | 比 want 更有禮貌，點餐時最常用。口語常把 I would like 說成 I'd like。 | I would like some water. | 我想要一些水。
  - phrase | take out | 拿出 | 把東西從包包或口袋裡拿出來。受詞是 it 的時候要放中間：take it out。 | Please take out your book. | 請拿出你的書。
  - grammar | How much / How many | 多少 | 糖、冰、水不能一個一個數，用 how much；杯子、人可以數，用 how many 加複數名詞。 | How many cups do you need? | 你需要幾個杯子？
quizzes:
  - question: Why does Amy save five dollars?
    options: [She is a student., She brings her own cup., She orders less ice.]
    answerIndex: 1
    feedback: Amy takes out her own cup，自備杯子可以省五元。
  - question: How ____ sugar do you want?
    options: [much, many, long]
    answerIndex: 0
    feedback: sugar 是不可數名詞，所以用 how much。
