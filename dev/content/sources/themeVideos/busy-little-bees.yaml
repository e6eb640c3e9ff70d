title: Busy Little Bees | 忙碌的小蜜蜂
category: nature
level: beginner
date: 2025-04-22
color: teal
pictures: honeybee sunflower
script: |
  # hills | From flower to flower | tulip honeybee sunflower
  A bee visits hundreds of flowers every day. | 一隻蜜蜂每天會造訪好幾百朵花。
  # steps | Find flowers, Fly home, Make honey | blossom honeybee honey-pot
  She drinks their sweet juice and takes it home to make honey. | 牠吸取花蜜，帶回家釀成蜂蜜。
  # focus | A special dance | honeybee musical-notes compass
  Then she dances to show her sisters where the flowers are. | 然後牠會跳舞，告訴姊妹們花在哪裡。
  # steps | Flower, Pollen, Fruit | cherry-blossom sparkles red-apple
  Bees also carry pollen, and this helps plants make fruit. | 蜜蜂也會傳播花粉，幫助植物結果。
  # list | Apples, Strawberries, Watermelons | red-apple strawberry watermelon
  Without them, we would have fewer apples and watermelons. | 沒有牠們，我們的蘋果和西瓜就會變少。
  # hills | Stay calm | girl-light honeybee hibiscus
  If a bee comes near you, stay calm and walk away slowly. | 如果蜜蜂靠近你，保持冷靜，慢慢走開。
  She is just on her way to work! | 牠只是正要去上班而已！
explanations:
  - vocab | without | 沒有 | with 是「有」，without 是「沒有」，後面接名詞或代名詞。 | I drink tea without sugar. | 我喝茶不加糖。
  - phrase | hundreds of | 數以百計的 | 不確定的數量要加 s 和 of；有確切數字時都不加，如 two hundred bees。 | Hundreds of people came. | 來了好幾百人。
  - grammar | help + O + V | 幫助……做…… | help 的受詞後面可以直接接原形動詞，to 可以省略。 | I help my dad cook dinner. | 我幫爸爸煮晚餐。
glossary:
  - carry | verb | 攜帶；傳播
  - drink | verb | 喝；吸取
  - juice | noun | 汁液；花蜜
  - she | pronoun | 她；牠
  - show | verb | 告訴；指出
  - stay | verb | 保持
  - take | verb | 帶
  - work | noun | 工作；上班
