import {
  createBlank,
  createChoice,
  createSpokenGroup,
  createStandaloneGroups,
  joinLines,
  joinParagraphs,
} from '../itemBuilders';
import type { SamplePaper } from '../SamplePaper';

import { createToeicSections } from './toeicSections';

export const toeicShort1: SamplePaper = {
  id: 'toeic-short-1',
  exam: 'toeic',
  title: '多益 精簡卷 1',
  isShort: true,
  timeLimitMin: 22,
  scale: 'toeic',
  speechSpeed: 0.92,
  sections: createToeicSections({
    photos: [
      createSpokenGroup({
        picture: {
          backdrop: 'indoor',
          sprites: [
            ['window', 130, 130, 160],
            ['woman-technologist-light', 350, 270, 310],
            ['potted-plant', 600, 320, 190],
          ],
        },
        prompt: 'M: Look at the picture.',
        options: [
          'She is watering a plant.',
          'She is using a laptop.',
          'She is opening a window.',
          'She is talking on the phone.',
        ],
        answerLetters: 'B',
        explanation: '女子正在使用筆電。圖中雖然有盆栽和窗戶，但她沒有澆水或開窗，這是常見的陷阱。',
      }),
    ],
    responses: [
      createSpokenGroup({
        prompt: 'W: When is the budget report due?',
        options: ['In the conference room.', 'Yes, I do.', 'By the end of the week.'],
        answerLetters: 'C',
        explanation:
          'When 問時間，回答「這週結束前」。(A) 回答的是地點；疑問詞問句不用 Yes 回答，do 只是和 due 發音相近。',
      }),
      createSpokenGroup({
        prompt: 'M: Who is picking up the clients from the airport?',
        options: ['Maria said she would.', 'At gate twelve.', 'It was a smooth flight.'],
        answerLetters: 'A',
        explanation: 'Who 問人，回答「Maria 說她會去」。其他兩項只是和機場有關的字。',
      }),
      createSpokenGroup({
        prompt: 'W: Should we order more paper today, or wait until Monday?',
        options: [
          'I read it in the paper.',
          "We're down to the last box.",
          'They are in alphabetical order.',
        ],
        answerLetters: 'B',
        explanation: '「只剩最後一箱了」間接表示今天就該訂。(A) 和 (C) 重複了 paper、order，但意思不同。',
      }),
    ],
    conversation: {
      script: [
        'W: Hello, this is Dana Reed from Summit Dental. We ordered five hundred brochures from you, and they arrived today, but our phone number is wrong.',
        "M: I'm very sorry. Let me check. Yes, your file was correct, so the mistake is ours. We can print them again by Friday.",
        'W: The problem is that we need them for a health fair on Thursday morning.',
        'M: In that case, I will move your order to the front of the line and bring them over myself tomorrow.',
      ],
      items: [
        createChoice(
          'Where does the man most likely work?',
          ['At a dental clinic', 'At a phone company', 'At a fitness center', 'At a print shop'],
          'D',
          '女子向他訂了宣傳手冊，他說可以重印，可見他在印刷廠工作。在牙醫診所工作的是女子。',
        ),
        createChoice(
          'What problem does the woman report?',
          [
            'Some information is incorrect.',
            'A delivery has still not arrived.',
            'She was charged twice.',
            'A file cannot be opened.',
          ],
          'A',
          '手冊上的電話號碼印錯了；選項把 phone number is wrong 換成 information is incorrect。',
        ),
        createChoice(
          'What does the man say he will do?',
          [
            'Give a full refund',
            'Attend a health fair with her',
            'Deliver the order in person',
            'Call back on Friday',
          ],
          'C',
          'bring them over myself 就是「親自送過去」。',
        ),
      ],
    },
    talk: {
      script: [
        'M: Attention, passengers waiting for the ten fifteen express to Central Station. Because of repair work on the tracks, this train will be about forty minutes late.',
        'M: If you are traveling to the airport, a free shuttle bus will leave from the north exit in ten minutes. Simply show your train ticket to the driver.',
        'M: We apologize for the inconvenience.',
      ],
      items: [
        createChoice(
          'Where is the announcement being made?',
          ['On an airplane', 'At a train station', 'At a repair shop', 'On a tour bus'],
          'B',
          '廣播的對象是正在等快車的乘客，所以地點是火車站。',
        ),
        createChoice(
          'What has caused the delay?',
          ['Bad weather', 'Heavy traffic', 'A staff shortage', 'Track maintenance'],
          'D',
          'repair work on the tracks 就是軌道維修（track maintenance）。',
        ),
        createChoice(
          'What should listeners do to use the shuttle?',
          ['Present a ticket', 'Pay a small fee', 'Reserve a seat', 'Go to the south exit'],
          'A',
          '接駁車免費，從北側出口發車，只要向司機出示車票。',
        ),
      ],
    },
    sentences: createStandaloneGroups(
      createChoice(
        'Please read the contract ______ before you sign it.',
        ['careful', 'care', 'carefully', 'carefulness'],
        'C',
        '修飾動詞 read 要用副詞 carefully。',
      ),
      createChoice(
        '______ the rising cost of materials, Norvale Furniture has not raised its prices.',
        ['Although', 'Even', 'Whereas', 'Despite'],
        'D',
        '空格後是名詞片語，語意是「儘管」，用介系詞 Despite。Although 和 Whereas 後面要接子句。',
      ),
      createChoice(
        'Employees will be ______ for travel expenses within ten days of submitting their receipts.',
        ['reimbursed', 'purchased', 'deposited', 'refrained'],
        'A',
        'reimburse someone for... 是「核銷、償還某人的支出」。purchase 購買；deposit 存入；refrain 克制。',
      ),
      createChoice(
        'Ms. Okafor prepared the entire presentation by ______ while her team was away.',
        ['she', 'herself', 'hers', 'her own'],
        'B',
        'by oneself 是「獨自」。要用 her own 的話，介系詞得改成 on。',
      ),
    ),
    textCompletion: {
      passage: joinParagraphs(
        joinLines('To: All staff', 'Subject: Parking lot'),
        'The staff parking lot {{1}} next week, from June 3 to June 5, so that it can be repaved. During this period, you may use the garage on Elm Street at no {{2}}. Just show your employee badge at the gate. {{3}} We {{4}} encourage you to take public transportation if you can.',
      ),
      items: [
        createBlank(
          ['was closed', 'closing', 'will be closed', 'has closed'],
          'C',
          'next week 是未來，停車場是「被關閉」，用 will be closed。',
        ),
        createBlank(
          ['charge', 'value', 'profit', 'budget'],
          'A',
          'at no charge 是固定用法，意思是「免費」。',
        ),
        createBlank(
          [
            'The new badges were very popular.',
            'Thank you for applying for the position.',
            'There is room there for everyone.',
            'Please note that spaces there are limited.',
          ],
          'D',
          '下一句鼓勵大家搭乘大眾運輸，原因是車位有限。(C) 與這個建議矛盾。',
        ),
        createBlank(
          ['otherwise', 'therefore', 'instead of', 'in case'],
          'B',
          '車位有限是原因，鼓勵搭大眾運輸是結果，用 therefore。',
        ),
      ],
    },
    passage: {
      passage: joinParagraphs(
        'Harbor Works: Office Space That Fits',
        joinLines(
          'Day Pass, $20: any open desk, 9 A.M. to 6 P.M.',
          'Flex, $180 a month: any open desk, 24 hours a day',
          'Studio, $450 a month: a private office, 24 hours a day, with mail service',
        ),
        'All plans include high-speed Internet and coffee. Meeting rooms can be booked for $15 an hour. To celebrate the opening of our second location, we are taking 25 percent off the first month for anyone who signs up by March 31.',
      ),
      items: [
        createChoice(
          'What is included in every plan?',
          ['Mail service', 'Meeting rooms', 'Internet access', 'Entry at night'],
          'C',
          'All plans include high-speed Internet and coffee。會議室要另外付費，收信與夜間進出只限部分方案。',
        ),
        createChoice(
          'What is suggested about Harbor Works?',
          [
            'It is closing in March.',
            'It has lowered its hourly rates.',
            'It sells office furniture.',
            'It is expanding its business.',
          ],
          'D',
          '文中提到慶祝第二個據點開幕，可見它正在擴大營業。',
        ),
        createChoice(
          'What is the cheapest plan for someone who needs a desk after 8 P.M.?',
          ['Day Pass', 'Flex', 'Studio', 'No plan allows this.'],
          'B',
          'Day Pass 只到下午六點；Flex 和 Studio 都能 24 小時使用，其中 Flex 比較便宜。',
        ),
      ],
    },
  }),
};
