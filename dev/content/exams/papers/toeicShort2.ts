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

export const toeicShort2: SamplePaper = {
  id: 'toeic-short-2',
  exam: 'toeic',
  title: '多益 精簡卷 2',
  isShort: true,
  timeLimitMin: 22,
  scale: 'toeic',
  speechSpeed: 0.92,
  sections: createToeicSections({
    photos: [
      createSpokenGroup({
        picture: {
          backdrop: 'outdoor',
          sprites: [
            ['cloud', 560, 80, 130],
            ['delivery-truck', 250, 270, 330],
            ['package', 520, 370, 120],
            ['package', 630, 370, 120],
            ['package', 575, 285, 120],
          ],
        },
        prompt: 'W: Look at the picture.',
        options: [
          'Workers are loading a truck.',
          'Cars are lined up at a traffic light.',
          'A tire is being replaced.',
          'Some boxes are stacked near a vehicle.',
        ],
        answerLetters: 'D',
        explanation: '幾個箱子疊在貨車旁。圖中沒有人，所以「正在裝貨」「正在換輪胎」都不對。',
      }),
    ],
    responses: [
      createSpokenGroup({
        prompt: 'M: Where can I find the extra name tags?',
        options: ['Try the top drawer.', 'No extra charge.', 'My name is Paul.'],
        answerLetters: 'A',
        explanation: 'Where 問地點，回答「找找最上層的抽屜」。其他兩項只是重複 extra 和 name。',
      }),
      createSpokenGroup({
        prompt: "W: You've met our new sales director, haven't you?",
        options: ['It is on sale now.', 'Go straight and turn left.', 'No, I was away last week.'],
        answerLetters: 'C',
        explanation: '對方確認你是否見過新主管，回答「沒有，我上週不在」。sale 與 sales 只是發音相近。',
      }),
      createSpokenGroup({
        prompt: "M: The projector in this room isn't working.",
        options: ['The project went well.', 'The room next door is free.', 'I usually walk to work.'],
        answerLetters: 'B',
        explanation: '聽到問題時，提出解決辦法是自然的回應：「隔壁會議室沒人用」。',
      }),
    ],
    conversation: {
      script: [
        'M: Lena, how are the plans for the retirement dinner coming along?',
        'W: Well, I booked a room for thirty at the Garden Restaurant, but forty-five people have already said they are coming.',
        'M: Mister Grant has been here for a long time. What about the hotel across the street? They have a much bigger hall.',
        'W: Good idea, but it may be over our budget. I will call them now and ask for a price.',
      ],
      items: [
        createChoice(
          'What are the speakers planning?',
          ['A product launch', 'A job interview', 'A farewell event', 'A business trip'],
          'C',
          'retirement dinner 是歡送退休同事的餐會，也就是 farewell event。',
        ),
        createChoice(
          'What is the problem?',
          [
            'A room is too small.',
            'A guest has canceled.',
            'A restaurant has closed.',
            'A menu is too limited.',
          ],
          'A',
          '訂的是三十人的包廂，卻已經有四十五人要參加。',
        ),
        createChoice(
          'What will the woman do next?',
          ['Send invitations', 'Speak to Mr. Grant', 'Approve a budget', 'Request a quote'],
          'D',
          '她要打電話向飯店問價錢；ask for a price 就是 request a quote（詢價）。',
        ),
      ],
    },
    talk: {
      script: [
        'W: Hello, Mister Novak. This is Grace from Bright Path Software. Thank you for applying for our designer position.',
        'W: We were especially impressed by the samples of your work, and we would like you to come in for an interview next Tuesday at two.',
        'W: Our main entrance is being painted that week, so please use the side door on Lake Street. Call me back to let me know if the time works for you.',
      ],
      items: [
        createChoice(
          'Why is the speaker calling?',
          [
            'To place an order',
            'To arrange an interview',
            'To offer a discount',
            'To report a software error',
          ],
          'B',
          '她邀請對方下週二來面試。',
        ),
        createChoice(
          'What impressed the speaker?',
          ['A letter of reference', 'A university degree', 'Some work samples', 'Some sales figures'],
          'C',
          '她說 We were especially impressed by the samples of your work。',
        ),
        createChoice(
          'What is the listener asked to do on Tuesday?',
          [
            'Use a different entrance',
            'Bring some paintings',
            'Arrive about two hours early',
            'Park near a lake',
          ],
          'A',
          '大門正在油漆，所以請他走 Lake Street 的側門。',
        ),
      ],
    },
    sentences: createStandaloneGroups(
      createChoice(
        'All applications must be received ______ 5 P.M. on Friday at the latest.',
        ['until', 'by', 'since', 'within'],
        'B',
        '表示期限「在……之前」用 by。until 用於持續的動作；within 後面接一段時間。',
      ),
      createChoice(
        'The new scanner is considerably more ______ than the model it replaces.',
        ['rely', 'reliably', 'reliance', 'reliable'],
        'D',
        'be 動詞後面需要形容詞當補語：more reliable（更可靠）。',
      ),
      createChoice(
        'The factory was inspected to ensure that it ______ with all safety regulations.',
        ['complies', 'obeys', 'fulfills', 'observes'],
        'A',
        '四個字都有「遵守、符合」的意思，但只有 comply 搭配 with，其餘都直接接受詞。',
      ),
      createChoice(
        'Customers ______ orders exceed $50 qualify for free shipping.',
        ['who', 'which', 'whose', 'whom'],
        'C',
        '「顧客的」訂單，要用所有格關係代名詞 whose。',
      ),
    ),
    textCompletion: {
      passage: joinParagraphs(
        'Dear Ms. Tanaka,',
        "Your subscription to Market Monthly will {{1}} on April 30. If you renew before that date, you will pay last year's rate. {{2}}, you will receive free access to our online library. {{3}} Simply click the link below and confirm your address. We look forward to {{4}} you for another year.",
      ),
      items: [
        createBlank(
          ['exceed', 'expand', 'expose', 'expire'],
          'D',
          '後面請對方續訂，可見訂閱即將「到期」（expire）。exceed 超過；expand 擴大；expose 暴露。',
        ),
        createBlank(
          ['However', 'In addition', 'On the contrary', 'Even so'],
          'B',
          '舊價格和免費線上資料庫是兩項並列的優惠，用 In addition（此外）。',
        ),
        createBlank(
          [
            'Renewing takes only a minute.',
            'Your refund has been processed.',
            'We are sorry that you have left.',
            'The article will appear in May.',
          ],
          'A',
          '下一句 Simply click... 說明續訂的步驟，前面接「續訂只要一分鐘」最通順。',
        ),
        createBlank(
          ['serve', 'served', 'serving', 'be served'],
          'C',
          'look forward to 的 to 是介系詞，後面接動名詞。',
        ),
      ],
    },
    passage: {
      passage: joinLines(
        "Omar (9:02): I'm at the trade show, but the box of catalogs isn't at our booth.",
        'Julie (9:04): The courier says it was signed for at 8:15 by someone at the loading dock.',
        "Omar (9:05): That's on the other side of the hall, and the doors open at 9:30. I can't leave the equipment here with no one watching it.",
        "Julie (9:06): I'm just parking now.",
        "Omar (9:07): Perfect. You'll need our booth number, C14, to claim it.",
      ),
      items: [
        createChoice(
          "What is Omar's problem?",
          [
            'He has lost his booth number.',
            'Some materials are not at his booth.',
            'His equipment was damaged in shipping.',
            'He will be late for a trade show.',
          ],
          'B',
          '型錄沒有送到攤位；catalogs 在選項中換成了 materials。',
        ),
        createChoice(
          'At 9:06, what does Julie most likely mean when she writes, "I\'m just parking now"?',
          [
            'She cannot talk at the moment.',
            'She needs directions to the hall.',
            'She has found a cheaper garage.',
            'She can pick up the box.',
          ],
          'D',
          'Omar 說自己走不開，Julie 說她正在停車，Omar 接著告訴她領貨需要攤位號碼，可見她要去拿。',
        ),
        createChoice(
          'What is indicated about the trade show?',
          [
            'It has been moved outdoors.',
            'It is run by a courier company.',
            'It has not opened yet today.',
            'It has fourteen booths in all.',
          ],
          'C',
          '對話發生在九點出頭，而會場九點半才開門。',
        ),
      ],
    },
  }),
};
