title: Catching the Wind | 追風發電
color: teal
pictures: wind-turbine high-voltage
script: |
  # sea | The Taiwan Strait | wind-face sailboat water-wave
  For generations, sailors dreaded the Taiwan Strait, where winter winds are squeezed between two mountainous coasts. | 世世代代的船員都畏懼台灣海峽，冬季的風在兩側多山的海岸之間受到擠壓。
  # steps | Strong wind, Turning blades, Clean power | wind-face wind-turbine light-bulb
  What once made the crossing so dangerous is now regarded as a precious natural resource. | 昔日讓渡海如此危險的東西，如今被視為珍貴的天然資源。
  # sea | Offshore wind farms | wind-turbine wind-turbine wind-turbine
  Hundreds of turbines stand off the western shore, generating electricity for homes and factories. | 數百座風機矗立在西部外海，為家庭和工廠發電。

  # number | Over 90% / of energy is imported | ship oil-drum
  The motivation is obvious, given that the island imports well over ninety percent of its energy. | 這座島的能源遠超過九成仰賴進口，動機可想而知。
  # city | Customers want green power | factory seedling handshake
  Exporters are also under pressure from international buyers to cut their carbon emissions. | 出口商也承受著國際買家要求減少碳排放的壓力。

  # list | Windy winters, Calm summers | wind-face sun
  Nevertheless, the wind tends to be weakest in summer, precisely when demand reaches its peak. | 然而風力往往在夏天最弱，偏偏那正是用電的高峰。
  Solar panels and giant batteries will have to make up for the shortage. | 這個缺口得靠太陽能板和大型電池來彌補。
  # sea | Sharing the sea | motor-boat wind-turbine dolphin
  Meanwhile, fishing communities are demanding compensation for the loss of their traditional grounds. | 同時，漁村也要求補償他們失去的傳統漁場。
  Biologists worry that construction noise may disturb the endangered white dolphins living nearby. | 生物學家擔心，施工噪音可能干擾棲息在附近的瀕危白海豚。

  # underwater | A curtain of bubbles | bubbles dolphin bubbles
  In response, developers surround their work sites with curtains of bubbles that weaken the sound. | 為此，開發商在工區四周圍起氣泡幕來減弱聲音。
  # focus | Finding a balance | balance-scale seedling high-voltage
  No source of power is free of consequences, so every project involves compromise. | 沒有一種電力來源毫無代價，所以每項計畫都少不了妥協。
  The real test is whether the transition can be fair as well as fast. | 真正的考驗在於，這場轉型能不能既快速又公平。
words:
  - generate | verb | 產生；發（電） | high-voltage
  - emission | noun | 排放（物） | factory
  - endangered | adjective | 瀕臨絕種的 | dolphin
  - compromise | noun | 妥協 | handshake
  - resource | noun | 資源 | gem-stone
  - import | verb | 進口 | ship
  - compensation | noun | 補償 | money-bag
  - peak | noun | 高峰 | mountain
explanations:
  - vocab | transition | 轉型；過渡 | 指從一種狀態逐步轉變到另一種，常用 the transition from A to B。「能源轉型」就是 energy transition。 | The transition from school to work can be hard. | 從學校過渡到職場可能很辛苦。
  - phrase | make up for | 彌補 | 用別的東西補足缺少或失去的部分，正式的說法是 compensate for。 | We worked late to make up for lost time. | 我們工作到很晚，好彌補耽誤的時間。
  - phrase | under pressure | 承受壓力 | 壓力的來源用 from，被要求做的事用 to V。 | The city is under pressure to act. | 市府正承受著必須採取行動的壓力。
  - grammar | What + V ... + is ... | what 引導的名詞子句 | what 等於 the thing that，整個子句當主詞，通常視為單數。這種寫法能把重點留到句尾。 | What worries me is the cost. | 讓我擔心的是成本。
quizzes:
  - question: Why is wind power alone not enough?
    options: [It is weakest when demand is highest., It must be imported., It only works at night.]
    answerIndex: 0
    feedback: 夏天用電最多，風卻 weakest in summer，所以需要太陽能和電池補足。
  - question: ____ once frightened sailors now lights our homes.
    options: [That, What, Which]
    answerIndex: 1
    feedback: 前面沒有先行詞，子句又缺主詞，要用 what。
