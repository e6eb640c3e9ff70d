import { createPosteriorgram } from '@/tests/support/speech/createPosteriorgram';

import { alignPrompt } from '../alignment/alignPrompt';
import { parsePrompt } from '../lexicon/parsePrompt';
import { measureUtterance } from '../scoring/measurements';
import { extractPhoneFeatures } from '../scoring/phoneFeatures';
import { rateUtterance } from '../scoring/rateUtterance';
import { extractMatchFeatures, extractSentenceFeatures } from '../scoring/sentenceFeatures';
import { extractWordFeatures } from '../scoring/wordFeatures';
import model from './scoringModel.json';

const posteriorgram = createPosteriorgram('T IY');
const utterance = measureUtterance(posteriorgram, alignPrompt(posteriorgram, parsePrompt('tea')));
const { words } = rateUtterance(utterance, model);

test.each([
  ['phone', extractPhoneFeatures(words[0]!, model.phoneProfiles)[0]!],
  ['word', extractWordFeatures(words)[0]!],
  ['total', extractSentenceFeatures(utterance, words)],
  ['match', extractMatchFeatures(utterance, words)],
] as const)('the %s regressor was trained on the current features', (name, features) => {
  expect(model[name].featureNames).toEqual(Object.keys(features));
});
