level: intermediate
month: 2026-03
title: Lights Over Pingxi | 平溪的天燈
color: red
pictures: red-paper-lantern dumpling
