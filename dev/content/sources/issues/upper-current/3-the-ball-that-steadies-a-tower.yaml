title: The Ball That Steadies a Tower | 穩住高樓的大金球
color: indigo
pictures: taipei-101 yellow-circle
script: |
  # number | 508 m / Taipei 101 | taipei-101 cloud
  When it was completed in 2004, Taipei 101 was the tallest skyscraper on the planet. | 台北 101 在 2004 年完工時，是全球最高的摩天大樓。
  # list | Typhoons, Earthquakes | cyclone shaking-face
  Building it in a region prone to both typhoons and earthquakes struck some people as reckless. | 在颱風和地震頻繁的地區蓋這棟樓，有些人覺得太過魯莽。

  # hills | Bend like bamboo | wind-face tanabata-tree leaf-fluttering-in-wind
  Engineers knew that a structure this tall had to be flexible, like the bamboo it resembles. | 工程師知道，這麼高的結構必須有彈性，就像它外形所仿效的竹子。
  # room | A dizzy day at the office | desktop-computer face-with-spiral-eyes hot-beverage
  Yet the more a building sways, the more uncomfortable its occupants become. | 然而建築物晃得越厲害，裡面的人就越不舒服。

  # number | 660 tons / of solid steel | yellow-circle chains
  Their answer was a gigantic steel sphere, suspended from thick cables near the top of the tower. | 他們的解答是一顆巨大的鋼球，用粗鋼纜懸吊在靠近塔頂的地方。
  Known as a damper, it weighs roughly as much as a hundred and thirty elephants. | 這顆球稱為阻尼器，重量大約相當於一百三十頭大象。
  # steps | Wind pushes, The ball lags, The tower calms | wind-face yellow-circle taipei-101
  Whenever a gust pushes the tower one way, the ball lags behind and pulls in the opposite direction. | 每當強風把大樓推向一邊，鋼球就會慢半拍，往反方向拉。
  The cylinders beneath it absorb the energy, reducing the motion by up to forty percent. | 球下方的油壓缸會吸收能量，使晃動最多減少百分之四十。

  # number | 1 meter / A record swing in 2015 | cyclone straight-ruler
  The system was put to the test in 2015, when a fierce typhoon swung the ball a full meter. | 2015 年這套系統受到考驗，一個強勁的颱風讓鋼球擺動了整整一公尺。
  # room | On display | camera yellow-circle star-struck
  Most towers conceal such equipment, but this one painted it gold and put it on display. | 多數大樓會把這類設備藏起來，這棟樓卻把它漆成金色公開展示。
  It reminds visitors that stability sometimes depends on the freedom to move. | 它提醒著遊客：穩定有時候來自能夠移動的自由。
words:
  - skyscraper | noun | 摩天大樓 | taipei-101
  - flexible | adjective | 有彈性的 | person-cartwheeling-light
  - absorb | verb | 吸收 | sponge
  - stability | noun | 穩定 | balance-scale
  - conceal | verb | 隱藏 | see-no-evil-monkey
explanations:
  - vocab | resemble | 像；類似 | 及物動詞，後面直接接受詞，不加 like 或 with，也不用進行式。 | She closely resembles her mother. | 她長得很像她母親。
  - phrase | prone to | 容易遭受……的 | 後面接不好的事，如災害、疾病或錯誤。 | This area is prone to flooding. | 這一區很容易淹水。
  - phrase | put to the test | 使受到考驗 | 指在真實情況下檢驗能力或想法，常用被動。 | Her patience was put to the test. | 她的耐心受到了考驗。
  - grammar | The + 比較級, the + 比較級 | 越……就越…… | 前半是條件，後半是結果。形容詞要跟著 more 一起移到前面：the more uncomfortable they become。 | The higher you climb, the colder it gets. | 爬得越高就越冷。
quizzes:
  - question: What is the main purpose of the steel ball?
    options: [To attract tourists, To produce electricity, To reduce the tower's motion]
    answerIndex: 2
    feedback: 鋼球往反方向拉，reducing the motion；成為景點只是附帶的效果。
  - question: The stronger the wind is, ____ the ball swings.
    options: [the farther, the farthest, farther]
    answerIndex: 0
    feedback: 這個句型前後都要用 the 加比較級。
