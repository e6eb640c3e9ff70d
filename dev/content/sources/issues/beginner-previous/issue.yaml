level: beginner
month: 2026-02
title: Furry Friends | 毛茸茸的朋友
color: amber
pictures: dog-face paw-prints
