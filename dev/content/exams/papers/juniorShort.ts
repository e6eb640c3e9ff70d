import {
  createBlank,
  createChoice,
  createRowPicture,
  createStandaloneGroups,
  joinLines,
  joinParagraphs,
} from '../itemBuilders';
import type { SamplePaper } from '../SamplePaper';

export const juniorShort: SamplePaper = {
  id: 'junior-short-1',
  exam: 'junior_entrance',
  title: '會考英語 精簡卷 1',
  isShort: true,
  timeLimitMin: 25,
  scale: 'juniorGrade',
  speechSpeed: 0.75,
  sections: [
    {
      name: '閱讀單題',
      instructions: '依題意選出一個正確或最佳的答案。',
      skill: 'reading',
      itemPoints: 1,
      groups: [
        {
          picture: {
            backdrop: 'indoor',
            sprites: [
              ['chair', 250, 290, 280],
              ['cat', 480, 340, 180],
              ['window', 520, 130, 160],
            ],
          },
          items: [
            createChoice(
              'Look at the picture. The cat is ______ the chair.',
              ['on', 'under', 'next to', 'above'],
              'C',
              '貓在椅子「旁邊」，用 next to。on 在……上面；under 在……下面；above 在……上方。',
            ),
          ],
        },
        ...createStandaloneGroups(
          createChoice(
            'I did not eat breakfast or lunch today, so I am very ______ now.',
            ['hungry', 'full', 'lucky', 'polite'],
            'A',
            '早餐和午餐都沒吃，所以很「餓」（hungry）。full 飽的；lucky 幸運的；polite 有禮貌的。',
          ),
          createChoice(
            'When the phone rang last night, Dad ______ a shower, so he did not hear it.',
            ['takes', 'has taken', 'will take', 'was taking'],
            'D',
            '昨晚電話響的那一刻，爸爸「正在」洗澡，用過去進行式 was taking。',
          ),
          createChoice(
            'Tina ______ two hours making a birthday card for her grandma yesterday.',
            ['took', 'spent', 'cost', 'paid'],
            'B',
            '「人 + spend + 時間 + V-ing」表示花時間做某事。take 的句型是 It takes + 人 + 時間 + to V；cost 和 pay 用於金錢。',
          ),
        ),
      ],
    },
    {
      name: '閱讀題組',
      instructions: '閱讀後，依題意選出一個正確或最佳的答案。',
      skill: 'reading',
      itemPoints: 1,
      groups: [
        {
          passage: joinParagraphs(
            'Happy Farm',
            joinLines('Open: 9:00–17:00 (closed on Mondays)', 'Tickets: $200; $100 for children under 12'),
            joinLines(
              '10:00 Feed the sheep',
              '13:00 Make your own ice cream',
              '15:00 Ride a horse (not on rainy days)',
            ),
          ),
          items: [
            createChoice(
              'Mr. Wu is taking his 8-year-old son and his 14-year-old daughter to the farm. How much will the three tickets cost?',
              ['$300.', '$400.', '$500.', '$600.'],
              'C',
              '吳先生和 14 歲的女兒各 200 元，8 歲的兒子 100 元，共 500 元。',
            ),
            createChoice(
              'Lily gets to the farm at noon on a rainy Sunday. What can she do that day?',
              ['Make ice cream.', 'Feed the sheep.', 'Ride a horse.', 'Nothing; the farm is closed.'],
              'A',
              '中午才到，已經錯過十點的餵羊；下雨天不能騎馬；農場只有週一休息。所以她能做冰淇淋。',
            ),
          ],
        },
        {
          passage:
            'Last month, Kevin found a wallet on the bus. There was a lot of money in it, and he thought of the new bike he {{1}} for so long. Then he saw a photo of an old woman and a little boy inside. "She must be worried," he thought. {{2}} he took the wallet to the police station. The next day, the woman called to thank him. The money was for her grandson\'s doctor. Kevin still has no new bike, but he {{3}}.',
          items: [
            createBlank(
              ['wants', 'had wanted', 'will want', 'is wanting'],
              'B',
              '撿到皮夾是過去的事，而他在那之前就想要腳踏車很久了，用過去完成式 had wanted。',
            ),
            createBlank(['Until', 'Or', 'If', 'So'], 'D', '他想到失主一定很擔心，「所以」把皮夾送到警察局。'),
            createBlank(
              [
                'is glad about what he did',
                'has kept all the money',
                'is still looking for her',
                'rides it to school every day',
              ],
              'A',
              '他還是沒有新車，「但是」很高興自己做對了事。錢已經歸還，失主也找到了，其他選項都與文意不合。',
            ),
          ],
        },
      ],
    },
    {
      name: '辨識句意',
      instructions: '依聽到的句子，選出符合描述的圖片。',
      skill: 'listening',
      itemPoints: 1,
      playLimit: 2,
      groups: [
        {
          script: ['W: The man is riding a bike.'],
          items: [
            createChoice(
              '',
              [
                createRowPicture('man-swimming-light'),
                createRowPicture('man-biking-light'),
                createRowPicture('man-running-light'),
              ],
              'B',
              'ride a bike 是「騎腳踏車」。(A) 是游泳，(C) 是跑步。',
            ),
          ],
        },
        {
          script: ['M: I had a sandwich and a glass of milk for breakfast.'],
          items: [
            createChoice(
              '',
              [
                createRowPicture('hamburger', 'glass-of-milk'),
                createRowPicture('sandwich', 'red-apple'),
                createRowPicture('sandwich', 'glass-of-milk'),
              ],
              'C',
              '要同時聽到 sandwich（三明治）和 milk（牛奶）兩樣東西。',
            ),
          ],
        },
      ],
    },
    {
      name: '基本問答',
      instructions: '依聽到的內容，選出最適合的回應。',
      skill: 'listening',
      itemPoints: 1,
      playLimit: 2,
      groups: [
        {
          script: ['M: How do you go to school every day?'],
          items: [
            createChoice(
              '',
              ['By bus.', 'At seven.', 'Very well.'],
              'A',
              'How do you go...? 問的是交通方式，回答 By bus。',
            ),
          ],
        },
        {
          script: ['W: You look tired. What happened?'],
          items: [
            createChoice(
              '',
              ['I am looking for my keys.', "You're welcome.", "I didn't sleep well."],
              'C',
              '對方問你為什麼看起來很累，回答「我沒睡好」。(A) 只是重複了 look 這個字。',
            ),
          ],
        },
      ],
    },
    {
      name: '言談理解',
      instructions: '依聽到的對話與問題，選出最適合的答案。',
      skill: 'listening',
      itemPoints: 1,
      playLimit: 2,
      groups: [
        {
          script: [
            'M: Excuse me. How long can I keep these books?',
            'W: Two weeks. May I see your card, please?',
            'M: Here you are.',
            'W: Question. Where are the man and the woman?',
          ],
          items: [
            createChoice(
              '',
              ['In a bookstore.', 'In a library.', 'In a bank.'],
              'B',
              '書可以留兩週，還要出示證件，可見是在圖書館借書。',
            ),
          ],
        },
        {
          script: [
            "W: Let's play basketball after school.",
            "M: I'd love to, but I have to take my dog to the doctor. How about tomorrow?",
            'W: Sure.',
            'M: Question. What will the boy do after school today?',
          ],
          items: [
            createChoice(
              '',
              ['Play basketball.', 'Do his homework with the girl.', 'Take his pet to a doctor.'],
              'C',
              '男孩說今天得帶狗去看醫生，籃球改到明天。',
            ),
          ],
        },
      ],
    },
  ],
};
