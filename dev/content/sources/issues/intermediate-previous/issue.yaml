level: intermediate
month: 2026-02
title: Turtles of Xiaoliuqiu | 小琉球的海龜
color: teal
pictures: turtle butterfly
