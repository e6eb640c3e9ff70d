title: The Four-Day Week | 週休三日可行嗎？
category: work
level: upper
date: 2025-02-17
color: purple
pictures: spiral-calendar beach-with-umbrella
script: |
  # number | 4 days / with no cut in pay | spiral-calendar money-bag
  Suppose your employer offered you an extra day off every week without reducing your salary. | 假設雇主每週多給你一天假，而且不減薪。
  # number | 56 of 61 / companies continued | office-building check-mark-button
  When sixty-one British companies carried out such a trial in 2022, most chose to continue. | 2022 年，六十一家英國公司進行了這樣的試驗，其中多數選擇繼續實施。
  # list | Less stress, Steady revenue, Fewer resignations | relieved-face bar-chart handshake
  Staff reported less stress, resignations dropped, and revenue remained broadly stable. | 員工表示壓力減輕，離職人數下降，營收則大致持平。
  # room | Fewer, shorter meetings | stopwatch laptop headphone
  The key was to eliminate pointless meetings and protect time for concentration. | 關鍵在於取消沒有意義的會議，保留能專心工作的時間。
  # city | Not for every job | hospital bus factory
  Skeptics point out that the firms volunteered, and that hospitals cannot simply close on Fridays. | 懷疑者指出，這些公司是自願參加的，而且醫院不可能星期五說關就關。
  # focus | Hours or results? | balance-scale watch trophy
  Still, it may be time we measured productivity by results rather than by hours. | 儘管如此，也許我們早該用成果、而不是工時來衡量生產力了。
explanations:
  - vocab | eliminate | 消除；取消 | 指把不需要的東西完全去除。在比賽中，be eliminated 是「被淘汰」。 | The new system eliminates paperwork. | 新系統省去了紙本作業。
  - phrase | carry out | 執行；進行 | 常搭配 experiment、survey、plan，意思接近 conduct。 | The team carried out a survey. | 團隊進行了一項調查。
  - grammar | It is time + S + 過去式 | 該是……的時候了 | 用過去式表示「早該做卻還沒做」，說的仍然是現在的事。 | It is time we took a break. | 我們該休息一下了。
glossary:
  - by | preposition | 依據
  - close | verb | 關門
  - key | noun | 關鍵
  - protect | verb | 保留；保護
  - remain | verb | 維持
  - still | adverb | 儘管如此
  - time | noun | 時間；時候
  - week | noun | 一週
