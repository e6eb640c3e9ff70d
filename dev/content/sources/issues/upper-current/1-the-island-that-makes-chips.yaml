title: The Island That Makes Chips | 晶片之島
color: amber
pictures: microchip laptop
script: |
  # list | Phones, Cars, Data centers | mobile-phone automobile desktop-computer
  Whether you are checking your phone or starting a car, you probably depend on a chip made in Taiwan. | 不論是滑手機還是發動汽車，你很可能都仰賴著台灣製造的晶片。
  # focus | Small island, huge share | globe-showing-asia-australia microchip chart-increasing
  Despite its size, the island manufactures the vast majority of the world's most advanced semiconductors. | 這座島雖然不大，卻製造了全球絕大多數最先進的半導體。

  # number | 1976 / Learning from abroad | airplane-departure books
  The story dates back to 1976, when a team of young engineers was sent to America for training. | 故事要追溯到 1976 年，當時一群年輕工程師被派往美國受訓。
  # steps | You design, We build, They sell | triangular-ruler factory package
  A decade later, a new company adopted a bold strategy: it would only produce chips designed by others. | 十年後，一家新公司採取了大膽的策略：只生產別人設計的晶片。
  Since it never competed with its clients, they trusted it with their most valuable secrets. | 由於它從不和客戶競爭，客戶便放心把最珍貴的機密交給它。

  # room | Cleaner than a hospital | lab-coat microchip microscope
  The work demands extraordinary precision, as a single particle of dust can ruin a circuit. | 這項工作要求極高的精密度，因為一粒灰塵就能毀掉一個電路。
  # city | A network of suppliers | factory delivery-truck office-building
  Not only are the factories spotless, but they are also surrounded by hundreds of specialized suppliers. | 這些工廠不僅一塵不染，周圍還聚集了數百家專業供應商。

  # list | Water, Electricity, Talent | droplet high-voltage graduation-cap
  Success comes at a price, however, because the industry consumes enormous amounts of water and electricity. | 然而成功是有代價的，因為這個產業消耗大量的水和電。
  # hills | The drought of 2021 | sun articulated-lorry sheaf-of-rice
  During a severe drought in 2021, some farms went without irrigation while trucks delivered water to factories. | 2021 年嚴重乾旱期間，部分農田停止灌溉，水車卻一車車把水送進工廠。
  # focus | The next breakthrough | recycling-symbol droplet light-bulb
  Manufacturers now recycle much of their water, but demand continues to climb. | 製造商如今回收大部分的用水，但需求仍持續攀升。
  The next breakthrough may be making chips that are not just smaller, but more sustainable. | 下一個突破，也許是做出不只更小、而且更永續的晶片。
words:
  - manufacture | verb | 製造 | factory
  - strategy | noun | 策略 | puzzle-piece
  - precision | noun | 精密；精準 | bullseye
  - drought | noun | 乾旱 | desert
  - sustainable | adjective | 永續的 | seedling
explanations:
  - vocab | consume | 消耗 | 比 use 正式，強調用掉之後就沒有了。同字根的字有 consumer（消費者）和 consumption（消耗量）。 | Old refrigerators consume more energy. | 舊冰箱比較耗電。
  - phrase | date back to | 追溯到 | 後面接起源的年代。只要那件事物至今仍存在，就用現在式，也不用被動。 | The temple dates back to the eighteenth century. | 這座廟的歷史可追溯到十八世紀。
  - phrase | come at a price | 是有代價的 | 先肯定好處，再帶出負面影響，是議論文很好用的轉折句。 | Convenience often comes at a price. | 便利往往是有代價的。
  - grammar | Not only + 倒裝, but ... also | 不僅……，而且…… | Not only 放句首時，第一個子句要倒裝：把 be 動詞或助動詞移到主詞前面。but 之後的子句維持一般語序。 | Not only does she design chips, but she also teaches. | 她不僅設計晶片，還從事教學。
quizzes:
  - question: Why did clients trust the new company?
    options: [It offered the lowest prices., It did not compete with them., It was based in America.]
    answerIndex: 1
    feedback: 這家公司只代工、不設計自己的產品，it never competed with its clients。
  - question: Not only ____ water, but it also needs electricity.
    options: [the industry needs, needs the industry, does the industry need]
    answerIndex: 2
    feedback: Not only 在句首要倒裝；一般動詞借用 does，後面的動詞回到原形。
