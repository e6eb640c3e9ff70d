import { defineDictionary } from './defineDictionary';

export const punctuationDictionary = defineDictionary({
  'zh-TW': { joinFacts: (...facts: string[]) => facts.join('・') },
  en: { joinFacts: (...facts) => facts.join(' · ') },
});
