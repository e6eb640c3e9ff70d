level: beginner
month: 2026-01
title: Rain or Shine | 晴天雨天
color: indigo
pictures: umbrella-with-rain-drops sun
