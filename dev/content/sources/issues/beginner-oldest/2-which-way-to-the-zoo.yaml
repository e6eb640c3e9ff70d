title: Which Way to the Zoo? | 動物園怎麼走？
color: red
pictures: metro giraffe
script: |
  # city | Saturday at the station | girl-light station backpack
  On Saturday morning, Mia is at Taipei Main Station. | 星期六早上，Mia 在台北車站。
  # focus | Someone is lost | confused-face world-map red-question-mark
  She sees a tourist with a map, and he looks lost. | 她看到一位拿著地圖的觀光客，他好像迷路了。
  Mia is nervous about her English, but she says hello. | Mia 對自己的英文有點緊張，但還是打了招呼。

  # talk | How do I get to the zoo? | man-light giraffe
  > "Excuse me, how do I get to the zoo?" he asks. | 「不好意思，請問動物園怎麼走？」他問。
  # steps | Blue Line, Brown Line, The zoo | blue-circle brown-circle panda
  "Take the Blue Line east for three stops," says Mia. | 「搭藍線往東坐三站。」Mia 說。
  "Then change to the Brown Line and get off at the last stop." | 「然後轉乘棕線，在終點站下車。」
  # talk | Where can I buy a ticket? | man-light ticket
  > "Great! Where can I buy a ticket?" | 「太好了！我可以在哪裡買票？」
  # steps | Go straight, Turn left, The machine | up-arrow left-arrow ticket
  "Go straight and turn left. The machine is next to the stairs." | 「直走再左轉，售票機就在樓梯旁邊。」

  # list | No food, No drinks | sandwich hot-beverage
  Then Mia sees the sandwich and coffee in his hands. | 這時 Mia 看到他手上的三明治和咖啡。
  "Please finish those first. You can't eat or drink on the train." | 「請先吃完，車上不能飲食。」
  # talk | Your English is very clear! | man-light thumbs-up-light
  > "Thank you so much. Your English is very clear!" | 「非常謝謝你，你的英文說得很清楚！」
  # city | A proud day | girl-light glowing-star metro
  Mia waves goodbye and smiles all the way home. | Mia 揮手道別，一路笑著回家。
words:
  - tourist | noun | 觀光客 | camera
  - map | noun | 地圖 | world-map
  - ticket | noun | 票 | ticket
  - nervous | adjective | 緊張的 | anxious-face-with-sweat
  - station | noun | 車站 | station
  - straight | adverb | 筆直地 | up-arrow
  - zoo | noun | 動物園 | giraffe
  - sandwich | noun | 三明治 | sandwich
explanations:
  - vocab | lost | 迷路的 | be lost 是「迷路了」，get lost 是「走到迷路」。問路時可以先說 I'm lost。 | I think we are lost. | 我想我們迷路了。
  - phrase | get off | 下車 | 公車、火車、捷運用 get on 和 get off；汽車和計程車用 get in 和 get out of。 | We get off at the next stop. | 我們在下一站下車。
  - phrase | next to | 在……旁邊 | 表示兩樣東西緊靠在一起，比 near 更近。 | The bank is next to the park. | 銀行在公園旁邊。
  - grammar | How do I get to ...? | ……怎麼走？ | 問路的萬用句型，to 後面放目的地。先說 Excuse me 會更有禮貌。 | How do I get to the airport? | 請問機場怎麼走？
quizzes:
  - question: Which line goes to the zoo?
    options: [The Brown Line, The Red Line, The Green Line]
    answerIndex: 0
    feedback: 先搭藍線，再轉 the Brown Line，終點站就是動物園。
  - question: Get ____ the train at the last stop.
    options: [up, off, of]
    answerIndex: 1
    feedback: 從火車或捷運下車用 get off。
