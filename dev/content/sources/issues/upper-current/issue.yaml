level: upper
month: 2026-03
title: Small Island, Big Ideas | 小島大創意
color: purple
pictures: robot light-bulb
