title: Here Comes the Garbage Truck | 垃圾車來了
color: red
pictures: delivery-truck recycling-symbol
script: |
  # city | Music in the street | houses musical-notes alarm-clock
  At seven every evening, I hear music in my street. | 每天晚上七點，我都會聽到街上傳來音樂。
  # talk | Is it ice cream? | woman-light soft-ice-cream
  Visitors often think it is an ice cream truck. | 遊客常以為那是冰淇淋車。
  # city | The garbage truck! | musical-notes delivery-truck wastebasket
  But they are wrong. It is the garbage truck! | 但他們猜錯了，那是垃圾車！

  # steps | Hear the song, Get the bags, Run! | ear-light shopping-bags person-running-light
  When the song starts, I pick up our bags and run downstairs. | 音樂一響起，我就提起袋子跑下樓。
  The truck only stops for a few minutes, so I have to hurry. | 垃圾車只停幾分鐘，所以我得快一點。
  # list | Trash, Recycling | wastebasket recycling-symbol
  The big yellow truck takes our trash. | 黃色的大車收走我們的垃圾。
  A smaller truck follows it and takes things to recycle. | 一輛小一點的車跟在後面，收走可以回收的東西。
  # list | Paper, Cans, Bottles | newspaper canned-food lotion-bottle
  We put paper, cans, and bottles in different bags. | 我們把紙類、罐子和瓶子放在不同的袋子裡。

  # city | Meeting the neighbors | old-woman-light speech-balloon man-light
  I like to wait for the truck with my neighbors. | 我喜歡和鄰居一起等垃圾車。
  We talk about the weather, school, and dinner. | 我們聊天氣、學校和晚餐。
  # talk | Let me help you. | girl-light shopping-bags
  Mrs. Lin is eighty, so I carry her heavy bag. | 林奶奶八十歲了，所以我幫她提很重的袋子。
  # focus | A sweet thank-you | tangerine red-heart sparkles
  Sometimes she gives me an orange to say thank you. | 有時候她會給我一顆橘子表示謝意。

  # night | See you tomorrow! | waving-hand-light delivery-truck crescent-moon
  Then the music moves on, and our street is clean and quiet again. | 接著音樂漸漸遠去，我們的街道又變得乾淨、安靜。
words:
  - garbage | noun | 垃圾 | wastebasket
  - neighbor | noun | 鄰居 | houses
  - recycle | verb | 回收 | recycling-symbol
  - hurry | verb | 趕快 | person-running-light
  - bottle | noun | 瓶子 | lotion-bottle
explanations:
  - vocab | hear | 聽到 | hear 是聲音自己傳進耳朵；專心去聽則用 listen to。 | I can hear the rain. | 我聽得到雨聲。
  - phrase | pick up | 拿起；提起 | 把東西從地上或桌上拿起來。pick up 加上人，是「去接某人」。 | Please pick up your socks. | 請把你的襪子撿起來。
  - phrase | wait for | 等待 | 要說等誰、等什麼，wait 後面一定要加 for。 | I wait for the bus here. | 我在這裡等公車。
  - grammar | have to + V | 必須…… | 表示不做不行的事，後面接原形動詞。主詞是 he、she 或 it 時，改用 has to。 | She has to get up early. | 她必須早起。
quizzes:
  - question: What does the smaller truck take?
    options: [Ice cream, Oranges, Things to recycle]
    answerIndex: 2
    feedback: 黃色大車收垃圾，後面的小車收 things to recycle，也就是資源回收物。
  - question: We wait ____ the truck every evening.
    options: [to, for, at]
    answerIndex: 1
    feedback: 「等待某人或某物」是 wait for。
