import { describeRules } from '@/tests/support/writing/describeRules';

import { CLASSIFIER_RULES } from './classifierRules';

describeRules(CLASSIFIER_RULES, {
  'article-in-context': {
    fires: ['Being [good>a good] example for children is not easy.'],
    silent: ['Being good to animals is important.'],
  },
  'number-in-context': {
    fires: ['He spent [thousand>thousands] of dollars on it.'],
    silent: ['He spent a thousand dollars on it.'],
  },
  'verb-form-in-context': {
    fires: ['We started [work>working] with them last year.', 'There are things that need [be>to be] done.'],
    silent: ['We started work at nine.'],
  },
  'preposition-in-context': {
    fires: ['He is interested [to>in] the history of art.'],
    silent: ['She worked for money, not for fame.'],
  },
  'missing-word': {
    fires: ['Your advice will always [helpful>be helpful] for me.'],
    silent: ['I will always find your advice helpful.'],
  },
  'word-in-context': {
    fires: ['We must set goals in [are>our] life.', 'They can change if they [real>really] want to.'],
    silent: ['The goals that we believe in are real.'],
  },
});
