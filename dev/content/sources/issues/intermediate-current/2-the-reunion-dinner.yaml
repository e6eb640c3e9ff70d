title: The Reunion Dinner | 圍爐夜
color: purple
pictures: dumpling red-envelope
script: |
  # room | Lunar New Year's Eve | old-woman-light pot-of-food girl-light
  Every Lunar New Year's Eve, my relatives gather at my grandmother's house in Tainan. | 每年除夕，親戚們都會聚在台南的阿嬤家。
  # number | 3 days / in the kitchen | cooking leafy-green
  She used to spend three days preparing the meal, and every dish had a meaning. | 她以前會花三天準備這頓飯，而且每道菜都有含意。
  # list | Wealth, Long life, Plenty | dumpling leafy-green fish
  Dumplings stand for wealth, while long green vegetables represent a long life. | 水餃象徵財富，長年菜則代表長壽。
  We never finish the fish, because we hope to have more than enough next year. | 我們從不把魚吃完，因為希望年年有餘。

  # focus | A change of plans | face-with-head-bandage adhesive-bandage
  Last winter, Grandma injured her wrist and couldn't lift a pot. | 去年冬天，阿嬤傷了手腕，連鍋子都拿不起來。
  # talk | Let's order online! | man-light mobile-phone
  My uncle suggested ordering frozen dishes online, but she looked disappointed. | 叔叔建議上網訂冷凍年菜，但她看起來很失望。
  # room | The new cooks | boy-light cooking girl-light
  So my cousins and I decided to take over the kitchen. | 於是我和堂弟妹決定接手廚房。

  # talk | How much salt? Enough! | old-woman-light salt
  Grandma had never written down a recipe, so she gave instructions from her chair. | 阿嬤從沒寫過食譜，所以她坐在椅子上指揮。
  # list | Too salty, Falling apart | steaming-bowl dumpling
  The soup was too salty, and half of the dumplings fell apart. | 湯太鹹了，水餃也破了一半。
  # focus | The best dinner in years | smiling-face-with-hearts chopsticks sparkles
  Still, she said it was the best dinner she had eaten in years. | 不過她還是說，這是她多年來吃過最棒的一頓晚餐。

  # night | Passing it down | house notebook fireworks
  That night, we stayed up late and recorded all her recipes in a notebook. | 那天晚上我們守歲，把她所有的食譜都記在筆記本裡。
  One day, we will pass them down to our own children. | 有一天，我們會把它們傳給自己的孩子。
words:
  - relative | noun | 親戚 | people-hugging
  - wealth | noun | 財富 | money-bag
  - frozen | adjective | 冷凍的 | ice
  - recipe | noun | 食譜 | notebook
  - disappointed | adjective | 失望的 | disappointed-face
explanations:
  - vocab | gather | 聚集 | 人聚在一起時不需要受詞；加上受詞則是「收集」，如 gather information。名詞 gathering 是「聚會」。 | Our friends gather here every Friday. | 我們的朋友每週五都聚在這裡。
  - phrase | stand for | 象徵；代表 | 和 represent 意思相近，也可以用來問縮寫代表哪些字。 | The color red stands for good luck. | 紅色象徵好運。
  - phrase | take over | 接手 | 把原本由別人負責的事接過來。受詞是代名詞時放中間：take it over。 | She will take over the family restaurant. | 她將接手家裡的餐廳。
  - grammar | suggest + V-ing | 建議做…… | suggest 後面接 V-ing 或 that 子句。中文的「建議我去」不能直譯成 suggest me to go，要說 suggest that I go。 | He suggested taking the train. | 他建議搭火車。
quizzes:
  - question: Why did the cousins cook the dinner?
    options: [Grandma had hurt her wrist., The frozen dishes were late., Grandma was traveling.]
    answerIndex: 0
    feedback: 阿嬤 injured her wrist，拿不起鍋子，孫子們才接手廚房。
  - question: My uncle suggested ____ the dishes online.
    options: [to order, ordering, order]
    answerIndex: 1
    feedback: suggest 後面的動詞要用 V-ing，不接 to V。
