level: upper
month: 2026-02
title: Catching the Wind | 追風的島
color: indigo
pictures: sailboat high-voltage
