level: upper
month: 2026-01
title: Voices of the Island | 島嶼的聲音
color: red
pictures: studio-microphone musical-notes
