title: Swimming with Turtles | 與海龜同游
color: teal
pictures: turtle coral
script: |
  # sea | An island made of coral | ferry desert-island sun
  Xiaoliuqiu is a tiny coral island off the southwest coast of Taiwan. | 小琉球是台灣西南外海的一座珊瑚礁小島。
  It takes less than half an hour to get there by ferry. | 搭渡輪過去不用半小時。
  # underwater | The famous residents | tropical-fish turtle coral
  Its most famous residents are the hundreds of green turtles that live near the shore. | 島上最有名的居民，是住在岸邊的數百隻綠蠵龜。
  They feed on seaweed in the shallow water and come to the surface to breathe. | 牠們在淺水區吃海藻，再浮上水面呼吸。

  # steps | Fewer nets, Safer water, More turtles | prohibited water-wave turtle
  The population grew after certain fishing nets were banned around the island. | 島嶼周圍禁用某些漁網之後，海龜的數量增加了。
  # sea | Here come the tourists | diving-mask person-swimming-light camera
  Now the turtles attract crowds of tourists, which brings new problems. | 現在海龜吸引了大批遊客，也帶來新的問題。
  # list | Fast boats, Plastic bags, Bright lights | speedboat shopping-bags flashlight
  Some are hit by boats, and others mistake plastic bags for food. | 有些海龜被船撞傷，有些則把塑膠袋誤認為食物。
  Bright lights can also keep mothers from laying eggs on the beach. | 強光也可能讓母龜不敢上沙灘產卵。

  # talk | Look, but don't touch! | woman-light turtle
  Guides remind swimmers to keep their distance, since touching a turtle is illegal. | 教練會提醒泳客保持距離，因為觸摸海龜是違法的。
  # list | Clean the beach, Borrow a cup | wastebasket cup-with-straw
  Volunteers pick up trash, and many shops lend cups that can be used again. | 志工撿拾垃圾，許多店家也出借可重複使用的杯子。
  # underwater | We are the guests | coral turtle bubbles
  If you are lucky enough to meet a turtle, stay calm and let it pass. | 如果你有幸遇見海龜，請保持冷靜，讓牠游過去。
  After all, the ocean is its home, and you are only a guest. | 畢竟海洋是牠的家，你只是客人。
words:
  - coral | noun | 珊瑚 | coral
  - ferry | noun | 渡輪 | ferry
  - breathe | verb | 呼吸 | lungs
  - attract | verb | 吸引 | magnet
  - shallow | adjective | 淺的 | beach-with-umbrella
  - surface | noun | 表面；水面 | water-wave
  - illegal | adjective | 違法的 | prohibited
  - volunteer | noun | 志工 | person-raising-hand-light
explanations:
  - vocab | ban | 禁止 | 指用法令或規定正式禁止，常用被動 be banned。過去式要重複字尾 n。 | Smoking is banned in the station. | 車站內禁止吸菸。
  - phrase | feed on | 以……為食 | 用來說動物的主食，過去式是 fed on。說人吃什麼，用 eat 就好。 | These birds feed on small fish. | 這些鳥以小魚為食。
  - phrase | after all | 畢竟 | 放在句首，補上一個對方也會同意的理由。放在句尾則是「終究還是」。 | Let him rest. After all, he is sick. | 讓他休息吧，畢竟他生病了。
  - grammar | keep + O + from + V-ing | 使……無法…… | from 是介系詞，後面用 V-ing。少了 from 意思就相反：keep me waiting 是「讓我一直等」。 | The rain kept us from going out. | 這場雨讓我們出不了門。
quizzes:
  - question: What helped the turtle population grow?
    options: [A ban on some fishing nets, More ferries, Brighter beaches]
    answerIndex: 0
    feedback: 第二段說 after certain fishing nets were banned，禁用部分漁網後海龜變多了。
  - question: Bright lights keep turtles from ____ eggs.
    options: [lay, to lay, laying]
    answerIndex: 2
    feedback: from 是介系詞，後面的動詞要用 V-ing。
