title: Dinner at the Night Market | 夜市吃晚餐
color: purple
pictures: fried-tofu red-paper-lantern
script: |
  # night | Friday night | man-light red-paper-lantern girl-light
  On Friday nights, my family doesn't cook. | 星期五晚上，我們家不開伙。
  We walk to the night market near our home. | 我們走路去家附近的夜市。
  # night | Lights and smells | fried-tofu red-paper-lantern poultry-leg
  The street is bright, noisy, and full of people. | 街上又亮又吵，到處都是人。
  Every stall sells something different. | 每個攤位賣的東西都不一樣。

  # talk | It smells bad but tastes great! | man-light fried-tofu
  Dad always looks for stinky tofu first. | 爸爸總是先去找臭豆腐。
  > "It smells bad, but it tastes great," he says. | 「聞起來很臭，吃起來卻很棒。」他說。
  # list | For Mom, For my brother, For me | ear-of-corn poultry-leg roasted-sweet-potato
  Mom buys corn, and my brother gets fried chicken. | 媽媽買玉米，弟弟買雞排。
  My favorite snack is sweet potato balls. | 我最喜歡的點心是地瓜球。
  # focus | Bigger than his face! | poultry-leg astonished-face
  The chicken is bigger than my brother's face, so we all share it. | 雞排比弟弟的臉還大，所以我們大家一起分著吃。

  # steps | Throw, Pop, Win | bullseye balloon teddy-bear
  After dinner, we play a game with balloons. | 晚餐後，我們玩射氣球。
  If you hit five of them, you win a prize. | 只要射中五個，就能得到獎品。
  # focus | A small prize | pencil grinning-face-with-sweat
  I usually hit only two and get a pencil. | 我通常只射中兩個，得到一枝鉛筆。

  # night | Room for dessert | shaved-ice mango crescent-moon
  At nine o'clock, everyone is full and a little tired. | 到了九點，大家都吃飽了，也有點累。
  But we can always eat one more bowl of mango ice! | 但我們永遠吃得下再一碗芒果冰！
words:
  - stall | noun | 攤位 | convenience-store
  - snack | noun | 點心；小吃 | french-fries
  - prize | noun | 獎品 | teddy-bear
  - noisy | adjective | 吵鬧的 | megaphone
  - balloon | noun | 氣球 | balloon
explanations:
  - vocab | share | 分享；分著吃 | 和別人一起吃或一起用。要說和誰分享，用 share ... with。 | I share a room with my sister. | 我和姊姊共用一個房間。
  - phrase | full of | 充滿 | be full of 後面接很多的人或東西。單獨說 I am full，意思是「我吃飽了」。 | The box is full of toys. | 箱子裡裝滿了玩具。
  - phrase | look for | 尋找 | look for 是「正在找」的過程，find 才是「找到了」。 | I am looking for my keys. | 我正在找我的鑰匙。
  - grammar | smell / taste + adj. | 聞起來、吃起來…… | smell、taste、look、sound 後面直接接形容詞。要說 tastes good，不說 tastes well。 | This soup smells good. | 這碗湯聞起來好香。
quizzes:
  - question: Why does the family share the chicken?
    options: [It is very big., It is too hot., It smells bad.]
    answerIndex: 0
    feedback: 雞排 bigger than my brother's face，太大了，所以大家分著吃。
  - question: The mango ice tastes ____.
    options: [well, greatly, great]
    answerIndex: 2
    feedback: taste 後面接形容詞，所以選 great。
