title: Rescuing Ugly Fruit | 搶救醜蔬果
category: food
level: upper
date: 2026-02-11
color: teal
pictures: carrot pineapple
script: |
  # number | About 1/3 / of food is never eaten | wastebasket red-apple
  By some estimates, nearly a third of the food produced worldwide is never eaten. | 根據一些估計，全球生產的食物有將近三分之一從未被吃下肚。
  # list | Too bent, Too spotted, Too small | cucumber banana tomato
  Much of the harvest is rejected merely because it fails to meet standards of appearance. | 不少收成遭到淘汰，只因為外觀不符合標準。
  # focus | Just as good inside | carrot flexed-biceps-light
  A crooked carrot, however, is no less nutritious than a straight one. | 然而，長歪的胡蘿蔔和筆直的一樣營養。
  # hills | More than food is wasted | droplet tractor farmer-light
  Discarding it also wastes the water, fertilizer, and labor that went into growing it. | 丟掉它，也浪費了種植時投入的水、肥料和勞力。
  # list | Jam, Juice, Dried fruit | jar beverage-box mango
  Creative businesses now purchase imperfect crops and convert them into jam, juice, and snacks. | 有創意的業者如今收購不完美的作物，把它們變成果醬、果汁和零食。
  # room | The rest is up to us | shopping-cart pineapple woman-light
  Since households throw away the largest share, planning our meals matters even more. | 由於家庭丟棄的比例最高，好好規劃三餐就更重要了。
explanations:
  - vocab | discard | 丟棄 | 比 throw away 正式，也能用於放棄想法或計畫。 | Discard any leaves that have turned yellow. | 把變黃的葉子丟掉。
  - phrase | throw away | 丟掉 | 受詞是代名詞時放中間：throw it away。也可以比喻白白浪費機會。 | Don't throw away the leftovers. | 別把剩菜丟掉。
  - grammar | no less + adj. + than | 和……一樣…… | 字面是「一點也不比……差」，用來反駁別人的成見，語氣比 as ... as 強。 | Sleep is no less important than exercise. | 睡眠和運動一樣重要。
glossary:
  - by | preposition | 根據
  - grow | verb | 種植
  - juice | noun | 果汁
  - meet | verb | 符合
  - plan | verb | 規劃
  - share | noun | 所占的比例
  - since | conjunction | 由於
  - snack | noun | 零食
  - third | noun | 三分之一
  - waste | verb | 浪費
