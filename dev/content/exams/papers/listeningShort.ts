import { createChoice, createRowPicture, createSpokenGroup } from '../itemBuilders';
import type { SamplePaper } from '../SamplePaper';

export const listeningShort: SamplePaper = {
  id: 'listening-short-1',
  exam: 'hs_listening',
  title: '高中英聽 精簡卷 1',
  isShort: true,
  timeLimitMin: 18,
  scale: 'listeningGrade',
  speechSpeed: 0.85,
  sections: [
    {
      name: '圖片聽解',
      instructions: '依聽到的內容作答。標示「多選」的題目有兩個答案。',
      skill: 'listening',
      itemPoints: 2.5,
      playLimit: 1,
      groups: [
        {
          script: [
            'W: I was going to get my sister a scarf or a book, but she has just started jogging, so I bought her something to wear on her feet. Which picture shows the gift?',
          ],
          items: [
            createChoice(
              '',
              [
                createRowPicture('scarf'),
                createRowPicture('closed-book'),
                createRowPicture('high-heeled-shoe'),
                createRowPicture('running-shoe'),
              ],
              'D',
              '圍巾和書是原本的打算；妹妹開始慢跑，所以買的是穿在腳上的慢跑鞋。',
            ),
          ],
        },
        createSpokenGroup({
          picture: {
            backdrop: 'outdoor',
            sprites: [
              ['deciduous-tree', 570, 260, 250],
              ['tent', 210, 280, 270],
              ['dog', 410, 385, 140],
            ],
          },
          prompt: 'M: Look at the picture. Choose the two statements that are true.',
          options: [
            'A tent has been set up outdoors.',
            'It is raining heavily.',
            'An animal is standing on the grass.',
            'Some campers are cooking a meal.',
          ],
          answerLetters: 'AC',
          explanation: '圖中有搭好的帳篷，草地上站著一隻狗。沒有下雨，也沒有任何人。',
        }),
      ],
    },
    {
      name: '對答',
      instructions: '選出最適當的回應。',
      skill: 'listening',
      itemPoints: 2.5,
      playLimit: 1,
      groups: [
        {
          script: ["M: Would you mind if I opened the window? It's getting stuffy in here."],
          items: [
            createChoice(
              '',
              [
                'Yes, I opened it.',
                'Not at all. Go ahead.',
                'No, it is not my stuff.',
                'Never mind. I forgive you.',
              ],
              'B',
              'Would you mind...? 問「介不介意」，同意時回答 Not at all。stuffy 是「悶」，與 stuff 無關。',
            ),
          ],
        },
        {
          script: ["W: I should have started this report a week ago. Now it's due tomorrow."],
          items: [
            createChoice(
              '',
              [
                'Good thing you started early.',
                'So how did the teacher like it?',
                'Sounds like a long night ahead.',
                'Then you still have a whole week.',
              ],
              'C',
              'should have started 表示「早該開始卻沒有」。明天就要交，所以回應「看來今晚有得熬了」。',
            ),
          ],
        },
      ],
    },
    {
      name: '簡短對話',
      instructions: '聽完對話後，選出最適當的答案。',
      skill: 'listening',
      itemPoints: 2.5,
      playLimit: 1,
      groups: [
        {
          script: [
            "W: Two tickets for the seven o'clock show, please.",
            "M: I'm afraid only the front row is left. There are plenty of good seats at nine thirty, though.",
            "W: That would end after the last bus. We'll just have to put up with sore necks.",
          ],
          items: [
            createChoice(
              'What will the woman most likely do?',
              [
                'Sit in the front row.',
                'See the later show.',
                'Take the next bus home.',
                'Go to see a doctor.',
              ],
              'A',
              '九點半那場會錯過末班車，她說只好忍受脖子痠，表示要坐七點那場的第一排。',
            ),
          ],
        },
        {
          script: [
            'M: I heard you quit the school band. I thought you loved playing the drums.',
            "W: I still do, and I miss everyone. But they moved practice to Saturdays, and that is when I help out at my parents' shop.",
          ],
          items: [
            createChoice(
              'Why did the woman leave the band?',
              [
                'She lost interest in playing the drums.',
                'She argued with the members.',
                'Her family moved away.',
                'The practice time did not suit her.',
              ],
              'D',
              '練習改到週六，和她在家裡店面幫忙的時間衝突。moved 指的是改時間，不是搬家。',
            ),
          ],
        },
      ],
    },
    {
      name: '短文聽解',
      instructions: '聽完短文後，回答兩個問題。',
      skill: 'listening',
      itemPoints: 2.5,
      playLimit: 1,
      groups: [
        {
          script: [
            'W: Good morning, students. Because heavy rain is expected on Friday, we are making some changes to Sports Day.',
            'W: The basketball and badminton games will be held in the gym as planned. All running events, however, will be moved to next Wednesday.',
            'W: If you are a runner and cannot come on the new date, tell your class leader by noon tomorrow, so that someone can take your place.',
          ],
          items: [
            createChoice(
              'What is the main purpose of the announcement?',
              [
                'To cancel Sports Day.',
                'To explain a change of schedule.',
                'To introduce the newly built gym.',
                'To announce the winners.',
              ],
              'B',
              '因為預報有大雨，賽跑項目改期，球類照常舉行，所以是說明賽程異動，不是取消。',
            ),
            createChoice(
              'Who needs to talk to a class leader?',
              [
                'Runners who are busy next Wednesday.',
                'Players in the Friday basketball games.',
                'Students who have no raincoats.',
                'Anyone who will be late tomorrow.',
              ],
              'A',
              '最後一句說：新日期（下週三）不能到的賽跑選手要告訴班長。',
            ),
          ],
        },
      ],
    },
    {
      name: '長篇聽解',
      instructions: '聽完講解後，回答三個問題。',
      skill: 'listening',
      itemPoints: 2.5,
      playLimit: 1,
      groups: [
        {
          script: [
            "M: Today, let's talk about why food tastes so dull on airplanes. Many passengers blame the cooks, but the real problem is the cabin.",
            'M: First, the air up there is drier than in many deserts. It dries out your nose, and since much of what we call taste is actually smell, flavors fade.',
            'M: Second, there is the noise. Studies show that the constant roar of the engines makes sweet and salty foods taste weaker.',
            'M: Interestingly, the rich, savory flavor found in tomatoes and mushrooms is not weakened. That may be why people who never drink tomato juice on the ground often order it in the sky.',
            'M: So, on your next flight, try wearing headphones that block out noise. Your meal just might taste better.',
          ],
          items: [
            createChoice(
              'What is the talk mainly about?',
              [
                'How airline cooks are trained.',
                'Why flying makes most people thirsty.',
                'Why flavors change during a flight.',
                'How engines have become quieter.',
              ],
              'C',
              '開頭就點出主題：為什麼食物在飛機上吃起來沒味道，接著說明乾燥和噪音兩個原因。',
            ),
            createChoice(
              'According to the speaker, why is tomato juice popular on planes?',
              [
                'It is sweeter than other drinks.',
                'It keeps its flavor in the cabin.',
                'It keeps the nose from drying.',
                'It helps passengers fall asleep.',
              ],
              'B',
              '甜味和鹹味會變淡，但番茄的鮮味不受影響。',
            ),
            createChoice(
              'What does the speaker suggest?',
              [
                'Eating before boarding.',
                'Adding salt to the meal.',
                'Sitting closer to the engines.',
                'Reducing the noise you hear.',
              ],
              'D',
              '最後建議戴上能隔絕噪音的耳機，餐點可能會比較好吃。',
            ),
          ],
        },
      ],
    },
  ],
};
