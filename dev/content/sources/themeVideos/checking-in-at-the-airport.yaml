title: Checking In at the Airport | 機場報到
category: travel
level: beginner
date: 2023-04-12
color: indigo
pictures: airplane-departure luggage
script: |
  # city | Arrive early | taxi luggage airplane
  Get to the airport two or three hours before your flight. | 請在班機起飛前兩三個小時到機場。
  # talk | May I see your passport? | woman-light passport-control
  "Good morning. May I see your passport, please?" | 「早安，可以看一下您的護照嗎？」
  # talk | Here you are. | man-light luggage
  > "Here you are. I have one bag to check." | 「在這裡。我有一件行李要托運。」
  # list | Window, Aisle | window seat
  "Would you like a window seat or an aisle seat?" | 「您想要靠窗還是靠走道的座位？」
  > "A window seat, please. I love to watch the clouds." | 「請給我靠窗的，我很喜歡看雲。」
  # number | Gate 7 / Boarding at 10:00 | ticket alarm-clock
  "Here is your boarding pass. Please be at Gate Seven by ten." | 「這是您的登機證，請在十點前到七號登機門。」
  # sea | Have a nice trip! | cloud airplane sun
  Now you are ready to fly. Have a nice trip! | 現在你可以準備起飛了，祝你旅途愉快！
explanations:
  - vocab | aisle | 走道 | 字母 s 不發音，念起來和 I'll 一樣。飛機、電影院和超市的走道都叫 aisle。 | I want an aisle seat. | 我想要靠走道的座位。
  - phrase | here you are | 在這裡；給你 | 把東西遞給對方時說的話，也可以說 Here you go。 | Here you are. Enjoy your meal. | 您的餐點在這裡，請慢用。
  - grammar | May I + V? | 我可以……嗎？ | 有禮貌地請求許可，比 Can I 更正式。後面接原形動詞。 | May I sit here? | 我可以坐這裡嗎？
glossary:
  - bag | noun | 行李
  - by | preposition | 在……之前
  - check | verb | 托運
  - fly | verb | 搭飛機
  - have | verb | 有；度過
  - like | verb | 想要（would like）
