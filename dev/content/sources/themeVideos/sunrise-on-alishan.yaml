title: Sunrise on Alishan | 阿里山看日出
category: travel
level: intermediate
date: 2022-03-18
color: amber
pictures: sunrise-over-mountains locomotive
script: |
  # night | Four in the morning | alarm-clock hotel crescent-moon
  On Alishan, hotel guests crawl out of bed at four in the morning. | 在阿里山，旅館的住客清晨四點就爬下床。
  # night | Up the mountain | evergreen-tree mountain-railway evergreen-tree
  Wrapped in thick coats, they board a little red train in the dark. | 他們裹著厚外套，摸黑搭上紅色的小火車。
  # number | 1912 / Built to carry wood | locomotive wood
  The forest railway was built over a century ago to carry wood down the mountain. | 這條森林鐵路建於一百多年前，原本是為了把木材運下山。
  # hills | A sea of clouds | cloud mountain cloud
  At the top, a sea of clouds fills the valley below. | 到了山頂，雲海填滿了下方的山谷。
  # focus | Here it comes! | sunrise-over-mountains camera sparkles
  Everyone falls silent as the first golden light appears behind the peaks. | 當第一道金光從山峰後方出現，所有人都安靜了下來。
  # list | Ancient trees, Hot tea | evergreen-tree teacup-without-handle
  Afterward, you can wander among ancient trees and warm up with local tea. | 之後，你可以在神木之間漫步，再喝杯當地的茶暖暖身子。
  # talk | It was worth it! | woman-light sun
  Even if the weather is foggy, the trip is worth making. | 即使起了大霧，這一趟也值得。
explanations:
  - vocab | board | 登上（車、船、飛機） | 比 get on 正式，後面直接接交通工具。車站和機場的廣播常用這個字。 | We boarded the train at noon. | 我們中午上了火車。
  - phrase | warm up | 暖和起來 | 可以指讓身體變暖、把食物加熱，也可以指運動前的暖身。 | Come inside and warm up. | 進來暖暖身子吧。
  - grammar | be worth + V-ing | 值得…… | worth 後面接名詞或 V-ing，不接 to V，也不用被動。 | This museum is worth visiting. | 這間博物館值得參觀。
glossary:
  - a little red train | phrase | 一列紅色的小火車
  - ancient | adjective | 古老的（ancient trees：神木）
  - carry | verb | 運送
  - guest | noun | 住客
  - light | noun | 光
  - make | verb | 進行（make a trip：走一趟）
  - morning | noun | 清晨；早上
  - thick | adjective | 厚的
