level: beginner
month: 2026-03
title: A Cup of Taiwan | 一杯台灣味
color: teal
pictures: bubble-tea sparkles
