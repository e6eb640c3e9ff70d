title: A Typhoon Is Coming | 颱風要來了
color: amber
pictures: umbrella-with-rain-drops cyclone
script: |
  # sea | The wind picks up | cloud cyclone wind-face
  The sky is pink this evening, and the wind is getting stronger. | 今天傍晚天空是粉紅色的，風也越來越強。
  # room | The evening news | television cyclone
  The news says that a typhoon is going to arrive tomorrow. | 新聞說颱風明天就要來了。
  Schools and offices are going to close for the day. | 學校和公司都要放一天假。

  # list | Noodles, Water, Batteries | steaming-bowl droplet battery
  Dad goes to the supermarket for noodles, water, and batteries. | 爸爸去超市買麵、水和電池。
  # list | Plants in, Windows shut, Phones charged | potted-plant window electric-plug
  Mom brings in the plants from the balcony. | 媽媽把陽台上的盆栽搬進來。
  I close all the windows and charge our phones. | 我關上所有的窗戶，並幫手機充電。

  # night | The storm is here | cloud-with-rain house cloud-with-lightning-and-rain
  The next day, it rains hard, and we all stay inside. | 隔天下起大雨，我們都待在屋裡。
  In the evening, the lights suddenly go out. | 到了晚上，燈突然熄了。
  # talk | Who wants to play? | man-light flashlight
  > "Don't worry," says Dad. "Who wants to play cards?" | 「別擔心。」爸爸說：「誰想玩牌？」
  # night | Games in the dark | girl-light flashlight boy-light
  We play and laugh in the dark for hours. | 我們在黑暗中玩了好幾個小時，笑個不停。

  # city | After the storm | broom rainbow fallen-leaf
  By morning, the storm is gone, and leaves are everywhere. | 到了早上，風雨過去了，到處都是落葉。
  We go out and clean up the street with our neighbors. | 我們出門和鄰居一起打掃街道。
  Then I look up and see a beautiful rainbow. | 然後我抬起頭，看見一道美麗的彩虹。
words:
  - typhoon | noun | 颱風 | cyclone
  - battery | noun | 電池 | battery
  - storm | noun | 暴風雨 | cloud-with-lightning-and-rain
  - rainbow | noun | 彩虹 | rainbow
  - wind | noun | 風 | wind-face
  - supermarket | noun | 超市 | shopping-cart
  - charge | verb | 充電 | electric-plug
  - laugh | verb | 笑 | face-with-tears-of-joy
explanations:
  - vocab | hard | 猛烈地 | rain hard 是「雨下得很大」。中文說「大」雨，英文卻不用 big。 | It is raining hard outside. | 外面雨下得很大。
  - phrase | go out | （燈）熄滅；出門 | 課文裡有兩個意思：燈或火 go out 是「熄滅」，人 go out 是「出門」。 | The fire went out. | 火熄了。
  - phrase | clean up | 打掃乾淨 | up 帶有「徹底」的意思，表示把髒亂的地方收拾好。 | Let's clean up the kitchen. | 我們來把廚房收拾乾淨吧。
  - grammar | be going to + V | 將要…… | 說已經計畫好、或看得出快要發生的事。be 動詞跟著主詞變成 am、is 或 are。 | It is going to rain. | 快要下雨了。
quizzes:
  - question: What does the family do in the dark?
    options: [They watch the news., They play cards., They go shopping.]
    answerIndex: 1
    feedback: 停電後爸爸問 Who wants to play cards?，全家就一起玩牌。
  - question: The typhoon is going to ____ tomorrow.
    options: [arrives, arriving, arrive]
    answerIndex: 2
    feedback: be going to 後面接原形動詞。
