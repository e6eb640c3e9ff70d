import { mean } from 'd3-array';

import type { LocalizedText } from '@/domain/language';
import type { BandCap } from '@/domain/writing/essayGrade';

import type { EnglishModel } from '../model/loadEnglishModel';
import type { AnalyzedEssay } from './analyzeEssay';
import { computeDistinctShare } from './essayFeatures';
import { isOffTopic, type Topic, type TopicStatistics } from './topicRelevance';

const MIN_ENGLISH_SHARE = 0.65;
const CHINESE_CHARACTERS_PER_WORD = 1.5;
const MIN_DISTINCT_RUN_SHARE = 0.55;
const REPEATED_RUN_LENGTH = 5;
const MIN_CONTEXT_GAIN = -0.1;

const REASONS: Record<BandCap['cause'], LocalizedText> = {
  nonEnglish: {
    'zh-TW': '這篇文章有很大一部分不是英文，所以最高只能得到 2 級分。請全部用英文寫作。',
    en: 'Much of this text is not English, so the band is limited to 2. Write the whole essay in English.',
  },
  repeated: {
    'zh-TW': '這篇文章有很多重複的句子，所以最高只能得到 2 級分。請把重複的部分換成新的理由或例子。',
    en: 'Much of this text repeats itself, so the band is limited to 2. Replace the repeats with new reasons or examples.',
  },
  shuffled: {
    'zh-TW': '這些單字沒有組成通順的句子，所以最高只能得到 2 級分。請先從「主詞 + 動詞」的短句寫起。',
    en: 'These words do not form sentences, so the band is limited to 2. Start with short sentences that have a subject and a verb.',
  },
  offTopic: {
    'zh-TW': '這篇文章幾乎沒有提到題目的重點，所以最高只能得到 2 級分。請重讀題目，並在第一段直接回應。',
    en: 'This essay hardly mentions the topic, so the band is limited to 2. Read the prompt again and answer it in your first paragraph.',
  },
};

interface CapInput {
  text: string;
  topic: Topic;
  essay: AnalyzedEssay;
  statistics: TopicStatistics;
}

function findCause(
  { text, topic, essay, statistics }: CapInput,
  model: EnglishModel,
): BandCap['cause'] | null {
  const { words, contextGains } = essay;
  const englishCount = words.filter(
    ({ word, isRespelled }) => !isRespelled && model.speller.isKnown(word),
  ).length;
  const foreignCount = (text.match(/(?!\p{Script=Latin})\p{L}/gu)?.length ?? 0) / CHINESE_CHARACTERS_PER_WORD;
  if (englishCount / (words.length + foreignCount) < MIN_ENGLISH_SHARE) return 'nonEnglish';
  if (computeDistinctShare(words, REPEATED_RUN_LENGTH) < MIN_DISTINCT_RUN_SHARE) return 'repeated';
  if ((mean(contextGains) ?? 0) < MIN_CONTEXT_GAIN) return 'shuffled';
  return isOffTopic(topic, words, statistics, model) ? 'offTopic' : null;
}

/** Detects text that the regression would overrate, because it was trained only on honest attempts. */
export function findBandCap(input: CapInput, model: EnglishModel): BandCap | null {
  const cause = findCause(input, model);
  return cause && { cause, reason: REASONS[cause] };
}
