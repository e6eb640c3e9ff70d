level: upper
month: 2026-02
title: Catching the Wind | 追風的島
color: indigo
pictures: wind-turbine high-voltage
glossary:
  - as | conjunction | 因為；隨著；當作
  - cooling | noun | 冷氣；降溫
  - demanding | verb | 要求（demand 的現在分詞）
  - ground | noun | 場地；漁場
  - home | noun | 住家
  - little | adjective | 很少
  - live | verb | 棲息
  - long | adverb | 很久
  - make | verb | 使得
  - off | preposition | 在……外海
  - over | preposition | 超過
  - release | verb | 釋放
  - share | verb | 分攤
  - warm | verb | 變暖；（形容詞）溫暖的
  - warmer | adjective | 較熱的
  - work | noun | 工作；施工
