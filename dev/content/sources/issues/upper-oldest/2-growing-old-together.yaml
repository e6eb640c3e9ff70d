title: Growing Old Together | 一起變老
color: teal
pictures: old-woman-light house-with-garden
script: |
  # number | 1 in 5 / is 65 or older | old-man-light bar-chart
  Roughly one in five people in Taiwan is now aged sixty-five or older. | 如今在台灣，大約每五個人就有一人年滿六十五歲。
  # list | Longer lives, Fewer babies | birthday-cake baby-bottle
  Life expectancy has risen steadily, whereas the birth rate has declined to one of the lowest in the world. | 平均壽命穩定上升，出生率卻已降到全球最低之列。
  # focus | A shrinking workforce | chart-decreasing hospital coin
  Consequently, a shrinking workforce must support growing spending on pensions and medical care. | 因此，日益萎縮的勞動人口必須支撐不斷增加的年金與醫療支出。

  # room | The quiet problem | television old-man-light mantelpiece-clock
  Statistics, however, fail to capture a quieter threat, which is the isolation of those who live alone. | 然而統計數字呈現不出一個更無聲的威脅，那就是獨居者的孤立。
  Research has linked chronic loneliness to depression, heart disease, and memory loss. | 研究發現，長期的孤獨與憂鬱、心臟病和記憶衰退有關。

  # steps | A spare room, Lower rent, Good company | bed coin people-hugging
  One promising experiment pairs seniors who have spare rooms with students who struggle to pay rent. | 有一項令人期待的實驗，是把有空房的長者和付不太起房租的學生配對。
  In exchange for affordable housing, the young tenants offer a few hours of companionship each week. | 年輕房客每週提供幾小時的陪伴，換取負擔得起的住處。
  # room | Learning to live together | old-woman-light steaming-bowl student-light
  Conflicts are inevitable, especially when one roommate gets up just as the other is going to bed. | 衝突在所難免，尤其是一位室友起床時，另一位才正要上床睡覺。
  # list | Video calls, Family recipes | mobile-phone pot-of-food
  Yet once they get used to sharing a kitchen, many discover that the benefits are mutual. | 不過一旦習慣共用廚房，許多人就會發現彼此都受益。

  # hills | Still needed | old-man-light seedling student-light
  Such programs will not reverse the trend, but they challenge the stereotype that retirement means dependence. | 這類計畫無法扭轉趨勢，卻挑戰了「退休就等於依賴別人」的刻板印象。
  However old we grow, we all need to feel that somebody is counting on us. | 不論年紀多大，我們都需要感覺到有人正依靠著自己。
words:
  - decline | verb | 下降 | chart-decreasing
  - isolation | noun | 孤立 | desert-island
  - tenant | noun | 房客 | key
  - mutual | adjective | 互相的 | handshake
  - pension | noun | 年金；退休金 | money-bag
  - statistics | noun | 統計數字 | bar-chart
  - conflict | noun | 衝突 | crossed-swords
  - retirement | noun | 退休 | beach-with-umbrella
explanations:
  - vocab | inevitable | 無可避免的 | 表示一定會發生、躲也躲不掉。常見句型是 It is inevitable that ...，副詞是 inevitably。 | Some mistakes are inevitable. | 有些錯誤是無可避免的。
  - phrase | in exchange for | 以換取 | for 後面放得到的東西，主要子句說的是付出的東西。 | He teaches English in exchange for meals. | 他教英文來換取三餐。
  - phrase | count on | 依靠；指望 | 比 rely on 口語，帶有信任的意味。 | You can always count on me. | 你永遠可以依靠我。
  - grammar | However + adj. + S + V | 不論多麼…… | 這裡的 however 等於 no matter how，形容詞或副詞要緊跟在後。它和第二段表示「然而」的 however 用法不同。 | However busy she is, she calls her father. | 不論多忙，她都會打電話給父親。
quizzes:
  - question: What do the students offer in return for cheaper housing?
    options: [Companionship, Medical care, Cooking lessons]
    answerIndex: 0
    feedback: 年輕房客每週提供 a few hours of companionship，也就是陪伴。
  - question: ____ tired he is, he never skips his walk.
    options: [Whatever, However, Although]
    answerIndex: 1
    feedback: 後面緊接形容詞、表示「不論多麼」的是 however。
