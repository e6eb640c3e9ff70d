import {
  createBankBlank,
  createBlank,
  createChoice,
  createFillIn,
  createStandaloneGroups,
  joinParagraphs,
} from '../itemBuilders';
import type { SamplePaper } from '../SamplePaper';

export const gsatShort: SamplePaper = {
  id: 'gsat-short-1',
  exam: 'gsat',
  title: '學測英文 精簡卷 1',
  isShort: true,
  timeLimitMin: 50,
  scale: 'gsat',
  sections: [
    {
      name: '詞彙題',
      instructions: '選出最適合填入空格的字詞。',
      skill: 'reading',
      itemPoints: 1,
      groups: createStandaloneGroups(
        createChoice(
          'Leo tends to ______. When he says he waited for hours, it was probably ten minutes.',
          ['hesitate', 'exaggerate', 'negotiate', 'cooperate'],
          'B',
          '把十分鐘說成好幾個小時是「誇大」（exaggerate）。hesitate 猶豫；negotiate 協商；cooperate 合作。',
        ),
        createChoice(
          'The bridge is only ______; it will be taken down as soon as the new one is completed.',
          ['permanent', 'essential', 'accurate', 'temporary'],
          'D',
          '新橋蓋好就要拆，所以是「暫時的」（temporary）。permanent 永久的；essential 必要的；accurate 準確的。',
        ),
        createChoice(
          'A high fever and a sore throat are common ______ of the flu.',
          ['symptoms', 'remedies', 'formulas', 'portions'],
          'A',
          '發燒和喉嚨痛是流感的「症狀」（symptoms）。remedy 療法；formula 公式；portion 一份。',
        ),
        createChoice(
          'The change did not happen overnight. The village grew into a city ______, over almost a century.',
          ['instantly', 'abruptly', 'gradually', 'annually'],
          'C',
          '花了將近一世紀，是「逐漸地」（gradually）。instantly 立即；abruptly 突然；annually 每年一次。',
        ),
      ),
    },
    {
      name: '綜合測驗',
      instructions: '依照文意，為每個空格選出最適當的選項。',
      skill: 'reading',
      itemPoints: 1,
      groups: [
        {
          passage:
            'Sea otters have no thick layer of fat to keep them warm. {{1}}, they depend on their fur, {{2}} is the densest of any animal. The fur traps air and prevents cold water {{3}} the skin. Because dirty fur cannot hold air, otters spend hours a day cleaning it. If they {{4}} this task, they would soon die of cold.',
          items: [
            createBlank(
              ['Otherwise', 'Similarly', 'Instead', 'Finally'],
              'C',
              '海獺沒有厚脂肪，「而是」靠毛皮保暖，用 Instead 表示取代。',
            ),
            createBlank(
              ['which', 'that', 'it', 'what'],
              'A',
              '逗號後的非限定關係子句要用 which，不能用 that；用 it 則缺少連接詞。',
            ),
            createBlank(
              ['to reach', 'reached', 'of reaching', 'from reaching'],
              'D',
              'prevent + 受詞 + from V-ing 是「防止……做……」。',
            ),
            createBlank(
              ['neglect', 'neglected', 'will neglect', 'have neglected'],
              'B',
              '主要子句是 would + 原形動詞，屬於與現在事實相反的假設，if 子句用過去式。',
            ),
          ],
        },
      ],
    },
    {
      name: '文意選填',
      instructions: '依照文意，為每個空格選出最適當的選項。每個選項只用一次。',
      skill: 'reading',
      itemPoints: 1,
      groups: [
        {
          passage:
            'In Japan, a broken bowl is not always thrown away. It may be repaired through kintsugi, a traditional {{1}} in which the pieces are joined with tree sap and dusted with gold. Rather than {{2}} the cracks, the artist makes them shine. The work requires great {{3}}, since each layer takes days to dry. Because no two bowls break in the same way, every repaired piece is {{4}}, and some are considered more {{5}} than they were before the accident.',
          optionBank: ['hide', 'patience', 'technique', 'unique', 'valuable'],
          items: [
            createBankBlank('C', 'a traditional 後面接可數名詞；金繼是一種修補「技法」（technique）。'),
            createBankBlank('A', 'Rather than 後面可接原形動詞；不「隱藏」（hide）裂痕，反而讓它發亮。'),
            createBankBlank('B', '每一層都要好幾天才會乾，所以需要「耐心」（patience）。'),
            createBankBlank('D', '沒有兩個碗的破法相同，所以每一件都「獨一無二」（unique）。'),
            createBankBlank('E', 'more... than 中間放形容詞；有些修好後比原本更「有價值」（valuable）。'),
          ],
        },
      ],
    },
    {
      name: '篇章結構',
      instructions: '選出最適合填入各空格的句子。有一個句子用不到。',
      skill: 'reading',
      itemPoints: 2,
      groups: [
        {
          passage: joinParagraphs(
            'Most students prepare for a test by reading their notes again and again. {{1}} The words look familiar, so we assume that we know them.',
            'A better method is to close the book and try to recall the material. In one study, one group reread an article while another took practice tests on it. {{2}} A week later, however, the second group remembered far more.',
            'The lesson is that effort matters. {{3}} So if studying feels difficult, it may well be working.',
          ),
          optionBank: [
            'The harder the brain works to find a memory, the stronger that memory becomes.',
            'For this reason, teachers should give fewer tests.',
            'This habit feels effective, but the feeling is misleading.',
            'Five minutes afterward, the first group scored slightly higher.',
          ],
          items: [
            createBankBlank('C', 'This habit 指前句的反覆閱讀；下一句解釋為什麼這種感覺會誤導人。'),
            createBankBlank(
              'D',
              '下一句的 A week later, however 與 Five minutes afterward 形成對比，the second group 也呼應 the first group。',
            ),
            createBankBlank('A', '這句說明為什麼「費力」很重要，並帶出結論：覺得難，可能正表示有效。'),
          ],
        },
      ],
    },
    {
      name: '閱讀測驗',
      instructions: '閱讀文章後，選出最適當的答案。',
      skill: 'reading',
      itemPoints: 2,
      groups: [
        {
          passage: joinParagraphs(
            'During World War II, the American military studied bombers that had returned from battle. Bullet holes were concentrated on the wings and the body, while the engines had few. The obvious conclusion was to add armor where the holes were.',
            'The mathematician Abraham Wald saw it differently. Bullets, he reasoned, should strike all parts of a plane about evenly. If few returning planes had damaged engines, it was because planes hit there seldom came back. The holes marked the places where a bomber could be hit and still survive.',
            'The same trap, known as survivorship bias, catches us today. We hear about college dropouts who became billionaires and conclude that leaving school is a path to wealth. The far greater number who dropped out and struggled never make the headlines.',
          ),
          items: [
            createChoice(
              'Where would Wald most likely have added armor?',
              ['On the wings.', 'Around the engines.', 'Along the body.', 'Evenly on all parts.'],
              'B',
              '引擎中彈的飛機很少飛得回來，表示引擎才是要害，最需要裝甲。',
            ),
            createChoice(
              'Why does the author mention college dropouts?',
              [
                'To encourage students to start businesses.',
                'To explain how Wald was educated.',
                'To criticize the cost of going to college.',
                'To give a modern case of the same error.',
              ],
              'D',
              '末段開頭說同樣的陷阱今天仍然存在，輟學致富的故事就是倖存者偏差的現代例子。',
            ),
            createChoice(
              'Which advice best sums up the passage?',
              [
                'Consider the cases you cannot see.',
                'Learn only from those who succeed.',
                'Trust the most obvious explanation.',
                'Fix small problems before they grow.',
              ],
              'A',
              '兩個例子的錯誤都在於只看見「倖存者」，忽略了沒回來的飛機和沒成功的人。',
            ),
          ],
        },
      ],
    },
    {
      name: '混合題',
      instructions: '本大題包含填充與多選，請依各題說明作答。',
      skill: 'reading',
      itemPoints: 2,
      groups: [
        {
          passage: joinParagraphs(
            'The Library of Things lends tools, tents, and kitchen machines instead of books. Anyone over sixteen can join for free, and members may borrow up to three items a week.',
            'Volunteers inspect every item when it is returned, and on Saturdays they teach repair classes. "A drill spends most of its life in a closet," says the founder. "When we share, we save money and reduce waste."',
          ),
          items: [
            createFillIn(
              '從文章中選出一個單詞，並視需要變化字形，填入空格：\nEach returned item goes through an ______ by volunteers.',
              ['inspection'],
              '文中說 Volunteers inspect every item。冠詞 an 後面接名詞，所以把 inspect 改成 inspection。',
            ),
            {
              ...createChoice(
                'Which statements about the library are true?',
                [
                  'It mainly lends books.',
                  'Membership costs nothing.',
                  'Children of any age can join.',
                  'Members can borrow five items a week.',
                  'It offers classes on weekends.',
                ],
                'BE',
                '入會免費（join for free），週六有維修課。它借的不是書，會員須超過十六歲，每週最多借三件。',
              ),
              points: 4,
            },
          ],
        },
      ],
    },
    {
      name: '中譯英',
      instructions: '將中文句子譯成正確、通順、達意的英文。',
      skill: 'writing',
      itemPoints: 4,
      groups: createStandaloneGroups({
        type: 'translation',
        stem: '充足的睡眠在我們的健康中扮演重要的角色。',
        acceptedAnswers: [
          'Enough sleep plays an important role in our health.',
          'Getting enough sleep plays an important part in our health.',
          'Sufficient sleep plays a vital role in our health.',
          'Adequate sleep plays a significant role in our health.',
        ],
        explanation: '「在……中扮演重要的角色」是 play an important role in；主詞 sleep 不可數，動詞要加 s。',
      }),
    },
    {
      name: '英文作文',
      instructions: '依提示寫一篇英文作文，文長至少 120 個單詞。',
      skill: 'writing',
      itemPoints: 10,
      groups: createStandaloneGroups({
        type: 'essay',
        stem: '請寫一篇英文作文，文分兩段：第一段描述你犯過的一次錯誤或失敗的經驗；第二段說明你從中學到什麼。\n\nDescribe a mistake or a failure that you experienced, and explain what lesson you learned and how it changed you.',
        acceptedAnswers: [
          joinParagraphs(
            "Last spring, I was chosen to lead a group project for our science class. I believed that I could finish it faster by myself, so I ignored my teammates' ideas and left most of the work until the final week. Then I caught a bad cold. Nobody else understood my plan, and our presentation was a complete failure. When I saw my friends' disappointed faces, I felt so embarrassed that I could hardly apologize.",
            "That painful experience taught me two lessons. First, careful preparation matters more than confidence, so I now make a schedule and practice long before any exam or contest. Second, I realized that asking for help is not a weakness. In our next project, I listened to everyone's advice and shared the work, and we won first prize. Although I still regret my mistake, it has made me a more responsible person.",
          ),
        ],
        explanation:
          '第一段用過去式交代時間、經過與感受；第二段寫學到的教訓，並舉一個你後來如何改變的具體例子。',
      }),
    },
  ],
};
