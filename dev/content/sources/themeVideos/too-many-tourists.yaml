title: Too Many Tourists | 觀光客太多了
category: travel
level: upper
date: 2025-07-09
color: red
pictures: luggage camera
script: |
  # city | Crowded streets | camera shinto-shrine selfie-light
  From Venice to Kyoto, celebrated destinations are being overwhelmed by their own popularity. | 從威尼斯到京都，知名景點正被自己的高人氣壓得喘不過氣。
  # steps | One photo, Millions of views, Huge crowds | camera-with-flash mobile-phone busts-in-silhouette
  A single viral photograph can turn a peaceful neighborhood into an attraction overnight. | 一張爆紅的照片，就能讓寧靜的社區一夕之間變成景點。
  # list | Higher rents, Full buses, Fewer local shops | house bus shopping-bags
  Rents soar, buses overflow, and grocery stores give way to souvenir shops. | 房租飆漲、公車爆滿，雜貨店也被紀念品店取代。
  # focus | Setting limits | admission-tickets stop-sign
  Authorities have responded by charging entry fees and restricting the size of tour groups. | 主管機關的因應之道是收取入城費，並限制旅行團的人數。
  Critics doubt that such measures will deter anyone who has flown halfway around the world. | 批評者懷疑，這類措施擋不住已經飛了半個地球的人。
  # hills | Go slowly, stay longer | bicycle house-with-garden sun
  Travelers can ease the strain by avoiding peak season and exploring less famous regions. | 旅客可以避開旺季、探索較不知名的地區，來減輕當地的負擔。
  # focus | Be a good guest | handshake red-heart
  What seems like a stage to us is, after all, somebody else's home. | 畢竟，在我們眼中像是舞台的地方，其實是別人的家。
explanations:
  - vocab | deter | 嚇阻；使打消念頭 | 常用 deter + 人 + from + V-ing。重音在第二音節，過去式是 deterred。 | High prices deter people from visiting. | 高昂的價格讓人卻步。
  - phrase | give way to | 被……取代 | 舊事物當主詞，to 後面是新事物。在交通上則是「讓路」。 | The fields gave way to apartments. | 田地被公寓取代了。
  - grammar | be being + p.p. | 正在被…… | 現在進行式的被動語態，強調某個影響此刻仍在持續。 | The old bridge is being repaired. | 那座老橋正在整修。
glossary:
  - after all | phrase | 畢竟
  - fly | verb | 搭飛機
  - home | noun | 家
  - like | preposition | 像
  - measure | noun | 措施
  - turn | verb | 使變成
