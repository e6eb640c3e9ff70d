title: When Coral Turns White | 珊瑚為什麼變白
category: nature
level: upper
date: 2024-08-14
color: indigo
pictures: coral tropical-fish
script: |
  # underwater | Cities under the sea | tropical-fish coral blowfish
  Coral reefs occupy a tiny fraction of the ocean, yet they support about a quarter of marine species. | 珊瑚礁只占海洋的極小部分，卻養活了大約四分之一的海洋物種。
  # steps | Sunlight, Algae, Food for coral | sun microbe coral
  Each coral is an animal that obtains most of its food from algae living in its tissue. | 珊瑚是動物，大部分的養分來自住在牠組織裡的藻類。
  # sea | Too warm for too long | sun thermometer water-wave
  When the water stays abnormally warm, the partnership collapses and the algae are expelled. | 當海水持續異常溫暖，這種合作關係就會瓦解，藻類也被排出體外。
  # focus | Pale, but still alive | white-heart coral hourglass-not-done
  The coral turns white and begins to starve, though it can recover provided that temperatures fall soon. | 珊瑚會變白並開始挨餓，不過只要水溫很快下降，牠仍然能復原。
  # underwater | Underwater gardeners | diving-mask coral seedling
  Scientists are breeding varieties that tolerate heat and planting them on damaged reefs. | 科學家正在培育耐熱的品種，再把它們種到受損的珊瑚礁上。
  # focus | Buying time | globe-showing-asia-australia timer-clock
  Such efforts buy time, but in the long run there is no substitute for cutting emissions. | 這些努力能爭取時間，但長遠來看，沒有任何方法能取代減少排放。
explanations:
  - vocab | tolerate | 耐受；容忍 | 指生物承受得住某種環境，或人容忍某種行為。形容詞是 tolerant。 | These plants tolerate dry soil. | 這些植物耐得住乾燥的土壤。
  - phrase | in the long run | 長遠來看 | 用來對比眼前的效果，相反的說法是 in the short run。 | Good shoes save money in the long run. | 長遠來看，買好鞋比較省錢。
  - grammar | provided that + S + V | 只要；前提是 | 比 if 正式，強調這是必要的條件，意思接近 as long as。 | You may dive here provided that you have a guide. | 只要有教練陪同，你就可以在這裡潛水。
glossary:
  - buy | verb | 爭取（buy time：爭取時間）
  - cut | verb | 減少
  - plant | verb | 種植
  - stay | verb | 持續
  - support | verb | 供養
  - yet | conjunction | 然而
