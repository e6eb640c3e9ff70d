level: upper
month: 2026-01
title: Voices of the Island | 島嶼的聲音
color: teal
pictures: canoe speech-balloon
glossary:
  - argue | verb | 爭吵
  - ask | verb | 請（某人做事）
  - challenge | verb | 挑戰
  - count | verb | 數數
  - family | noun | 語系
  - great | adjective | 大的；程度高的
  - grow | verb | 變得；增加
  - however | adverb | 然而；不論多麼
  - once | conjunction | 一旦
  - quiet | adjective | 無聲的；不易察覺的
  - record | noun | 紀錄
  - share | verb | 共用
  - some | adverb | 大約
  - spend | verb | 度過
  - spending | noun | 支出
  - support | verb | 支撐
  - yet | conjunction | 不過
