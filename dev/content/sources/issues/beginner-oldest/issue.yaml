level: beginner
month: 2026-01
title: Rain or Shine | 晴天雨天
color: amber
pictures: umbrella-with-rain-drops sun
glossary:
  - ask | verb | 問
  - by | preposition | 到了……的時候
  - change | verb | 轉乘
  - drink | verb | 喝
  - get | verb | 變得
  - gone | adjective | 消失的；過去了
  - last | adjective | 最後的
  - left | adverb | 向左
  - light | noun | 燈
  - lost | adjective | 迷路的
  - plant | noun | 植物；盆栽
  - say | verb | 說
  - stay | verb | 待在
  - stop | noun | （車）站
  - take | verb | 搭乘
  - turn | verb | 轉彎
  - wave | verb | 揮手
  - way | noun | 路；方向
