import { describeRules } from '@/tests/support/writing/describeRules';

import { REAL_WORD_RULE } from './realWordRule';
import { MISSING_APOSTROPHE_RULE, SPELLING_RULES } from './spellingRules';

describeRules([...SPELLING_RULES, MISSING_APOSTROPHE_RULE, REAL_WORD_RULE], {
  'irregular-form': {
    fires: ['She [teached>taught] us a song.'],
    silent: ['She reached the top.'],
  },
  misspelling: {
    fires: [
      'We must protect the [enviroment>environment].',
      'I like it [alot>a lot].',
      'The [babys>babies] are asleep.',
      'She can [speeks>speak] French.',
    ],
    silent: ['My favourite colour is grey.', 'Meiling lives in Hsinchu and drinks boba.'],
  },
  'missing-apostrophe': {
    fires: ["I [dont>don't] know."],
    silent: ['I don’t know, and I cannot guess.'],
  },
  'real-word-typo': {
    fires: ['I got a letter [form>from] my aunt.'],
    silent: ['Please fill in the form.'],
  },
  'split-word': {
    fires: ['My [class mates>classmates] are friendly.'],
    silent: ['We may be late, so go on without us.'],
  },
});
