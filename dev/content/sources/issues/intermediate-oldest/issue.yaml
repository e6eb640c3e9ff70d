level: intermediate
month: 2026-01
title: Around the Island | 環島上路
color: amber
pictures: bicycle compass
glossary:
  - check | verb | 查看
  - cover | verb | 涵蓋（距離）
  - cycle | verb | 騎單車
  - deep | adjective | 深（色）的
  - fly | verb | 飛馳
  - hand | verb | 遞給
  - last | verb | 持續；（形容詞）最後的
  - leaves | verb | 離開（leave 的第三人稱單數）
  - little | adjective | 很少的
  - pour | verb | 下大雨
  - take | verb | 搭乘
  - walk | verb | 步行；（名詞）這段路
  - while | conjunction | 而；然而
