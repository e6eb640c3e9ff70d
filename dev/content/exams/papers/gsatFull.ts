import { createStandaloneGroups, joinParagraphs } from '../itemBuilders';
import type { SamplePaper } from '../SamplePaper';

import { gsatFullReadingSections } from './gsatFullReading';
import { gsatFullUsageSections } from './gsatFullUsage';

export const gsatFull: SamplePaper = {
  id: 'gsat-full-1',
  exam: 'gsat',
  title: '學測英文 模擬卷 1',
  isShort: false,
  timeLimitMin: 100,
  scale: 'gsat',
  sections: [
    ...gsatFullUsageSections,
    ...gsatFullReadingSections,
    {
      name: '中譯英',
      instructions: '將中文句子譯成正確、通順、達意的英文。',
      skill: 'writing',
      itemPoints: 4,
      groups: createStandaloneGroups(
        {
          type: 'translation',
          stem: '近年來，越來越多年輕人選擇回到家鄉創業。',
          acceptedAnswers: [
            'In recent years, more and more young people have chosen to return to their hometowns to start a business.',
            'In recent years, an increasing number of young people have chosen to go back to their hometowns to start their own businesses.',
            'Over the past few years, a growing number of young people have been choosing to return home to start businesses.',
            'Recently, more and more young people have decided to move back to their hometowns and set up their own businesses.',
          ],
          explanation:
            '「近年來」（in recent years）搭配現在完成式；「越來越多」是 more and more 或 an increasing number of；「創業」是 start a business。',
        },
        {
          type: 'translation',
          stem: '他們不僅創造了工作機會，也幫助保存了當地的文化。',
          acceptedAnswers: [
            'They have not only created job opportunities but also helped preserve the local culture.',
            'They not only created jobs but also helped to preserve local culture.',
            'Not only have they created job opportunities, but they have also helped to preserve the local culture.',
            'They not only create job opportunities but also help protect the local culture.',
          ],
          explanation:
            'not only... but also... 連接的兩個動詞形式要一致；Not only 放句首時要倒裝。「保存」是 preserve，help 後面接原形動詞或 to V。',
        },
      ),
    },
    {
      name: '英文作文',
      instructions: '依提示寫一篇英文作文，文長至少 120 個單詞。',
      skill: 'writing',
      itemPoints: 20,
      groups: createStandaloneGroups({
        type: 'essay',
        stem: "許多學校開始限制學生在校使用手機。請寫一篇英文作文，文分兩段：第一段描述手機對你和同學的校園生活有什麼影響；第二段說明你是否贊成這類規定，以及你的理由。\n\nShould schools limit students' use of phones? Describe how smartphones affect your classes and classmates, and give your opinion of such a rule.",
        acceptedAnswers: [
          joinParagraphs(
            'Smartphones have become part of everyday life at my school. They are useful when we need to look up a word or share notes for a group project. However, they also steal our attention. Last semester, I often checked my messages under the desk, and I usually discovered afterward that I had missed the most important part of the lesson. Even during breaks, many of my classmates play games alone instead of talking to one another.',
            'For these reasons, I support limiting phones at school. First, students learn more when nothing interrupts them. Second, a day without screens would encourage us to exercise and build real friendships. Of course, the rule should be flexible, so teachers could still allow phones for research or in an emergency. In short, a reasonable limit would not take away our freedom; it would teach us to use it wisely.',
          ),
        ],
        explanation:
          '第一段用具體的例子描述影響，第二段先表明立場，再提出兩個理由，最後總結。記得分成兩段，並用 However、First、In short 等轉承詞串連。',
      }),
    },
  ],
};
