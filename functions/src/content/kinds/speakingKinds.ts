import type { FieldPath } from '@/domain/publishing/contentProblem';
import { findScenarioProblems } from '@/domain/speaking/rolePlay';
import {
  scenarioSourceSchema,
  sentenceSetSourceSchema,
  topicSourceSchema,
} from '@/domain/speaking/speakingPrompts';

import { findUnknownWords, parsePrompt } from '../../speaking/engine/lexicon/parsePrompt';
import { defineContentKind, type BuildContext, type ContentKind } from '../ContentKind';
import { joinTitles } from './joinTitles';

/** Refuses text that the learner must say but the speech engine could not score. */
function checkPronunciations(text: string, path: FieldPath, { reportProblem }: BuildContext): void {
  const unknownWords = parsePrompt(text).length === 0 ? [text] : findUnknownWords(text);
  if (unknownWords.length === 0) return;
  reportProblem(path, {
    'zh-TW': `發音字典裡沒有「${unknownWords.join('、')}」，無法評分。請換個說法。`,
    en: `The dictionary has no pronunciation for "${unknownWords.join('", "')}". Use another word.`,
  });
}

function buildPrompt(kind: string, source: object, { contentId }: BuildContext) {
  return [{ path: `tutorPrompts/${contentId}`, data: { ...source, kind } }];
}

const sentenceSetKind = defineContentKind({
  name: 'speakingSentences',
  ownerCollection: 'tutorPrompts',
  sourceSchema: sentenceSetSourceSchema,
  getTitle: joinTitles,
  async build(source, context) {
    source.sentences.forEach(({ en }, index) => checkPronunciations(en, ['sentences', index, 'en'], context));
    return buildPrompt('sentenceSet', source, context);
  },
});

const scenarioKind = defineContentKind({
  name: 'speakingScenarios',
  ownerCollection: 'tutorPrompts',
  sourceSchema: scenarioSourceSchema,
  getTitle: joinTitles,
  async build(source, context) {
    findScenarioProblems(source.steps).forEach(({ path, message }) => context.reportProblem(path, message));
    source.steps.forEach(({ replies }, stepIndex) =>
      replies.forEach(({ text }, replyIndex) =>
        checkPronunciations(text, ['steps', stepIndex, 'replies', replyIndex, 'text'], context),
      ),
    );
    return buildPrompt('scenario', source, context);
  },
});

const topicKind = defineContentKind({
  name: 'speakingTopics',
  ownerCollection: 'tutorPrompts',
  sourceSchema: topicSourceSchema,
  getTitle: joinTitles,
  async build(source, context) {
    source.reactions.forEach(({ keywords }, index) =>
      checkPronunciations(keywords.join(' '), ['reactions', index, 'keywords'], context),
    );
    return buildPrompt('topic', source, context);
  },
});

export const speakingKinds: ContentKind[] = [sentenceSetKind, scenarioKind, topicKind];
