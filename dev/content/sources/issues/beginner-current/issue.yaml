level: beginner
month: 2026-03
title: A Cup of Taiwan | 一杯台灣味
color: teal
pictures: bubble-tea sparkles
glossary:
  - ball | noun | 球；丸子
  - brother | noun | 弟弟
  - check | verb | 檢查
  - drink | noun | 飲料
  - drop | verb | 趴下；蹲低
  - get | verb | 得到；買；移動到
  - hit | verb | 射中
  - keep | verb | 放在；保存
  - make | verb | 發出（聲音）
  - next | adverb | 接著
  - order | verb | 點（飲料）
  - over | adjective | 結束的
  - smell | verb | 聞起來
  - sound | verb | 聽起來；（名詞）聲音
  - strong | adjective | 堅固的
  - take | verb | 帶；收走
  - try | verb | 嘗試；試喝
