level: intermediate
month: 2026-02
title: Turtles of Xiaoliuqiu | 小琉球的海龜
color: teal
pictures: turtle tropical-fish
glossary:
  - close | verb | 封閉
  - cold | noun | 寒冷
  - egg | noun | 卵
  - get | verb | 到達
  - guide | noun | 教練；導遊
  - head | verb | 朝……前進
  - hit | verb | 撞到
  - keep | verb | 使……無法（keep … from）
  - light | noun | 燈光
  - like | preposition | 像
  - lose | verb | 損失（時間）
  - mother | noun | 母親；母龜
  - off | preposition | 在……外海
  - passing | adjective | 來往的
  - since | conjunction | 因為
  - spend | verb | 度過
  - stay | verb | 保持
  - take | verb | 花（時間）
