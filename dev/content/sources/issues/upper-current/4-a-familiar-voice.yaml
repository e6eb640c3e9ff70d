title: A Familiar Voice | 電話那頭真的是他嗎？
color: teal
pictures: telephone-receiver detective-light
script: |
  # night | A call at midnight | house mobile-phone crescent-moon
  Imagine being woken at midnight by a desperate call from your younger brother. | 想像一下，半夜你被弟弟一通焦急的電話吵醒。
  # talk | I need money right now! | man-light money-with-wings
  He says he has caused an accident and insists that you transfer money immediately. | 他說自己出了車禍，堅持要你立刻匯款。
  # focus | Is it really him? | performing-arts red-question-mark
  The voice is utterly convincing, yet your brother is actually asleep in his own bed. | 那聲音逼真極了，然而你弟弟其實正在自己的床上熟睡。

  # steps | A short clip, Cloning software, A fake call | video-camera robot telephone-receiver
  With a brief clip taken from social media, criminals can now imitate almost anyone. | 只要從社群媒體取得一小段影音，罪犯現在幾乎能模仿任何人。
  # list | Fear, Urgency, Secrecy | fearful-face alarm-clock shushing-face
  Although the technology is sophisticated, the fraud relies on ancient tricks: fear, urgency, and secrecy. | 技術雖然精密，這種詐騙靠的卻是古老的伎倆：恐懼、急迫和保密。
  # focus | Anyone can be fooled | fishing-pole graduation-cap
  Many people assume that only the elderly are vulnerable, but educated young adults fall for scams as well. | 許多人以為只有長者容易受害，但受過良好教育的年輕人同樣會上當。

  # steps | Hang up, Breathe, Call back | no-mobile-phones face-exhaling telephone
  Experts recommend that anyone who receives a suspicious request hang up and dial a number they already know. | 專家建議，任何人接到可疑的要求，都應該先掛斷，再撥打自己原本就知道的號碼。
  # talk | What's our secret word? | woman-light locked-with-key
  Another simple precaution is to agree on a family password that never appears online. | 另一個簡單的預防措施，是約定一個絕不出現在網路上的家庭暗號。
  # number | 165 / The anti-fraud hotline | police-officer-light telephone-receiver
  In Taiwan, you can also consult the police hotline before handing over any cash. | 在台灣，交出任何一筆錢之前，你也可以先撥打警方的專線諮詢。

  # focus | Pause before you pay | shield hourglass-not-done
  Victims often keep silent out of embarrassment, which only benefits the criminals. | 受害者常因為難為情而保持沉默，這只會便宜了罪犯。
  A genuine emergency can survive a two-minute check, whereas a lie usually cannot. | 真正的急事禁得起兩分鐘的查證，謊言卻通常不行。
words:
  - imitate | verb | 模仿 | parrot
  - fraud | noun | 詐騙 | disguised-face
  - suspicious | adjective | 可疑的 | detective-light
  - precaution | noun | 預防措施 | shield
  - genuine | adjective | 真正的 | gem-stone
explanations:
  - vocab | vulnerable | 容易受害的 | 指缺乏防備、容易受到傷害。要說容易受什麼傷害，用 vulnerable to。 | Weak passwords leave you vulnerable to attack. | 太簡單的密碼會讓你容易遭到攻擊。
  - phrase | fall for | 上……的當 | 後面接謊言或騙局。如果接的是人，意思就變成「愛上」。 | I can't believe I fell for that trick. | 真不敢相信我竟然中了那一招。
  - phrase | hang up | 掛斷電話 | 掛某人的電話是 hang up on someone。hang on 則相反，是「別掛，稍等」。 | She hung up without saying goodbye. | 她沒說再見就掛了電話。
  - grammar | recommend / insist that + S + V | 建議、堅持某人應該…… | 表示建議或要求的動詞後面，that 子句省略了 should，所以不論主詞是誰都用原形動詞。 | The bank recommends that he change his password. | 銀行建議他更改密碼。
quizzes:
  - question: What does the last sentence suggest?
    options: [Emergencies are rare., It is always worth pausing to check., Lies take two minutes to tell.]
    answerIndex: 1
    feedback: 真的急事不會因為查證兩分鐘而耽誤，騙局卻會被拆穿，所以一定要先查證。
  - question: Experts recommend that she ____ the police.
    options: [called, calling, call]
    answerIndex: 2
    feedback: recommend that 後面省略了 should，動詞用原形。
