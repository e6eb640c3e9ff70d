import {
  createBlank,
  createChoice,
  createFillIn,
  createStandaloneGroups,
  joinLines,
  joinParagraphs,
} from '../itemBuilders';
import type { SamplePaper } from '../SamplePaper';

export const unifiedShort: SamplePaper = {
  id: 'unified-short-1',
  exam: 'unified',
  title: '統測英文 精簡卷 1',
  isShort: true,
  timeLimitMin: 35,
  scale: 'percent',
  sections: [
    {
      name: '字彙題',
      instructions: '選出最適合的答案。',
      skill: 'reading',
      itemPoints: 2,
      groups: createStandaloneGroups(
        createChoice(
          'Keep your ______. You will need it if you want to return the shoes to the store.',
          ['recipe', 'receipt', 'salary', 'schedule'],
          'B',
          '退貨需要「收據」（receipt）。recipe「食譜」拼法相近，要小心；salary 薪水；schedule 行程表。',
        ),
        createChoice(
          'All workers in the factory must wear helmets to ______ their heads.',
          ['produce', 'pretend', 'promote', 'protect'],
          'D',
          '戴安全帽是為了「保護」（protect）頭部。produce 生產；pretend 假裝；promote 促銷、升遷。',
        ),
        createChoice(
          'I am sorry, but no rooms are ______ tonight. The hotel is fully booked.',
          ['available', 'responsible', 'comfortable', 'valuable'],
          'A',
          '飯店客滿，所以沒有「可入住的」（available）房間。responsible 負責的；comfortable 舒適的；valuable 貴重的。',
        ),
        createChoice(
          'The company plans to "hire" ten more engineers this year. Which word is closest in meaning to "hire"?',
          ['train', 'fire', 'employ', 'praise'],
          'C',
          'hire 和 employ 都是「雇用」。train 訓練；fire 開除；praise 稱讚。',
        ),
      ),
    },
    {
      name: '對話題',
      instructions: '依對話內容，選出最適合的答案。',
      skill: 'reading',
      itemPoints: 2,
      groups: [
        {
          passage: joinLines(
            'Waiter: Are you ready to order?',
            'Guest: Yes, I will have the steak.',
            'Waiter: {{1}}',
            'Guest: Medium, please.',
          ),
          items: [
            createBlank(
              [
                'Are you waiting for someone?',
                'How will you be paying?',
                'How would you like it cooked?',
                'How many are in your party?',
              ],
              'C',
              '客人回答 Medium（五分熟），可見服務生問的是牛排要幾分熟。',
            ),
          ],
        },
        {
          passage: joinLines(
            'Caller: May I speak to Ms. Lin?',
            'Clerk: She is in a meeting. {{1}}',
            'Caller: Yes. Please tell her that the samples have arrived.',
          ),
          items: [
            createBlank(
              [
                'May I take a message?',
                'Who is calling, please?',
                'When did you call her?',
                'Can I leave a message?',
              ],
              'A',
              '接電話的人「幫忙留言」用 take a message；leave a message 是打電話的人說的。',
            ),
          ],
        },
        {
          passage: joinLines(
            'Rider: My scooter makes a strange noise.',
            'Mechanic: The brakes are worn. I can replace them.',
            'Rider: {{1}}',
            'Mechanic: About forty minutes.',
          ),
          items: [
            createBlank(
              [
                'How much will it cost?',
                'How often should I come?',
                'Where did you buy them?',
                'How long will it take?',
              ],
              'D',
              '技師剛說可以更換煞車，接著回答「大約四十分鐘」，所以問的是要花多久時間。',
            ),
          ],
        },
        {
          passage: joinLines(
            'Amy: I have a job interview tomorrow, and I am so nervous.',
            'Ken: {{1}} You have prepared for weeks.',
            'Amy: Thanks. I feel better now.',
          ),
          items: [
            createBlank(
              ['It serves you right.', 'Take it easy.', 'Help yourself.', 'You should be ashamed.'],
              'B',
              'Take it easy 是「放輕鬆」，用來安慰緊張的人。It serves you right 活該；Help yourself 請自行取用。',
            ),
          ],
        },
      ],
    },
    {
      name: '綜合測驗',
      instructions: '依照文意，為每個空格選出最適當的選項。',
      skill: 'reading',
      itemPoints: 2,
      groups: [
        {
          passage:
            'Every night, bakeries throw away bread that is still good to eat. To solve this problem, some shops now use apps {{1}} let customers buy unsold food at half price. The food {{2}} in a "surprise bag," so buyers do not know what they will get. The idea is good {{3}} for shoppers but also for the earth. {{4}} less food goes into the trash, less energy and water are wasted.',
          items: [
            createBlank(
              ['that', 'who', 'where', 'they'],
              'A',
              '先行詞 apps 是事物，關係子句缺主詞，用 that。',
            ),
            createBlank(
              ['packs', 'is packing', 'is packed', 'has packed'],
              'C',
              '食物是「被裝」進袋子，用被動語態 is packed。',
            ),
            createBlank(
              ['as well', 'not only', 'neither', 'no longer'],
              'B',
              '看到後面的 but also，就知道是 not only... but also...「不僅……而且……」。',
            ),
            createBlank(
              ['Although', 'Unless', 'Despite', 'When'],
              'D',
              '「當」丟掉的食物變少，浪費的能源和水也變少。Although 和 Unless 不合邏輯；Despite 後面不能接子句。',
            ),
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
            'Mr. Huang has grown rice in Yunlin for forty years. He used to spend two full days spraying his fields, with a heavy tank on his back. Now a drone does the job in under an hour. It is flown by his granddaughter, Yu-ting, who earned her license while studying at a vocational high school.',
            'The drone also takes pictures that show which plants are sick. Since only those areas need spraying, the farm uses one-third less pesticide than before.',
            'There are drawbacks, however. A farm drone can cost as much as a small car, and it cannot fly in strong wind. Few older farmers can afford or operate one. Yu-ting saw a chance in this. Last year she started a business that sprays fields for neighbors, and she already has more than fifty customers.',
          ),
          items: [
            createChoice(
              'What is the best title for the passage?',
              [
                'How to Get a Drone License',
                'The History of Rice in Taiwan',
                'Why Young People Leave Farms',
                'A Flying Helper on the Farm',
              ],
              'D',
              '全文談無人機如何幫忙務農，以及它帶來的商機。',
            ),
            createChoice(
              'Why does the farm use less pesticide now?',
              [
                'It grows less rice than before.',
                'It sprays only the sick plants.',
                'The wind spreads the spray.',
                'Pesticide has become costly.',
              ],
              'B',
              '第二段說照片能顯示哪些作物生病，只需要噴灑那些區域。',
            ),
            createChoice(
              'What does "drawbacks" in the last paragraph mean?',
              ['Disadvantages.', 'Pictures.', 'Rewards.', 'Instructions.'],
              'A',
              '後面列出價格高、強風不能飛，都是「缺點」。',
            ),
            createChoice(
              "Who are most likely Yu-ting's customers?",
              [
                'Students who want a license.',
                'Companies that build and sell drones.',
                'Farmers without their own drones.',
                'Tourists who want photographs.',
              ],
              'C',
              '年長的農民多半買不起或不會操作無人機，她因此創業替鄰居噴藥。',
            ),
          ],
        },
      ],
    },
    {
      name: '非選擇題',
      instructions: '本大題包含填充、句子重組與中譯英。',
      skill: 'writing',
      itemPoints: 2,
      groups: createStandaloneGroups(
        createFillIn(
          '依中文提示填入一個完整的單詞：\n顧客可以用現金或信用卡付款。\nCustomers can pay in c______ or by credit card.',
          ['cash'],
          '「用現金付款」是 pay in cash。',
        ),
        {
          ...createFillIn(
            '將下列字詞重組成一個句子：\nto learn / It is / a new skill / never too late',
            ['It is never too late to learn a new skill', "It's never too late to learn a new skill"],
            '虛主詞 It 代替後面的 to learn a new skill；too... to... 加上 never，表示「永遠不嫌晚」。',
          ),
          points: 4,
        },
        {
          type: 'translation',
          stem: '我哥哥已經在這家餐廳工作三年了。',
          points: 4,
          acceptedAnswers: [
            'My brother has worked at this restaurant for three years.',
            'My older brother has been working in this restaurant for three years.',
            'My elder brother has already worked in this restaurant for three years.',
          ],
          explanation: '從過去持續到現在的動作用現在完成式或現在完成進行式；一段時間前面用 for。',
        },
      ),
    },
  ],
};
