title: A Cabbage Made of Jade | 翠玉白菜
category: culture
level: upper
date: 2022-11-16
color: purple
pictures: leafy-green gem-stone
script: |
  # city | The longest line in the museum | busts-in-silhouette classical-building camera
  Of all the treasures in the National Palace Museum, the most beloved may be a humble vegetable. | 在故宮博物院的所有珍寶當中，最受喜愛的也許是一棵不起眼的蔬菜。
  # number | 18.7 cm / of carved jade | leafy-green straight-ruler
  Scarcely longer than a hand, the cabbage was carved from a single piece of jade. | 這棵白菜幾乎不比手掌長，是用一整塊翠玉雕成的。
  # focus | A flawed stone | rock magnifying-glass-tilted-left
  The stone was far from perfect, with visible cracks and uneven color. | 這塊玉石一點也不完美，有明顯的裂痕，顏色也不均勻。
  # steps | See the flaws, Follow them, Create | eyes hammer-and-pick leafy-green
  Instead of disguising these flaws, the anonymous artist transformed them into the veins of the leaves. | 那位不知名的工匠沒有掩飾這些瑕疵，反而把它們化為菜葉的脈絡。
  # list | Purity, Many children | white-heart cricket
  It is thought to have been a wedding gift, with two insects symbolizing a large family. | 一般認為它是一件嫁妝，上面的兩隻昆蟲象徵多子多孫。
  # focus | Working with what you have | light-bulb gem-stone sparkles
  Its enduring appeal lies in the idea that a limitation can inspire a masterpiece. | 它歷久不衰的魅力在於這個道理：限制也能激發出傑作。
explanations:
  - vocab | flaw | 瑕疵 | 可以指物品的缺陷，也可以指計畫或個性的缺點。flawless 是「完美無瑕的」。 | There is a flaw in your plan. | 你的計畫有個漏洞。
  - phrase | far from | 一點也不 | 後面接形容詞時不是指距離，而是強烈的否定。 | The work is far from finished. | 這件工作離完成還早得很。
  - grammar | be thought to have p.p. | 一般認為曾經…… | 「認為」是現在，事情卻發生在過去，所以用 to have + 過去分詞。 | The vase is thought to have belonged to a king. | 一般認為這只花瓶曾屬於一位國王。
glossary:
  - artist | noun | 工匠；藝術家
  - cabbage | noun | 白菜
  - family | noun | 家族
  - large | adjective | 人口多的
  - make | verb | 製成
