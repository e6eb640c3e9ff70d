import { createChoice, createStandaloneGroups } from '../itemBuilders';
import type { SamplePaper } from '../SamplePaper';

export const oneMinute: SamplePaper = {
  id: 'one-minute',
  exam: 'other',
  title: '一分鐘快測',
  isShort: true,
  timeLimitMin: 1,
  scale: 'percent',
  sections: [
    {
      name: '字彙',
      instructions: '選出最適合填入空格的字詞。',
      skill: 'reading',
      itemPoints: 25,
      groups: createStandaloneGroups(
        createChoice(
          'It is raining, so take an ______ with you.',
          ['envelope', 'umbrella', 'onion', 'elevator'],
          'B',
          '下雨要帶「雨傘」（umbrella）。envelope 信封；onion 洋蔥；elevator 電梯。',
        ),
        createChoice(
          'May I ______ your pen? I will give it right back.',
          ['lend', 'owe', 'sell', 'borrow'],
          'D',
          '向別人「借入」用 borrow；lend 是「借出」。',
        ),
      ),
    },
    {
      name: '文法',
      instructions: '選出最適合填入空格的字詞。',
      skill: 'reading',
      itemPoints: 25,
      groups: createStandaloneGroups(
        createChoice(
          'We have lived in Tainan ______ 2019.',
          ['since', 'for', 'at', 'ago'],
          'A',
          '現在完成式搭配「起點」用 since；for 後面接一段時間。',
        ),
        createChoice(
          'This is the ______ movie I have ever seen.',
          ['good', 'better', 'best', 'well'],
          'C',
          '「我看過最……的」要用最高級 the best。',
        ),
      ),
    },
  ],
};
