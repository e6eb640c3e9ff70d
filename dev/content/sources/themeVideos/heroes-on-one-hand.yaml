title: Heroes on One Hand | 掌中的英雄
category: culture
level: intermediate
date: 2026-05-08
color: red
pictures: glove-puppet drum
script: |
  # night | A show at the temple | red-paper-lantern glove-puppet drum
  Before television, children rushed to the temple square whenever they heard the drums. | 在還沒有電視的年代，孩子們一聽到鼓聲就衝到廟埕。
  # focus | A hero on one hand | glove-puppet hand-with-fingers-splayed-light
  They came for the glove puppets, which have wooden heads and colorful costumes. | 他們是來看布袋戲偶的，這些戲偶有木製的頭和鮮豔的戲服。
  # list | Fight, Flip, Pour tea | crossed-swords person-cartwheeling-light teapot
  A skilled master can make a puppet fight, jump, or even pour tea. | 技藝高超的師傅能讓戲偶打鬥、跳躍，甚至倒茶。
  # talk | One voice, many characters | old-man-light glove-puppet
  Traditionally, one performer provides the voices of all the characters. | 傳統上，所有角色的聲音都由同一位演師包辦。
  # number | 1970 / A television hit | television star-struck
  In 1970, one puppet show was so popular that workers slipped out to watch it. | 1970 年，有一齣布袋戲紅到連工人都溜班去看。
  # list | Special effects, Movies, Fans abroad | collision clapper-board globe-showing-asia-australia
  Modern shows keep up with the times by adding special effects. | 現代的布袋戲加入特效，跟上時代的腳步。
  Yet the magic still comes from five human fingers. | 不過，它的魔力仍然來自人的五根手指。
explanations:
  - vocab | character | 角色 | 指故事裡的人物。它也有「個性」和「文字」的意思，如 Chinese characters。 | Who is your favorite character? | 你最喜歡哪個角色？
  - phrase | keep up with | 跟上 | 可以是跟上某人的速度，也可以是跟上潮流或最新消息。 | I read to keep up with the news. | 我靠閱讀來掌握時事。
  - grammar | make + O + V | 使……做…… | make 是使役動詞，受詞後面接原形動詞，不加 to。 | The show made everyone laugh. | 這場表演讓大家都笑了。
glossary:
  - add | verb | 加入
  - make | verb | 使；讓
  - show | noun | 戲；節目
  - still | adverb | 仍然
  - times | noun | 時代
  - yet | conjunction | 不過
