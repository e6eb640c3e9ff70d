title: My First Day at Work | 第一天上班
category: work
level: beginner
date: 2026-08-03
color: indigo
pictures: briefcase waving-hand-light
script: |
  # city | A new job | man-light office-building sun
  Today is Ben's first day at his new job. | 今天是 Ben 到新公司上班的第一天。
  # talk | Nice to meet you. | man-light waving-hand-light
  > "Hello, I'm Ben. Nice to meet you." | 「你好，我是 Ben，很高興認識你。」
  # talk | Welcome to the team! | woman-light party-popper
  "Welcome to the team! I'm Tina. Let me show you the office." | 「歡迎加入團隊！我是 Tina，我帶你看看辦公室。」
  # list | Your desk, The printer, The kitchen | desktop-computer printer hot-beverage
  "This is your desk, and the kitchen is over there." | 「這是你的座位，茶水間在那邊。」
  # talk | Could you say that again? | man-light locked-with-key
  > "Sorry, I didn't get the password. Could you say it again?" | 「抱歉，我沒聽清楚密碼，可以再說一次嗎？」
  # room | Questions are welcome | woman-light laptop man-light
  "Of course. You can ask me questions any time." | 「當然可以，你隨時都能問我問題。」
  # list | Rice, Noodles | bento-box steaming-bowl
  "Now here is the big question: what do you want for lunch?" | 「現在最重要的問題來了：你午餐想吃什麼？」
explanations:
  - vocab | job | 工作 | job 是一份職位，可以數；work 是要做的事，不能說 a work。 | She has a new job. | 她有一份新工作。
  - phrase | nice to meet you | 很高興認識你 | 只用在第一次見面。以後再見到，要說 Nice to see you。 | Nice to meet you, too. | 我也很高興認識你。
  - grammar | Could you + V? | 可以請你……嗎？ | 請別人幫忙的客氣說法。這裡的 could 不是過去式，只是比 can 更有禮貌。 | Could you help me, please? | 可以請你幫我嗎？
glossary:
  - ask | verb | 問
  - big | adjective | 重要的
  - get | verb | 聽懂；聽清楚
  - kitchen | noun | 茶水間；廚房
  - office | noun | 辦公室
  - show | verb | 帶……參觀
  - time | noun | 時候（any time：隨時）
  - work | noun | 工作；上班
