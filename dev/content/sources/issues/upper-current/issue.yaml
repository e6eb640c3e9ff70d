level: upper
month: 2026-03
title: Small Island, Big Ideas | 小島大創意
color: purple
pictures: microchip robot
glossary:
  - answer | noun | 解答
  - as | conjunction | 因為；像；當作
  - benefit | verb | 對……有利
  - building | noun | 建築物；（動名詞）建造
  - call | noun | （一通）電話
  - check | verb | 查看；（名詞）查證
  - climb | verb | 攀升
  - complete | verb | 完工
  - demand | verb | 要求；（名詞）需求
  - fear | verb | 擔心；（名詞）恐懼
  - full | adjective | 整整的
  - keep | verb | 持續；保持
  - lie | noun | 謊言
  - like | preposition | 像
  - make | verb | 製造
  - number | noun | 號碼
  - out of | phrase | 出於
  - send | verb | 派遣
  - since | conjunction | 由於
  - spend | verb | 花（時間）
  - start | verb | 發動
  - take | verb | 花（時間）；取得；看待
  - thick | adjective | 粗的
  - way | noun | 方向
  - work | noun | 工作；成果
  - yet | conjunction | 然而
