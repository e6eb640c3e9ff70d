level: intermediate
month: 2026-01
title: Around the Island | 環島上路
color: amber
pictures: bicycle compass
