title: A Moon Festival Barbecue | 中秋節烤肉
category: culture
level: beginner
date: 2023-09-25
color: indigo
pictures: moon-cake full-moon
script: |
  # night | The Moon Festival | houses full-moon deciduous-tree
  Tonight is the Moon Festival, and the moon is big and round. | 今晚是中秋節，月亮又大又圓。
  # night | Barbecue time! | man-light fire girl-light
  Families get together and have a barbecue outside. | 家家戶戶聚在一起，在戶外烤肉。
  # list | Meat, Corn, Mushrooms | cut-of-meat ear-of-corn brown-mushroom
  My uncle is cooking meat, corn, and mushrooms. | 叔叔正在烤肉、玉米和香菇。
  # room | Something sweet | old-woman-light moon-cake teapot
  Grandma is cutting moon cakes for everyone. | 阿嬤正在切月餅給大家吃。
  # focus | A funny green hat | boy-light pomelo face-with-tears-of-joy
  My little brother is wearing a pomelo skin as a hat. | 弟弟把柚子皮當帽子戴。
  # talk | Can you see the rabbit? | old-man-light rabbit
  > "Look at the moon," says Grandpa. "Can you see the rabbit?" | 「看看月亮。」阿公說：「你們看得到兔子嗎？」
  # night | Under the same moon | red-paper-lantern full-moon red-heart
  I can't find it, but I am happy that we are all here. | 我找不到，但我很開心大家都在這裡。
explanations:
  - vocab | barbecue | 烤肉 | 「辦烤肉」是 have a barbecue，常縮寫成 BBQ。 | Let's have a barbecue on Sunday. | 我們星期天來烤肉吧。
  - phrase | get together | 聚在一起 | 指親友見面聚會，是很口語的說法。 | We get together every month. | 我們每個月都會聚一聚。
  - grammar | be + V-ing | 正在…… | 現在進行式說的是此刻正在做的事。cut 這類短母音的字要重複字尾：cutting。 | They are eating moon cakes. | 他們正在吃月餅。
glossary:
  - as | preposition | 當作
  - cook | verb | 烤；煮
  - cut | verb | 切
  - find | verb | 找到
  - have | verb | 舉辦
  - wear | verb | 戴
