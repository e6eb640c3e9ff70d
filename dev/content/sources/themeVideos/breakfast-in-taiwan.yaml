title: Breakfast in Taiwan | 台灣的早餐店
category: food
level: beginner
date: 2022-09-05
color: teal
pictures: sandwich glass-of-milk
script: |
  # city | Six in the morning | motor-scooter convenience-store sun
  Breakfast shops in Taiwan open very early. | 台灣的早餐店很早就開門。
  # list | Egg pancakes, Rice balls, Soy milk | flatbread rice-ball glass-of-milk
  You can get egg pancakes, rice balls, and warm soy milk. | 你可以買到蛋餅、飯糰和熱豆漿。
  # talk | Good morning, handsome! | woman-light sparkles
  The owner calls every boy handsome and every girl beautiful. | 老闆娘叫每個男生帥哥，叫每個女生美女。
  # talk | For here or to go? | woman-light takeout-box
  "Is that for here or to go?" she asks. | 「內用還是外帶？」她問。
  # talk | To go, please! | boy-light watch
  > "To go, please. I am late for school!" | 「外帶，謝謝。我上學要遲到了！」
  # focus | What a memory! | brain cooking sparkles
  She cooks five meals at once and never forgets an order. | 她同時做五份餐點，而且從不忘記誰點了什麼。
  # city | A good start | boy-light sandwich school
  It is a cheap and delicious way to start the day. | 這樣開始一天，便宜又美味。
explanations:
  - vocab | delicious | 美味的 | 本身就是「非常好吃」，所以通常不再加 very。 | This sandwich is delicious. | 這個三明治真好吃。
  - phrase | for here or to go | 內用還是外帶 | 在美國點餐一定會聽到。回答 For here, please 或 To go, please 就可以了。 | Two coffees. For here or to go? | 兩杯咖啡，內用還是外帶？
  - grammar | every + 單數名詞 | 每一個…… | every 雖然指全部，後面卻要接單數名詞，動詞也用單數。 | Every student has a book. | 每個學生都有一本書。
glossary:
  - ask | verb | 問
  - get | verb | 買到
  - late | adjective | 遲到的
  - open | verb | 開門
  - order | noun | 點的餐
  - to go | phrase | 外帶
