title: Cooling the City | 幫城市降溫
color: red
pictures: thermometer deciduous-tree
script: |
  # night | A sleepless summer night | taipei-101 thermometer hot-face
  Long after sunset on a July evening, downtown Taipei can still feel like the inside of an oven. | 七月的夜晚，太陽下山許久之後，台北市中心仍可能熱得像烤箱。
  # list | Countryside, City | deciduous-tree cityscape
  Urban areas are often several degrees warmer than the countryside, a phenomenon called the heat island effect. | 都市地區往往比鄉間高出好幾度，這種現象稱為熱島效應。

  # steps | Sun beats down, Concrete stores it, Nights stay hot | sun brick night-with-stars
  Concrete and asphalt soak up sunlight all day and gradually release the heat at night. | 混凝土和柏油整天吸收陽光，到了夜裡再慢慢把熱釋放出來。
  # hills | A city in a bowl | mountain cityscape mountain
  Located in a basin, the capital also receives little of the breeze that cools the coast. | 首都位處盆地，也吹不太到為海岸降溫的微風。
  # focus | A vicious circle | counterclockwise-arrows-button snowflake fire
  Air conditioners offer relief indoors, but they contribute to the problem by pumping hot air into the streets. | 冷氣讓室內得以喘息，卻把熱風排到街上，使問題更加惡化。

  # list | Outdoor workers, Older people, Young children | construction-worker-light old-woman-light baby-light
  The burden is not shared equally, as outdoor workers and those who cannot afford cooling suffer most. | 這份負擔並不平均，戶外工作者和負擔不起冷氣的人受害最深。

  # city | Shade comes first | deciduous-tree person-walking-light deciduous-tree
  Fortunately, some remedies are remarkably simple, and a row of mature trees is among the most effective. | 幸好有些解方出奇地簡單，一排大樹就是最有效的方法之一。
  # list | Pale roofs, Roof gardens, Wind paths | house potted-plant wind-face
  Pale roofs reflect sunlight, while gaps between towers allow fresh air to circulate. | 淺色屋頂能反射陽光，大樓之間的空隙則讓新鮮空氣得以流通。
  # city | An old idea that works | convenience-store umbrella-on-ground person-walking-light
  Planners are even rediscovering the covered walkways that have sheltered Taiwanese pedestrians for over a century. | 規劃者甚至重新發現了騎樓的價值，它們已為台灣的行人遮陽擋雨一百多年。
  As the climate warms, shade is becoming a necessity rather than a luxury. | 隨著氣候暖化，遮蔭正逐漸成為必需品，而不是奢侈品。
words:
  - urban | adjective | 都市的 | cityscape
  - breeze | noun | 微風 | leaf-fluttering-in-wind
  - reflect | verb | 反射 | mirror
  - pedestrian | noun | 行人 | person-walking-light
  - phenomenon | noun | 現象 | magnifying-glass-tilted-left
  - remedy | noun | 解方；補救辦法 | pill
  - circulate | verb | 流通；循環 | counterclockwise-arrows-button
  - luxury | noun | 奢侈品 | crown
explanations:
  - vocab | afford | 負擔得起 | 幾乎都和 can 或 cannot 連用，後面接名詞或 to V。除了錢，也能指時間或風險。 | We cannot afford to wait any longer. | 我們不能再等下去了。
  - phrase | contribute to | 促成；加劇 | 表示是原因之一，結果可好可壞。to 是介系詞，後面接名詞或 V-ing。 | Traffic contributes to air pollution. | 交通是造成空氣污染的原因之一。
  - phrase | rather than | 而不是 | 肯定前者、否定後者，前後的詞性要對稱。 | I walk rather than drive. | 我走路而不開車。
  - grammar | p.p. ..., S + V | 分詞構句 | Located in a basin 是 Because it is located in a basin 的簡化。前後主詞必須相同；被動用過去分詞，主動用 V-ing。 | Surrounded by trees, the house stays cool. | 這棟房子四周都是樹，所以很涼爽。
quizzes:
  - question: How do air conditioners make cities hotter?
    options: [They block the breeze., They reflect sunlight., They push heat outdoors.]
    answerIndex: 2
    feedback: 冷氣 pumping hot air into the streets，室內涼了，室外卻更熱。
  - question: ____ in a basin, Taipei traps heat easily.
    options: [Located, Locating, Locate]
    answerIndex: 0
    feedback: 「位於」是 be located，簡化成分詞構句後留下過去分詞。
