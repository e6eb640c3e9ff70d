import type { SampleGroup, SampleSection } from '../SamplePaper';

const listening = { skill: 'listening', itemPoints: 1, playLimit: 1 } as const;
const reading = { skill: 'reading', itemPoints: 1 } as const;

interface ToeicParts {
  photos: SampleGroup[];
  responses: SampleGroup[];
  conversation: SampleGroup;
  talk: SampleGroup;
  sentences: SampleGroup[];
  textCompletion: SampleGroup;
  passage: SampleGroup;
}

export function createToeicSections(parts: ToeicParts): SampleSection[] {
  return [
    {
      ...listening,
      name: '照片描述',
      instructions: '聽四個敘述，選出最符合圖片的一個。',
      groups: parts.photos,
    },
    {
      ...listening,
      name: '應答問題',
      instructions: '聽一個問題與三個回應，選出最適當的一個。',
      groups: parts.responses,
    },
    {
      ...listening,
      name: '簡短對話',
      instructions: '聽完對話後，回答三個問題。',
      groups: [parts.conversation],
    },
    {
      ...listening,
      name: '簡短獨白',
      instructions: '聽完獨白後，回答三個問題。',
      groups: [parts.talk],
    },
    { ...reading, name: '句子填空', instructions: '選出最適合填入空格的字詞。', groups: parts.sentences },
    {
      ...reading,
      name: '段落填空',
      instructions: '為每個空格選出最適當的字詞或句子。',
      groups: [parts.textCompletion],
    },
    { ...reading, name: '閱讀測驗', instructions: '閱讀文章後，選出最適當的答案。', groups: [parts.passage] },
  ];
}
