import { describeRules } from '@/tests/support/writing/describeRules';

import { REAL_WORD_RULE } from './realWordRule';
import { PUNCTUATION_RULES, SPELLING_RULES } from './spellingRules';

describeRules([...SPELLING_RULES, ...PUNCTUATION_RULES, REAL_WORD_RULE], {
  'irregular-form': {
    fires: ['She [teached>taught] us a song.'],
    silent: ['She reached the top.'],
  },
  misspelling: {
    fires: ['We must protect the [enviroment>environment].', 'I like it [alot>a lot].'],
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
  'capital-letter': {
    fires: ['My friend and [i>I] study [english>English].'],
    silent: ['You may march in the parade.'],
  },
  'full-width-punctuation': {
    fires: ['I like tea[，>, ]but she likes coffee.'],
    silent: ['It says 你好，朋友 on the card.'],
  },
  'missing-space': {
    fires: ['I like tea[,>, ]but she likes coffee.'],
    silent: ['It costs 1,000 dollars at example.com.'],
  },
});
