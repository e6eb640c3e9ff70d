import { RARE_STEM_SHARE, type TopicStatistics } from '@/functions/src/writing/engine/essay/topicRelevance';

import type { EssaySample } from './createEssaySample';
import { computeDocumentShares } from './essayRegression';

const MIN_TOPIC_SHARE = 0.12;
const MIN_LIFT = 3;
const MAX_RELATED_STEM_COUNT = 14;

export function buildTopicStatistics(essays: EssaySample[]): TopicStatistics {
  const stemShares = new Map(
    computeDocumentShares(
      essays.map(({ stems }) => stems),
      RARE_STEM_SHARE,
    ),
  );

  const findRelatedStems = (titleStem: string) => {
    const documents = essays
      .filter(({ titleStems }) => titleStems.includes(titleStem))
      .map(({ stems }) => stems);
    return computeDocumentShares(documents, MIN_TOPIC_SHARE)
      .filter(([stem, share]) => share >= MIN_LIFT * (stemShares.get(stem) ?? RARE_STEM_SHARE))
      .sort(([, firstShare], [, secondShare]) => secondShare - firstShare)
      .slice(0, MAX_RELATED_STEM_COUNT)
      .map(([stem]) => stem);
  };

  return {
    stemShares: [...stemShares].map(([stem, share]) => [stem, Number(share.toFixed(4))]),
    relatedStems: [...new Set(essays.flatMap(({ titleStems }) => titleStems))].map((stem) => [
      stem,
      findRelatedStems(stem),
    ]),
  };
}
