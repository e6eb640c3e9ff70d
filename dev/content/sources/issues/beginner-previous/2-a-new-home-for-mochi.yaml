title: A New Home for Mochi | 麻糬的新家
color: teal
pictures: dog-face bone
script: |
  # city | A visit to the shelter | woman-light house dog
  Last spring, my mother and I visited an animal shelter. | 去年春天，我和媽媽去了一間動物收容所。
  Many dogs jumped and barked when they saw us. | 許多狗一看到我們就又跳又叫。
  # room | A shy puppy | pleading-face dog
  But one shy puppy just sat in the corner. | 但有一隻害羞的小狗只是坐在角落。
  He was small and round, so we named him Mochi. | 牠小小圓圓的，所以我們叫牠「麻糬」。

  # room | The first days | bed dog bowl-with-spoon
  At first, Mochi was afraid of everything. | 一開始，麻糬什麼都怕。
  He hid under my bed and didn't want to eat. | 牠躲在我的床底下，不肯吃東西。
  # talk | Give him time. | woman-light hourglass-not-done
  "Be patient and give him some time," Mom said. | 「要有耐心，給牠一點時間。」媽媽說。
  # night | A story every night | open-book girl-light dog-face
  So I sat on the floor and read to him every night. | 於是我每天晚上坐在地板上念書給牠聽。
  # number | Day 10 / A wet kiss | dog-face red-heart
  On the tenth day, he came out and licked my hand. | 第十天，牠走出來舔了我的手。

  # list | Feed, Walk, Wash | bone paw-prints bathtub
  Now I take care of him every day. | 現在我每天照顧牠。
  I feed him, walk him, and give him a bath on Sundays. | 我餵牠、帶牠散步，星期天還幫牠洗澡。
  # room | Welcome home! | door dog sparkling-heart
  When I come home, he runs to the door and wags his tail. | 我回家時，牠會跑到門口搖尾巴。
  A pet is a lot of work, but Mochi is family now. | 養寵物很辛苦，但麻糬現在是我們的家人了。
words:
  - puppy | noun | 小狗 | dog-face
  - shy | adjective | 害羞的 | face-with-peeking-eye
  - feed | verb | 餵 | bone
  - bath | noun | 洗澡 | bathtub
  - shelter | noun | 收容所 | house
  - patient | adjective | 有耐心的 | hourglass-not-done
  - tail | noun | 尾巴 | dog
  - hide | verb | 躲藏 | see-no-evil-monkey
explanations:
  - vocab | name | 取名 | name 除了是「名字」，也能當動詞：name + 對象 + 名字。 | They named the cat Lucky. | 他們把那隻貓取名叫 Lucky。
  - phrase | afraid of | 害怕 | be afraid of 後面接害怕的人、動物或事情。 | Are you afraid of snakes? | 你怕蛇嗎？
  - phrase | take care of | 照顧 | 可以照顧人、動物或植物。道別時說 Take care，意思是「保重」。 | I take care of my little brother. | 我照顧我的弟弟。
  - grammar | V-ed | 過去式 | 說過去的事，多數動詞加 -ed，如 visited、jumped。有些要另外記：see → saw、sit → sat、hide → hid。 | We visited Grandpa and saw his new dog. | 我們去看爺爺，還看到了他新養的狗。
quizzes:
  - question: What did the writer do every night?
    options: [She gave Mochi a bath., She visited the shelter., She read to Mochi.]
    answerIndex: 2
    feedback: 她坐在地板上 read to him every night，麻糬才慢慢不怕了。
  - question: Yesterday, the puppy ____ under my bed.
    options: [hid, hides, hiding]
    answerIndex: 0
    feedback: yesterday 是過去的時間，hide 的過去式是 hid。
