title: Going Home by Rail | 搭高鐵返鄉
color: indigo
pictures: high-speed-train ticket
script: |
  # city | The long road south | automobile bus automobile
  When my father was a student, driving home to Kaohsiung could take all day during holidays. | 我爸爸還是學生時，連假開車回高雄可能要花上一整天。
  He remembers being stuck in traffic with nothing but a cold lunch box. | 他還記得塞在車陣裡，身邊只有一個冷掉的便當。
  # number | 2007 / The first trains run | high-speed-train party-popper
  Everything changed in 2007, when the high-speed rail opened. | 2007 年高鐵通車，一切都改變了。
  # number | 300 km/h / Top speed | bullet-train stopwatch
  Its trains travel at up to three hundred kilometers an hour. | 列車時速最高可達三百公里。
  The fastest ones complete the journey from Taipei in just over ninety minutes. | 最快的班次從台北出發，九十多分鐘就能跑完全程。

  # hills | Work here, live there | office-building high-speed-train house-with-garden
  Since then, the railway has changed the way people live and work. | 從那時起，這條鐵路改變了人們生活與工作的方式。
  Some passengers even commute between two cities every day. | 有些乘客甚至每天在兩個城市之間通勤。

  # night | Midnight ticket rush | alarm-clock mobile-phone ticket
  Before a long holiday, however, popular trains can sell out within minutes. | 不過在連假前，熱門班次可能幾分鐘內就賣光。
  # steps | Book early, Pack light, Be on time | spiral-calendar luggage watch
  It is wise to reserve a seat in advance and arrive at the platform early. | 事先訂位並提早到月台，才是明智的做法。

  # hills | The view from the window | sheaf-of-rice high-speed-train sun
  I always choose a window seat so that I can enjoy the scenery. | 我總是選靠窗的座位，好欣賞風景。
  As the rice fields fly past, I send my father a short message. | 稻田從窗外飛逝而過時，我傳了一則簡短的訊息給爸爸。
  # talk | I'm already here! | old-man-light automobile
  He replies that he has already been waiting at the station for an hour. | 他回覆說，他已經在車站等了一個小時。
words:
  - journey | noun | 旅程 | world-map
  - passenger | noun | 乘客 | seat
  - platform | noun | 月台 | station
  - scenery | noun | 風景 | national-park
  - reserve | verb | 預訂 | ticket
explanations:
  - vocab | commute | 通勤 | 指固定往返住家與公司或學校。也能當名詞，a long commute 是「很長的通勤路程」；通勤族是 commuter。 | She commutes to work by train. | 她搭火車通勤上班。
  - phrase | sell out | 賣光 | 主詞是票或商品。要說「已經賣完了」這個狀態，用 be sold out。 | The tickets sold out in ten minutes. | 票在十分鐘內就賣光了。
  - phrase | in advance | 事先；提前 | 通常放在句尾。要說提前多久，把時間放在前面：two weeks in advance。 | Please call us a day in advance. | 請提前一天打電話給我們。
  - grammar | have been + V-ing | 一直在…… | 現在完成進行式表示動作從過去持續到現在。接「多久」用 for，接「從何時開始」用 since。 | It has been raining since Monday. | 從星期一開始就一直在下雨。
quizzes:
  - question: What advice does the writer give to holiday travelers?
    options: [Drive at night., Reserve a seat early., Bring a lunch box.]
    answerIndex: 1
    feedback: 熱門班次很快就賣光，所以作者建議 reserve a seat in advance。
  - question: He has been waiting ____ an hour.
    options: [since, during, for]
    answerIndex: 2
    feedback: an hour 是一段時間，用 for；since 後面要接起點，例如 since noon。
