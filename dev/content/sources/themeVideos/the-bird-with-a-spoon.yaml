title: The Bird with a Spoon | 黑面琵鷺來過冬
category: nature
level: intermediate
date: 2023-12-06
color: amber
pictures: spoonbill fish
script: |
  # sea | Winter guests | sun spoonbill spoonbill
  Every autumn, some rare guests arrive on the coast of Tainan. | 每年秋天，台南的海岸都會迎來一群稀客。
  # list | A black face, A flat bill | spoonbill spoon
  The black-faced spoonbill is a tall white bird whose bill looks like a spoon. | 黑面琵鷺是一種高大的白鳥，嘴巴看起來像湯匙。
  # sea | Fishing by touch | fish spoonbill shrimp
  It sweeps this tool from side to side in shallow water to catch fish. | 牠在淺水中左右掃動這個工具來捕魚。
  # number | < 300 / birds left around 1990 | chart-decreasing warning
  Around 1990, fewer than three hundred were counted in the whole world. | 1990 年前後，全世界只記錄到不到三百隻。
  # list | Safe wetlands, Fish ponds, Yearly counts | seedling fish clipboard
  People across East Asia worked together to protect the wetlands that the birds depend on. | 東亞各地的人們攜手合作，保護這些鳥賴以生存的濕地。
  # number | 6,000+ / counted in 2023 | spoonbill chart-increasing
  Now there are more than six thousand, and over half spend the winter in Taiwan. | 現在已超過六千隻，其中一半以上在台灣過冬。
  # sea | Room to recover | spoonbill spoonbill sun
  Their story proves that nature can recover if we give it a chance. | 牠們的故事證明，只要給大自然機會，它就能復原。
explanations:
  - vocab | rare | 稀有的 | 形容數量少或不常發生。副詞 rarely 是「很少」。 | Snow is rare in Taipei. | 台北很少下雪。
  - phrase | depend on | 依賴 | 也可以表示「取決於」。單獨說 It depends，意思是「看情況」。 | Many animals depend on this river. | 許多動物依賴這條河生存。
  - grammar | N + whose + N | ……的…… | whose 是關係代名詞的所有格，後面緊接名詞，人、動物和事物都能用。 | I have a friend whose father is a farmer. | 我有個朋友，他爸爸是農夫。
glossary:
  - across | preposition | 遍及
  - around | preposition | 大約
  - arrive | verb | 抵達
  - over | preposition | 超過
  - spend | verb | 度過
  - work | verb | 努力（work together：合作）
