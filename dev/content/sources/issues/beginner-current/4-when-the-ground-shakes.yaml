title: When the Ground Shakes | 地震來了怎麼辦
color: indigo
pictures: rescue-workers-helmet flashlight
script: |
  # room | An alert! | couch-and-lamp mobile-phone warning
  You are at home, and suddenly your phone makes a loud sound. | 你在家裡，手機突然大聲響起。
  A few seconds later, the floor starts to shake. | 幾秒鐘後，地板開始搖晃。
  # focus | Do you know what to do? | shaking-face red-question-mark
  Taiwan has many earthquakes, so everyone needs a plan. | 台灣地震很多，所以每個人都需要先想好該怎麼做。

  # steps | Drop, Cover, Hold on | person-kneeling-light shield raised-fist-light
  First, drop to your hands and knees. | 首先，趴下，讓雙手和膝蓋著地。
  Next, get under a strong table and cover your head. | 接著，躲到堅固的桌子底下，護住頭部。
  Then hold on to the table until the shaking stops. | 然後抓穩桌子，直到搖晃停止。
  # list | Avoid windows, Avoid shelves, No elevators | window books elevator
  Stay away from windows and tall shelves. | 遠離窗戶和高的架子。
  Don't run outside, and never use the elevator. | 不要往外跑，也絕對不要搭電梯。

  # steps | Wear shoes, Check the gas, Send a message | running-shoe fire mobile-phone
  When it is over, put on your shoes and check the gas. | 地震結束後，穿上鞋子並檢查瓦斯。
  Tell your family that you are safe. | 告訴家人你很安全。

  # focus | Pack a bag today | backpack check-mark-button
  You can also get ready today and pack a small bag. | 你也可以今天就做好準備，打包一個小背包。
  # list | Water, Food, Medicine, A flashlight | droplet canned-food pill flashlight
  It should have water, food, medicine, and a flashlight. | 裡面應該要有水、食物、藥品和手電筒。
  # room | Ready and safe | door backpack smiling-face-with-smiling-eyes
  Keep it near the door, and you will feel less afraid. | 把它放在門邊，你就不會那麼害怕了。
words:
  - earthquake | noun | 地震 | derelict-house
  - shake | verb | 搖晃 | shaking-face
  - flashlight | noun | 手電筒 | flashlight
  - medicine | noun | 藥 | pill
  - elevator | noun | 電梯 | elevator
explanations:
  - vocab | cover | 蓋住；護住 | 用手或東西把某個地方遮起來。要說用什麼蓋，加上 with。 | Cover your mouth with your hand. | 用手摀住嘴巴。
  - phrase | stay away from | 遠離 | 提醒別人不要靠近危險的人或東西。 | Stay away from the fire. | 離火遠一點。
  - phrase | put on | 穿上 | put on 是「穿上」的動作，wear 是「穿著」的狀態。相反的動作是 take off。 | Put on your jacket. | 穿上你的外套。
  - grammar | V ... / Don't + V ... | 祈使句 | 給指示時不用主詞，直接用原形動詞開頭。叫人不要做，就在前面加 Don't 或 Never。 | Don't open the door. | 不要開門。
quizzes:
  - question: What should you do first in an earthquake?
    options: [Run outside., Drop to the floor., Take the elevator.]
    answerIndex: 1
    feedback: 三個步驟是趴下、掩護、穩住，第一步是 drop。
  - question: ____ stand near the window.
    options: [Not, No, Don't]
    answerIndex: 2
    feedback: 否定的祈使句用 Don't 加原形動詞。
