title: The Secret of Stinky Tofu | 臭豆腐的祕密
category: food
level: intermediate
date: 2024-05-20
color: purple
pictures: fried-tofu nose-light
script: |
  # night | What is that smell? | red-paper-lantern nose-light red-paper-lantern
  You will probably smell stinky tofu long before you see it. | 你很可能還沒看到臭豆腐，就老遠先聞到了。
  # steps | Vegetables, Months in a jar, Add tofu | leafy-green jar white-large-square
  Its secret is a liquid made from vegetables that have been left in jars for months. | 它的祕密是一種滷水，用在缸裡放了好幾個月的蔬菜製成。
  # focus | Friendly bacteria | microbe microscope
  When fresh tofu is soaked in it, bacteria break down the protein. | 新鮮豆腐泡進去之後，細菌會分解其中的蛋白質。
  This process creates both the powerful smell and the rich taste. | 這個過程同時造就了濃烈的氣味和豐富的滋味。
  # list | Fried, Spicy, With cabbage | fried-tofu hot-pepper leafy-green
  Beginners should try it fried, with sweet and sour cabbage on the side. | 第一次吃的人應該試試炸的，再配上酸酸甜甜的泡菜。
  # list | France, Japan, Taiwan | cheese-wedge beans fried-tofu
  Many cultures have a similar food, such as blue cheese in France. | 許多文化都有類似的食物，例如法國的藍紋起司。
  # talk | One more plate, please! | man-light fried-tofu
  So be brave, take a bite, and let your tongue decide. | 所以勇敢一點，咬一口，讓你的舌頭來決定吧。
explanations:
  - vocab | soak | 浸泡 | 把東西放在液體裡一段時間，用 soak ... in。被雨淋到濕透可以說 get soaked。 | Soak the beans in water overnight. | 把豆子泡水一整晚。
  - phrase | break down | 分解 | 接受詞時是「分解」；主詞是車子或機器時，則是「故障」。 | Plastic takes years to break down. | 塑膠要很多年才會分解。
  - grammar | be made from | 由……製成 | 看不出原料原本的樣子時用 made from；還看得出材質時用 made of。 | Tofu is made from soybeans. | 豆腐是黃豆做的。
glossary:
  - cabbage | noun | 高麗菜；泡菜
  - leave | verb | 放置
  - long | adverb | 很久
  - make | verb | 製成
  - smell | verb | 聞到；（名詞）氣味
  - take | verb | 咬（take a bite：咬一口）
  - taste | noun | 滋味
