title: Faster Than an Earthquake | 比地震更快的警報
category: technology
level: intermediate
date: 2025-09-21
color: red
pictures: mobile-phone warning
script: |
  # focus | How does it know? | mobile-phone warning red-question-mark
  How can your phone warn you about an earthquake before you feel it? | 手機怎麼能在你感覺到地震之前就發出警告？
  # list | Fast and weak, Slow and strong | rabbit elephant
  An earthquake sends out two main kinds of waves, and the weaker kind travels faster. | 地震會發出兩種主要的震波，其中較弱的那一種跑得比較快。
  # steps | Detect, Calculate, Alert | satellite-antenna desktop-computer mobile-phone
  As soon as sensors detect it, computers calculate how strong the shaking will be. | 感測器一偵測到它，電腦就會計算搖晃將有多強。
  The warning then races ahead at nearly the speed of light. | 接著警報便以接近光速的速度搶先送出。
  # list | Trains brake, Elevators stop, People take cover | high-speed-train elevator person-kneeling-light
  A few seconds is enough for trains to slow down and for people to take cover. | 短短幾秒，就足以讓列車減速、讓人們就地掩護。
  # hills | Too close for a warning | house shaking-face mountain
  Places very near the center may get no warning at all. | 非常靠近震央的地方，可能完全來不及收到警報。
  # room | Act first | backpack flashlight rescue-workers-helmet
  So if the floor moves, act right away instead of waiting for a message. | 所以地板一晃就要立刻行動，不要等訊息。
explanations:
  - vocab | detect | 偵測 | 指發現不容易察覺的東西，主詞常是儀器。detector 是「偵測器」。 | The alarm can detect smoke. | 這個警報器能偵測煙霧。
  - phrase | instead of | 而不是 | of 是介系詞，後面接名詞或 V-ing。 | Take the stairs instead of the elevator. | 走樓梯，不要搭電梯。
  - grammar | as soon as + S + V | 一……就…… | 表示兩件事緊接著發生。即使說的是未來，這個子句也用現在式。 | Call me as soon as you arrive. | 你一到就打電話給我。
glossary:
  - center | noun | 中心；震央
  - get | verb | 收到
  - light | noun | 光
  - move | verb | 晃動
  - shaking | noun | 搖晃
  - travel | verb | 傳播
  - warn | verb | 警告
  - wave | noun | 震波
