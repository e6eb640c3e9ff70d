title: Emails That Get Answers | 讓人想回的電子郵件
category: work
level: intermediate
date: 2022-06-13
color: teal
pictures: e-mail laptop
script: |
  # room | A full inbox | inbox-tray laptop tired-face
  Busy people receive dozens of emails a day, so yours must be easy to answer. | 忙碌的人一天會收到幾十封電子郵件，所以你的信必須容易回覆。
  # focus | A clear subject line | label e-mail
  Start with a subject line that tells the reader exactly what you need. | 先寫一個能讓對方清楚知道你需要什麼的主旨。
  # steps | Purpose, Details, Deadline | bullseye memo spiral-calendar
  Get to the point in your first sentence, and add the details later. | 第一句就切入重點，細節之後再補充。
  If there is a deadline, give the date rather than saying that it is urgent. | 如果有期限，就寫出日期，而不是只說很緊急。
  # talk | Could you confirm by Friday? | woman-light spiral-calendar
  For example, you might write, "Could you confirm the schedule by Friday?" | 例如，你可以寫：「能請您在星期五前確認時程嗎？」
  # list | The name, The file | identification-card paperclip
  Before sending it, check the name and make sure that the file is attached. | 寄出之前，檢查對方的名字，並確定檔案已經附上。
  # focus | Short is polite | incoming-envelope thumbs-up-light
  A short, clear message shows that you respect the reader's time. | 簡短清楚的訊息，表示你尊重對方的時間。
explanations:
  - vocab | attach | 附上 | 商業書信常寫 I have attached the report。名詞 attachment 是「附件」。 | I have attached the price list. | 我已附上價目表。
  - phrase | get to the point | 切入重點 | point 是「重點」。直接對別人這樣說會顯得不耐煩，用在自己身上比較安全。 | Let me get to the point. | 我就直接說重點了。
  - grammar | by + 時間 | 在……之前 | by 是「最晚在那時完成」，until 是「一直持續到那時」。交件期限要用 by。 | Please reply by Monday. | 請在星期一之前回覆。
glossary:
  - add | verb | 補充
  - answer | verb | 回覆
  - busy | adjective | 忙碌的
  - by | preposition | 在……之前
  - check | verb | 檢查
  - give | verb | 給；寫出
  - send | verb | 寄出
  - show | verb | 表示
