title: One Card for Everything | 一卡在手
category: technology
level: beginner
date: 2024-01-15
color: purple
pictures: credit-card metro
script: |
  # focus | A very useful card | credit-card sparkles
  I use one small card all day long. | 我一整天都在用一張小小的卡片。
  # city | Tap and go | bus-stop bus credit-card
  In the morning, I tap it to get on the bus. | 早上，我刷一下卡就能上公車。
  # list | Buy lunch, Borrow books, Rent a bike | bento-box books bicycle
  Later, I use it to buy lunch, borrow books, and rent a bike. | 之後，我用它買午餐、借書和租腳踏車。
  # focus | No battery inside | microchip magnifying-glass-tilted-left
  There is a tiny chip inside, but there is no battery. | 卡片裡有一個很小的晶片，卻沒有電池。
  # steps | Hold it close, It gets power, Beep! | credit-card high-voltage check-mark-button
  The chip gets its power from the machine through the air. | 晶片隔空從機器取得電力。
  They talk to each other in less than a second. | 它們不到一秒就能互相溝通。
  # talk | Oops! Time to add money. | girl-light coin
  I just have to remember to add money! | 我只要記得加值就好！
explanations:
  - vocab | borrow | 借入 | 向別人借來是 borrow，借給別人是 lend，付錢租用是 rent。 | Can I borrow your pen? | 我可以借你的筆嗎？
  - phrase | each other | 互相；彼此 | 放在動詞或介系詞後面當受詞，不能當主詞。 | We help each other. | 我們互相幫忙。
  - grammar | There is / There are | 有…… | 說某個地方「有」什麼，不用 have。單數用 is，複數用 are。 | There are two cards in my bag. | 我的包包裡有兩張卡。
glossary:
  - add | verb | 加（值）
  - get | verb | 取得
  - rent | verb | 租
  - second | noun | 秒
  - talk | verb | 溝通
