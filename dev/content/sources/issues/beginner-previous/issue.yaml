level: beginner
month: 2026-02
title: Furry Friends | 毛茸茸的朋友
color: red
pictures: black-bear dog-face
glossary:
  - come out | phrase | 出來
  - home | noun | 家；棲地
  - last | adjective | 上一個
  - name | verb | 取名
  - read | verb | 念（書）給人聽
  - take | verb | 帶
  - thick | adjective | 濃密的
  - walk | verb | 走路；遛（狗）
  - wear | verb | 佩掛
  - work | noun | 要費心的事；工作
