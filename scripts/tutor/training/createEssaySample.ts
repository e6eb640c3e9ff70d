import { analyzeEssay } from '@/functions/src/writing/engine/essay/analyzeEssay';
import { countPatterns } from '@/functions/src/writing/engine/essay/countPatterns';
import { measureEssay } from '@/functions/src/writing/engine/essay/essayFeatures';
import type { EssayFeatures } from '@/functions/src/writing/engine/essay/EssayModel';
import { listTopicWords } from '@/functions/src/writing/engine/essay/topicRelevance';
import type { EnglishModel } from '@/functions/src/writing/engine/model/loadEnglishModel';
import { stemWord } from '@/functions/src/writing/engine/text/stemWord';

import type { RatedEssay } from './essayRegression';

export interface EssaySample extends RatedEssay, EssayFeatures {
  stems: string[];
  titleStems: string[];
}

export function createEssaySample(ratedEssay: RatedEssay, model: EnglishModel): EssaySample {
  const essay = analyzeEssay(ratedEssay.text, model);
  return {
    ...ratedEssay,
    measurements: measureEssay(essay, model),
    patterns: countPatterns(essay, model),
    stems: [...new Set(essay.words.map(stemWord))],
    titleStems: listTopicWords(ratedEssay.prompt, model).map(stemWord),
  };
}
