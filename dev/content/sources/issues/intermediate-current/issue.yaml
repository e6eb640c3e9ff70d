level: intermediate
month: 2026-03
title: Lights Over Pingxi | 平溪的天燈
color: red
pictures: red-paper-lantern dumpling
glossary:
  - argue | verb | 爭執；打官司
  - can | auxiliary | 可以；可能
  - decide | verb | 決定；判定
  - finish | verb | 吃完
  - go | verb | 變得；去
  - heat | verb | 加熱
  - keep | verb | 持續
  - last | adjective | 上一個
  - late | adverb | 到很晚
  - life | noun | 壽命
  - love | noun | 愛情
  - make | verb | 製作
  - once | conjunction | 一旦
  - open | verb | 通車；啟用
  - order | verb | 訂購
  - over | preposition | 超過；在……上方
  - pass | verb | 過去；傳（pass down：傳承）
  - rise | verb | 升起
  - still | adverb | 儘管如此
  - straight | adverb | 直接
  - take | verb | 花（時間）；帶
  - though | adverb | 不過
  - used | adjective | 用過的
  - yet | conjunction | 然而
