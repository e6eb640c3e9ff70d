title: A Highway for Butterflies | 國道讓蝶道
color: amber
pictures: purple-butterfly blossom
script: |
  # hills | Winter in the south | purple-butterfly deciduous-tree purple-butterfly
  Each autumn, huge numbers of purple crow butterflies head south to escape the cold. | 每年秋天，大量的紫斑蝶會往南飛，躲避寒冷。
  They spend the winter in warm valleys, where they hang from the trees like leaves. | 牠們在溫暖的山谷過冬，像葉子一樣掛在樹上。
  # focus | Wings that change color | purple-butterfly sun sparkles
  Their wings look brown at first, but they shine bright purple in the sun. | 牠們的翅膀乍看是褐色的，在陽光下卻閃著亮紫色。

  # steps | Spring comes, Fly north, Lay eggs | cherry-blossom compass leaf-fluttering-in-wind
  When spring arrives, the insects migrate north to lay their eggs. | 春天一到，這些昆蟲便往北遷徙產卵。
  # city | Danger on the way | delivery-truck purple-butterfly automobile
  Unfortunately, their route crosses a busy highway in Yunlin County. | 不幸的是，牠們的路線會穿越雲林縣一條繁忙的高速公路。
  In the past, thousands of them were killed by passing cars and trucks. | 過去，有成千上萬隻被來往的汽車和卡車撞死。

  # number | 2007 / A plan to help | light-bulb purple-butterfly
  In 2007, researchers and engineers came up with an unusual solution. | 2007 年，研究人員和工程師想出了一個特別的解決辦法。
  # list | Tall nets, One lane closed | goal-net construction
  They put up tall nets that force the butterflies to fly above the traffic. | 他們架起高高的防護網，迫使蝴蝶從車流上方飛過。
  On the busiest days, one lane is even closed to give them more space. | 在蝶量最多的日子，甚至會封閉一個車道，給牠們更多空間。
  # focus | Far fewer deaths | chart-decreasing purple-butterfly check-mark-button
  Thanks to these efforts, the number of deaths has dropped sharply. | 多虧這些努力，死亡的數量已大幅下降。

  # hills | Sharing the road | automobile purple-butterfly sunflower
  Drivers may lose a few minutes, but most of them don't seem to mind. | 駕駛也許會多花幾分鐘，但多數人似乎並不介意。
  They understand that they are not the only ones on a long trip. | 他們明白，正在長途旅行的不只是自己。
words:
  - valley | noun | 山谷 | national-park
  - insect | noun | 昆蟲 | lady-beetle
  - route | noun | 路線 | world-map
  - solution | noun | 解決辦法 | light-bulb
  - escape | verb | 躲避；逃離 | person-running-light
  - highway | noun | 高速公路；公路 | motorway
  - researcher | noun | 研究人員 | scientist-light
  - effort | noun | 努力 | flexed-biceps-light
explanations:
  - vocab | migrate | 遷徙 | 指動物隨季節移動，名詞是 migration。人移民到另一個國家，則用 immigrate（移入）或 emigrate（移出）。 | Many birds migrate south in winter. | 許多鳥類冬天會往南遷徙。
  - phrase | come up with | 想出 | 後面接點子、計畫或答案。三個字要連在一起，不能拆開。 | She came up with a great idea. | 她想出了一個很棒的點子。
  - phrase | thanks to | 多虧 | 說明好結果的原因，後面接名詞，不接完整的句子。 | Thanks to your help, we finished early. | 多虧你的幫忙，我們提早完成了。
  - grammar | the number of + N | ……的數量 | 主詞是 the number，所以動詞用單數。a number of 則是「一些」，動詞用複數。 | The number of visitors is growing. | 遊客的數量正在增加。
quizzes:
  - question: What are the tall nets for?
    options: [Catching butterflies, Making butterflies fly higher, Blocking the sun]
    answerIndex: 1
    feedback: 防護網 force the butterflies to fly above the traffic，讓蝴蝶飛高、避開車流。
  - question: The number of deaths ____ dropped.
    options: [has, have, are]
    answerIndex: 0
    feedback: 主詞是單數的 the number，不是 deaths，所以用 has。
