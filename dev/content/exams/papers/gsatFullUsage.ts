import {
  createBankBlank,
  createBlank,
  createChoice,
  createStandaloneGroups,
  joinParagraphs,
} from '../itemBuilders';
import type { SampleSection } from '../SamplePaper';

const vocabulary: SampleSection = {
  name: '詞彙題',
  instructions: '選出最適合填入空格的字詞。',
  skill: 'reading',
  itemPoints: 1,
  groups: createStandaloneGroups(
    createChoice(
      'After three months without rain, water became so ______ that the city had to cut off the supply two days a week.',
      ['shallow', 'vague', 'scarce', 'humble'],
      'C',
      '三個月沒下雨、每週得停水兩天，可見水很「稀少」（scarce）。shallow「淺的」講的是深度而非供應量；vague 模糊的；humble 謙虛的。',
    ),
    createChoice(
      'The outdoor concert has been ______ until next Saturday because a typhoon is approaching.',
      ['postponed', 'withdrawn', 'dismissed', 'abandoned'],
      'A',
      'postpone... until... 是「把……延期到……」。withdraw 撤回；dismiss 解散；abandon 放棄，都沒有「改期舉行」的意思。',
    ),
    createChoice(
      'Mia was ______ to lend her camera to her brother, since he had already broken two of her things this year.',
      ['eager', 'qualified', 'destined', 'reluctant'],
      'D',
      '弟弟已經弄壞她兩樣東西，所以她「不情願」借相機：be reluctant to V。eager 渴望的；qualified 有資格的；destined 注定的。',
    ),
    createChoice(
      'The police had to let the suspect go because there was not enough ______ to link him to the crime.',
      ['permission', 'evidence', 'sympathy', 'pressure'],
      'B',
      '能把嫌犯和案件連在一起的是「證據」（evidence，不可數）。permission 許可；sympathy 同情；pressure 壓力。',
    ),
    createChoice(
      'It was no accident. The security video shows that the man ______ scratched the car with his key.',
      ['scarcely', 'deliberately', 'mutually', 'carelessly'],
      'B',
      '前句說「這不是意外」，所以是「故意地」（deliberately）。carelessly「不小心地」與前句矛盾；scarcely 幾乎不；mutually 互相。',
    ),
    createChoice(
      'The twins look so much alike that even their teachers can hardly ______ one from the other.',
      ['interpret', 'estimate', 'substitute', 'distinguish'],
      'D',
      'distinguish A from B 是「分辨 A 和 B」。interpret 詮釋；estimate 估計；substitute 替代（搭配 for）。',
    ),
    createChoice(
      'Please handle this box with care. The glass ornaments inside are extremely ______.',
      ['fragile', 'flexible', 'durable', 'portable'],
      'A',
      '要小心搬運是因為玻璃飾品「易碎」（fragile）。flexible 有彈性的；durable 耐用的；portable 可攜帶的。',
    ),
    createChoice(
      'Thanks to its ______ for honest prices, the small repair shop attracts customers without ever advertising.',
      ['appetite', 'obligation', 'reputation', 'admission'],
      'C',
      'a reputation for... 是「以……聞名的好名聲」，所以不打廣告也有客人。appetite 食慾；obligation 義務；admission 入場許可。',
    ),
    createChoice(
      'Dark surfaces ______ more sunlight than pale ones, which is why a black car heats up faster in summer.',
      ['reflect', 'absorb', 'release', 'resist'],
      'B',
      '黑色的車熱得快，是因為深色表面「吸收」（absorb）較多陽光。reflect「反射」意思相反；release 釋放；resist 抵抗。',
    ),
    createChoice(
      'After hours of arguing, the two sides reached a ______: each would give up part of what it had demanded.',
      ['consequence', 'destination', 'peak', 'compromise'],
      'D',
      '冒號後說明雙方各退一步，這就是「妥協」：reach a compromise。consequence 後果；destination 目的地；peak 高峰。',
    ),
  ),
};

const cloze: SampleSection = {
  name: '綜合測驗',
  instructions: '依照文意，為每個空格選出最適當的選項。',
  skill: 'reading',
  itemPoints: 1,
  groups: [
    {
      passage: joinParagraphs(
        'Visitors to Taiwan are often puzzled when they hear classical music in the street and see people rush out of their homes. The tune, it {{1}}, comes from a garbage truck. Instead of leaving their bags on the sidewalk, residents are required to hand them to the collectors {{2}}.',
        'The system was introduced in the 1990s, {{3}} piles of trash on street corners were attracting rats and flies. It has certainly made cities cleaner. {{4}}, it is not convenient for everyone: those who work late may miss the truck for days. Still, many people have come to enjoy the wait, {{5}} it as a chance to chat with their neighbors.',
      ),
      items: [
        createBlank(
          ['turns out', 'takes over', 'gives in', 'sets off'],
          'A',
          'it turns out 是「原來、結果是」，用來揭曉令人意外的答案。take over 接管；give in 屈服；set off 出發。',
        ),
        createBlank(
          ['by chance', 'in vain', 'in person', 'at random'],
          'C',
          '垃圾不能留在人行道上，要「親自」（in person）交給清潔隊員。by chance 偶然；in vain 白費力氣；at random 隨機。',
        ),
        createBlank(
          ['which', 'what', 'whose', 'when'],
          'D',
          '先行詞 the 1990s 是時間，後面的子句結構完整，要用關係副詞 when。',
        ),
        createBlank(
          ['Therefore', 'However', 'Likewise', 'For example'],
          'B',
          '前句講優點（城市變乾淨），後句講缺點（不方便），語氣轉折，用 However。',
        ),
        createBlank(
          ['regarding', 'regarded', 'regards', 'to be regarded'],
          'A',
          '兩個動作之間沒有連接詞，用分詞構句；主詞 many people 主動「把它視為」，所以用現在分詞 regarding。',
        ),
      ],
    },
    {
      passage: joinParagraphs(
        'Have you ever walked into a room and forgotten why you went there? Psychologists call this the "doorway effect." In one experiment, volunteers carried objects hidden in a box. Those who passed through a door were more likely to forget what they were carrying than those who walked the same {{1}} within a single room.',
        'One explanation is that the brain divides experience into episodes, much {{2}} a book is divided into chapters. A doorway signals that one episode has ended, so the brain clears away old information to {{3}} whatever comes next. Not until we return to the first room {{4}} what we wanted, and sometimes not even then. Annoying as such moments are, they are {{5}} normal and are no cause for worry.',
      ),
      items: [
        createBlank(
          ['height', 'weight', 'distance', 'volume'],
          'C',
          '實驗比較的是「走一樣的距離」但有沒有穿過門：walk the same distance。height 高度；weight 重量；volume 容量。',
        ),
        createBlank(
          ['so', 'as', 'than', 'that'],
          'B',
          'much as + 子句表示「就像……一樣」，把大腦切分經驗比喻成書分章節。',
        ),
        createBlank(
          ['put an end to', 'look down on', 'get rid of', 'make room for'],
          'D',
          '清掉舊資訊是為了「騰出空間給」接下來的事：make room for。put an end to 終止；look down on 輕視；get rid of 擺脫。',
        ),
        createBlank(
          ['do we recall', 'we recall', 'we do recall', 'recall we'],
          'A',
          'Not until... 放句首時，主要子句要倒裝，助動詞 do 移到主詞前：do we recall。',
        ),
        createBlank(
          ['hardly', 'falsely', 'perfectly', 'formerly'],
          'C',
          '後面說「不必擔心」，可見這「完全」正常：perfectly normal。hardly「幾乎不」意思相反；falsely 錯誤地；formerly 以前。',
        ),
      ],
    },
  ],
};

const wordBank: SampleSection = {
  name: '文意選填',
  instructions: '依照文意，從十個選項中為每個空格選出最適當者。每個選項只用一次。',
  skill: 'reading',
  itemPoints: 1,
  groups: [
    {
      passage: joinParagraphs(
        'Before refrigerators were invented, ice was a {{1}} that only the rich could afford in warm countries. In 1806, a young Boston merchant named Frederic Tudor came up with a bold plan: he would cut ice from frozen ponds and {{2}} it to the Caribbean. Newspapers {{3}} the idea, and no shipowner would take the cargo, so Tudor had to buy a vessel of his own.',
        'The first voyage was a financial {{4}}. The ice arrived, but there was nowhere to store it, and the islanders, who were not {{5}} with it, had no idea what it was for. Tudor could only watch his fortune {{6}} in the tropical sun. Over the next few years, he was even jailed for his debts.',
        'Yet he was too {{7}} to quit. He discovered that sawdust, which was {{8}} at local mills and cost almost nothing, kept ice frozen for months. To create {{9}}, he offered free cold drinks, certain that no one who had tried them would go back to warm ones. His efforts finally {{10}}. By the 1830s, his ships were sailing as far as India, and he had become known as the "Ice King."',
      ),
      optionBank: [
        'abundant',
        'demand',
        'disaster',
        'familiar',
        'luxury',
        'made fun of',
        'melt',
        'paid off',
        'stubborn',
        'transport',
      ],
      items: [
        createBankBlank('E', '冠詞 a 後面接名詞；只有富人買得起的東西是「奢侈品」（luxury）。'),
        createBankBlank('J', '與 cut 並列，需要原形動詞；transport... to... 是「把……運送到……」。'),
        createBankBlank(
          'F',
          '需要過去式的及物動詞片語；沒有船主肯載，報紙也「嘲笑」（made fun of）這個點子。',
        ),
        createBankBlank('C', '後文說冰沒地方放、也沒人會用，所以首航是財務上的「災難」（disaster）。'),
        createBankBlank('D', 'be familiar with 是「熟悉」；島民不熟悉冰，所以不知道它的用途。'),
        createBankBlank(
          'G',
          '感官動詞 watch + 受詞 + 原形動詞；他的財產就是冰，在熱帶陽光下「融化」（melt）。',
        ),
        createBankBlank('I', 'too + 形容詞 + to V 是「太……而不」；他太「固執」（stubborn），不肯放棄。'),
        createBankBlank('A', '木屑幾乎不用錢，因為在鋸木廠裡「多得是」（abundant）。'),
        createBankBlank('B', '免費請人喝冷飲是為了創造「需求」：create demand。'),
        createBankBlank('H', 'pay off 是「（努力）得到回報」，下一句的成功就是證明。'),
      ],
    },
  ],
};

const discourse: SampleSection = {
  name: '篇章結構',
  instructions: '從五個句子中選出最適合填入各空格者，使文章通順。有一個句子用不到。',
  skill: 'reading',
  itemPoints: 2,
  groups: [
    {
      passage: joinParagraphs(
        'In almost any park, you can find a narrow dirt trail cutting across the grass, not far from a perfectly good sidewalk. {{1}} The name fits, for they show where people want to go rather than where they are told to go.',
        'Such a trail begins when one person takes a shortcut and flattens the grass. {{2}} Each of them makes it a little clearer, until the soil is bare and nothing grows there.',
        'For a long time, park managers treated these trails as damage and fought them with fences and warning signs. {{3}} People simply stepped around the barriers and wore new trails beside the old ones.',
        'Today, some designers take the opposite approach. At several universities, they have left new lawns without any sidewalks for the first year. {{4}} The result is a network of walkways that students actually use.',
      ),
      optionBank: [
        'These measures, however, rarely worked.',
        'Only after footprints had revealed the favorite routes did they pave them.',
        'As a result, most universities have banned walking on the grass.',
        'Urban planners call tracks like this "desire paths."',
        'Later walkers notice the faint line and follow it.',
      ],
      items: [
        createBankBlank(
          'D',
          '下一句的 The name 表示空格裡出現了一個名稱，也就是 "desire paths"（期望路線）。',
        ),
        createBankBlank(
          'E',
          '下一句的 Each of them 指 Later walkers，it 指 the faint line，說明小徑如何越踩越明顯。',
        ),
        createBankBlank(
          'A',
          'These measures 指前句的圍籬與警告標誌；下一句說大家繞過障礙，正是「很少奏效」的說明。',
        ),
        createBankBlank(
          'B',
          '先不鋪路，等腳印顯示出常走的路線才鋪，結果才會是學生真正會走的步道。(C) 與「相反的做法」矛盾。',
        ),
      ],
    },
  ],
};

export const gsatFullUsageSections = [vocabulary, cloze, wordBank, discourse];
