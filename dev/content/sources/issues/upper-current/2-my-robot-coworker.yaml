title: My Robot Coworker | 我的 AI 同事
color: purple
pictures: robot briefcase
script: |
  # room | A new colleague | woman-office-worker-light laptop robot
  When our manager announced that an artificial intelligence assistant would be joining the team, I was skeptical. | 主管宣布將有一位人工智慧助理加入團隊時，我心存懷疑。
  # focus | Will I be replaced? | worried-face briefcase red-question-mark
  Having spent eight years translating contracts, I feared that my skills would soon become obsolete. | 翻譯合約八年的我，擔心自己的技能很快就會被淘汰。

  # number | 30 sec / instead of an afternoon | stopwatch page-facing-up
  To my surprise, the software could draft in seconds what normally took me an entire afternoon. | 令我驚訝的是，平常要花我一整個下午的稿子，這套軟體幾秒鐘就能擬好。
  # list | Summaries, Formatting, Routine email | memo bookmark-tabs e-mail
  It handled tedious tasks without complaint, and before long I took its accuracy for granted. | 它毫無怨言地處理繁瑣的工作，不久我就把它的準確視為理所當然。

  # talk | I am completely sure! | robot scroll
  Then, one hectic Friday, it confidently quoted a regulation that did not exist. | 後來在一個忙亂的星期五，它信心十足地引用了一條根本不存在的法規。
  # focus | Caught just in time | magnifying-glass-tilted-left warning page-with-curl
  If a colleague had not spotted the error, we would have lost an important client. | 要不是同事發現了這個錯誤，我們早就失去一位重要客戶了。
  It turned out that such systems predict plausible sentences, which are not necessarily true. | 原來這類系統預測的是看似合理的句子，而那些句子未必是真的。

  # steps | It drafts, I verify, I decide | robot magnifying-glass-tilted-left check-mark-button
  These days, I treat it like a talented intern whose work I always verify. | 現在，我把它當成一位有才華的實習生，它做的東西我一定會查證。
  # room | More time for people | woman-office-worker-light handshake man-office-worker-light
  I devote the hours I save to negotiating with clients and understanding their concerns. | 我把省下的時間用來和客戶協商，了解他們的顧慮。
  # focus | Judgment matters | brain balance-scale sparkles
  Nobody can guarantee what my profession will look like in ten years, so I keep learning to adapt. | 沒有人能保證十年後我這一行會是什麼樣子，所以我不斷學習適應。
  For now, the machine supplies the speed, while the judgment and the responsibility remain mine. | 就目前而言，機器提供速度，判斷和責任則仍然在我身上。
words:
  - skeptical | adjective | 懷疑的 | face-with-raised-eyebrow
  - tedious | adjective | 繁瑣乏味的 | yawning-face
  - verify | verb | 查證 | magnifying-glass-tilted-left
  - negotiate | verb | 協商 | handshake
  - obsolete | adjective | 過時的；被淘汰的 | floppy-disk
explanations:
  - vocab | plausible | 看似合理的 | 指聽起來說得通，但不保證是真的。常搭配 explanation、excuse；possible 則只表示「有可能」。 | His excuse sounded plausible. | 他的藉口聽起來滿合理的。
  - phrase | for granted | （視為）理所當然 | 完整的說法是 take + 受詞 + for granted，指因為太習慣而不再珍惜或不再懷疑。 | We often take clean water for granted. | 我們常把乾淨的水視為理所當然。
  - phrase | turn out | 結果是；原來 | It turns out that ... 用來帶出和原先想法不同的事實，也可以說 turn out to be。 | The rumor turned out to be false. | 那個傳聞原來是假的。
  - grammar | If + had p.p., would have p.p. | 與過去事實相反的假設 | if 子句用過去完成式，主要子句用 would have + 過去分詞。課文的事實是：同事發現了錯誤，客戶沒有流失。 | If I had left earlier, I would have caught the train. | 如果我早點出門，就趕得上火車了。
quizzes:
  - question: What changed the way the writer uses the assistant?
    options: [It invented a regulation., It worked too slowly., It refused a task.]
    answerIndex: 0
    feedback: 它引用了 a regulation that did not exist，從此作者每次都會查證。
  - question: If she had not checked, we ____ the client.
    options: [will lose, would have lost, had lost]
    answerIndex: 1
    feedback: 與過去事實相反的假設，主要子句用 would have + 過去分詞。
