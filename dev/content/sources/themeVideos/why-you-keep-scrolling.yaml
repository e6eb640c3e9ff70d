title: Why You Keep Scrolling | 為什麼滑個不停
category: technology
level: upper
date: 2023-10-03
color: indigo
pictures: mobile-phone hourglass-not-done
script: |
  # night | Just one more video | bed mobile-phone crescent-moon
  You intend to watch one video before bed, and somehow an hour slips away. | 你本來只打算睡前看一支影片，不知怎地一小時就溜走了。
  # focus | Designed that way | gear magnet
  This is less a failure of discipline than a triumph of deliberate design. | 這與其說是自制力的失敗，不如說是刻意設計的勝利。
  # steps | You pause, It learns, You see more | eyes robot film-frames
  Algorithms analyze every pause and swipe to predict what will hold your attention. | 演算法分析你的每次停頓和滑動，預測什麼能抓住你的注意力。
  # focus | A slot machine in your pocket | slot-machine red-heart
  Because the rewards are unpredictable, your brain keeps hoping that the next one will be better. | 因為獎勵無法預測，大腦會一直期待下一個更精彩。
  And unlike a book, the stream has no final page to interrupt you. | 而且和書不同，這串內容沒有最後一頁來打斷你。
  # list | Mute alerts, Set a timer, Charge it elsewhere | bell-with-slash timer-clock electric-plug
  To break the habit, turn off notifications and leave the device outside your bedroom. | 想戒掉這個習慣，就關閉通知，並把手機留在臥室外。
  # room | Choose for yourself | open-book relieved-face hot-beverage
  Even a minor obstacle gives you a moment to make a conscious choice. | 即使只是小小的阻礙，也能給你片刻時間做出有意識的選擇。
explanations:
  - vocab | deliberate | 刻意的 | 指事先想過才做，和 accidental（意外的）相反。副詞是 deliberately。 | It was a deliberate choice. | 那是刻意的選擇。
  - phrase | slip away | 悄悄溜走 | 主詞常是時間或機會，帶有不知不覺就失去的意思。 | Don't let this chance slip away. | 別讓這個機會溜走。
  - grammar | less A than B | 與其說是 A，不如說是 B | 重點在 B，A 和 B 的詞性要對稱。意思等於 not so much A as B。 | It is less a job than a hobby. | 這與其說是工作，不如說是嗜好。
glossary:
  - bed | noun | 床；就寢
  - break | verb | 戒除
  - design | noun | 設計
  - device | noun | 裝置；手機
  - keep | verb | 持續；一直
  - leave | verb | 留下
  - make | verb | 做出
