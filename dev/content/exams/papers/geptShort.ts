import {
  createBlank,
  createChoice,
  createSpokenGroup,
  createStandaloneGroups,
  joinParagraphs,
} from '../itemBuilders';
import type { SamplePaper } from '../SamplePaper';

const listening = { skill: 'listening', itemPoints: 1, playLimit: 1 } as const;
const reading = { skill: 'reading', itemPoints: 1 } as const;

export const geptShort: SamplePaper = {
  id: 'gept-intermediate-short-1',
  exam: 'gept',
  title: '全民英檢中級 精簡卷 1',
  isShort: true,
  timeLimitMin: 22,
  scale: 'gept',
  speechSpeed: 0.85,
  sections: [
    {
      ...listening,
      name: '看圖辨義',
      instructions: '看圖並聽問題與四個選項，選出最適當的答案。',
      groups: [
        createSpokenGroup({
          picture: {
            backdrop: 'outdoor',
            sprites: [
              ['cloud-with-rain', 200, 100, 180],
              ['cloud-with-rain', 500, 90, 170],
              ['bus-stop', 130, 320, 210],
              ['bus', 450, 310, 290],
            ],
          },
          prompt: 'M: Look at the picture. Which description is true?',
          options: [
            'Passengers are lining up in the sun.',
            'A train is crossing a bridge.',
            'A bus is near a stop on a wet day.',
            'The road is covered with snow.',
          ],
          answerLetters: 'C',
          explanation: '天空在下雨，公車在站牌附近；a wet day 就是下雨天。',
        }),
      ],
    },
    {
      ...listening,
      name: '問答',
      instructions: '選出最適當的回應。',
      groups: [
        {
          script: ['W: How did your driving test go?'],
          items: [
            createChoice(
              '',
              [
                'I passed on my first try.',
                'I went there by taxi.',
                'It goes really fast.',
                'I will drive you home.',
              ],
              'A',
              'How did... go? 問「結果如何」，不是問交通方式。',
            ),
          ],
        },
        {
          script: ["M: I can't believe how much this jacket costs."],
          items: [
            createChoice(
              '',
              [
                'I do not believe him, either.',
                'Yes, it is cold outside.',
                'You can have two of mine.',
                'Maybe wait until it is on sale.',
              ],
              'D',
              '對方嫌外套太貴，建議「等特價再買」最合理。',
            ),
          ],
        },
      ],
    },
    {
      ...listening,
      name: '簡短對話',
      instructions: '聽完對話後，選出最適當的答案。',
      groups: [
        {
          script: [
            'M: How is your new apartment?',
            "W: The rent is reasonable, and I can walk to work. I just wish the people upstairs wouldn't practice the piano at midnight.",
            'M: You should talk to your landlord.',
          ],
          items: [
            createChoice(
              'What is the woman unhappy about?',
              ['The rent.', 'The noise.', 'The location.', 'The landlord.'],
              'B',
              '她對房租和地點都滿意，困擾她的是樓上半夜練琴的聲音。',
            ),
          ],
        },
        {
          script: [
            'W: Does it hurt when I press here?',
            'M: Yes, a lot. I twisted it playing soccer yesterday.',
            "W: I don't think it's broken, but let's take an X-ray to be sure.",
          ],
          items: [
            createChoice(
              'Who most likely is the woman?',
              ['A soccer player.', 'A photographer.', 'A reporter.', 'A doctor.'],
              'D',
              '她按壓傷處檢查，又安排照 X 光，可見是醫師。',
            ),
          ],
        },
      ],
    },
    {
      ...listening,
      name: '簡短談話',
      instructions: '聽完談話後，回答兩個問題。',
      groups: [
        {
          script: [
            'M: Welcome to the Ocean Museum. Our tour will take about an hour and will end at the gift shop.',
            'M: You are welcome to take pictures, but please turn off your flash, because sudden light frightens the fish.',
            "M: We usually begin with the sharks. However, the penguins are about to be fed, and you won't want to miss that. So please follow me.",
          ],
          items: [
            createChoice(
              'What are the listeners asked to avoid?',
              [
                'Using a camera flash.',
                'Taking any pictures.',
                'Talking to the guide.',
                'Entering the gift shop.',
              ],
              'A',
              '可以拍照，但要關閉閃光燈，以免嚇到魚。',
            ),
            createChoice(
              'What will the listeners do next?',
              ['Have lunch.', 'See the sharks.', 'Watch the penguins eat.', 'Buy some gifts.'],
              'C',
              '平常先看鯊魚，但企鵝馬上要餵食了，所以先去看企鵝。However 之後才是重點。',
            ),
          ],
        },
      ],
    },
    {
      ...reading,
      name: '詞彙',
      instructions: '選出最適合填入空格的字詞。',
      groups: createStandaloneGroups(
        createChoice(
          'It took Nina a few months to ______ to the cold weather after she moved to Canada.',
          ['admit', 'adapt', 'adopt', 'admire'],
          'B',
          'adapt to 是「適應」。adopt 領養、採用；admit 承認；admire 欽佩。',
        ),
        createChoice(
          'The shop owner was ______ enough to give free meals to anyone who had lost a job.',
          ['jealous', 'curious', 'nervous', 'generous'],
          'D',
          '免費供餐給失業的人是「慷慨的」（generous）。jealous 嫉妒的；curious 好奇的；nervous 緊張的。',
        ),
        createChoice(
          'We ______ gas on the highway and had to call for help.',
          ['ran out of', 'came up with', 'looked up to', 'got along with'],
          'A',
          'run out of 是「用完」。come up with 想出；look up to 尊敬；get along with 與……相處。',
        ),
      ),
    },
    {
      ...reading,
      name: '段落填空',
      instructions: '依照文意，為每個空格選出最適當的選項。',
      groups: [
        {
          passage:
            "Many people feel sleepy after lunch, and a short nap can help. Experts suggest {{1}} it to about twenty minutes. If you sleep longer, you may fall into a deep sleep and wake up feeling even more {{2}} than before. Timing matters, too. A nap taken late in the afternoon can {{3}}, so it is best to rest before three o'clock.",
          items: [
            createBlank(
              ['limit', 'to limit', 'limiting', 'limited'],
              'C',
              'suggest 後面接動名詞，不接不定詞。',
            ),
            createBlank(
              ['energetic', 'exhausted', 'confident', 'grateful'],
              'B',
              '這句說明睡太久的壞處：醒來反而更「疲憊」（exhausted）。',
            ),
            createBlank(
              [
                'improve your memory',
                'save you a lot of time',
                'make lunch taste better',
                'keep you awake at night',
              ],
              'D',
              '後面建議三點前休息，可見太晚午睡有壞處：晚上會睡不著。',
            ),
          ],
        },
      ],
    },
    {
      ...reading,
      name: '閱讀理解',
      instructions: '閱讀文章後，選出最適當的答案。',
      groups: [
        {
          passage: joinParagraphs(
            'Dear Ms. Chen,',
            "Thank you for signing up for Saturday's beach cleanup. We will meet at the visitor center at 7:30 a.m., an hour earlier than first announced, because the afternoon is expected to be extremely hot.",
            'Gloves and trash bags will be provided. Since our goal is to reduce plastic waste, we will not hand out bottled water, but there will be a station where you can get a refill. Please wear shoes that cover your toes, as there may be broken glass in the sand.',
            'Blue Coast Volunteers',
          ),
          items: [
            createChoice(
              'What time was the group originally going to meet?',
              ['At 6:30 a.m.', 'At 7:30 a.m.', 'At 8:30 a.m.', 'At 1:30 p.m.'],
              'C',
              '七點半比原先公告的「提早一小時」，所以原本是八點半。',
            ),
            createChoice(
              'What should Ms. Chen probably bring?',
              ['A reusable bottle.', 'A pair of gloves.', 'Some trash bags.', 'A pair of sandals.'],
              'A',
              '現場不發瓶裝水，只有加水站，所以要自備水壺。手套和垃圾袋會提供；涼鞋不能包住腳趾。',
            ),
            createChoice(
              'Why does the writer mention broken glass?',
              [
                'To complain about tourists.',
                'To explain a safety rule.',
                'To ask for more volunteers.',
                'To describe an accident.',
              ],
              'B',
              '提到碎玻璃，是為了說明為什麼要穿包住腳趾的鞋子。',
            ),
          ],
        },
      ],
    },
  ],
};
