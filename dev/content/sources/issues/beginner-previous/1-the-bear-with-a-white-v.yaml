title: The Bear with a White V | 胸前有 V 的熊
color: amber
pictures: black-bear evergreen-tree
script: |
  # hills | High in the mountains | evergreen-tree black-bear mountain
  A special animal lives high in the mountains of Taiwan. | 有一種特別的動物住在台灣的高山上。
  # focus | The Formosan black bear | black-bear paw-prints
  It is the Formosan black bear, the only kind of wild bear on the island. | 牠是台灣黑熊，島上唯一的一種野生熊。
  It has thick black fur and a white V on its chest. | 牠有濃密的黑毛，胸前有一個白色的 V。

  # list | Climb, Swim, Run | deciduous-tree water-wave dashing-away
  These bears look slow, but they are good at climbing and swimming. | 這些熊看起來很慢，其實很會爬樹和游泳。
  They can also run faster than you! | 牠們還跑得比你快！
  # list | Fruit, Nuts, Honey | blueberries chestnut honey-pot
  They mostly eat plants, fruit, and nuts, and they love honey. | 牠們主要吃植物、果實和堅果，也很愛蜂蜜。
  # hills | No long winter sleep | evergreen-tree black-bear snowflake
  They don't sleep all winter, because they can still find food. | 牠們不冬眠，因為冬天還是找得到食物。

  # focus | Bears in danger | black-bear warning
  Sadly, there are not many of them, and they are in danger. | 可惜牠們的數量不多，而且處境危險。
  Some lose their homes, and some get hurt in traps. | 有些失去家園，有些被陷阱弄傷。

  # hills | You can help | hiking-boot backpack evergreen-tree
  You can help when you go hiking in the forest. | 你去森林健行時也能幫上忙。
  # list | Take food home, Wear a bell | takeout-box bell
  Take all your food and trash home with you. | 把所有的食物和垃圾帶回家。
  Wear a small bell, so the bears can hear you and walk away. | 掛一個小鈴鐺，讓熊聽到你的聲音後走開。
  # focus | Keep them wild | black-bear seedling green-heart
  Together, we can protect them and their home. | 我們可以一起保護牠們和牠們的家。
words:
  - forest | noun | 森林 | evergreen-tree
  - climb | verb | 爬 | person-climbing-light
  - honey | noun | 蜂蜜 | honey-pot
  - protect | verb | 保護 | shield
  - mountain | noun | 山 | mountain
  - wild | adjective | 野生的 | black-bear
  - nut | noun | 堅果 | chestnut
  - bell | noun | 鈴鐺 | bell
explanations:
  - vocab | fur | （動物的）毛 | 動物身上的毛是 fur，人的頭髮是 hair。兩個字通常都不加 s。 | My cat has soft fur. | 我的貓有柔軟的毛。
  - phrase | good at | 擅長 | be good at 後面接名詞或 V-ing，不能接原形動詞。 | He is good at drawing. | 他很會畫畫。
  - phrase | in danger | 有危險 | in danger 是「自己有危險」；dangerous 是「會讓別人有危險」。 | The little bird is in danger. | 那隻小鳥有危險。
  - grammar | -er + than | 比……更…… | 比較兩者時，在短的形容詞或副詞後面加 -er，再用 than 帶出比較的對象。 | A bear is stronger than a dog. | 熊比狗強壯。
quizzes:
  - question: Why do hikers wear a bell?
    options: [So bears can hear them, To find honey, To call their friends]
    answerIndex: 0
    feedback: 熊聽到鈴聲就會先走開，人和熊都比較安全。
  - question: Bears are good at ____.
    options: [swim, swimming, swims]
    answerIndex: 1
    feedback: be good at 後面的動詞要加 -ing。
