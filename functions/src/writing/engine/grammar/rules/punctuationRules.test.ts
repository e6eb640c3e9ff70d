import { describeRules } from '@/tests/support/writing/describeRules';

import { PUNCTUATION_RULES } from './punctuationRules';

describeRules(PUNCTUATION_RULES, {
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
  'space-before-punctuation': {
    fires: ['I like [tea ,>tea,] but she likes coffee.', 'I like [tea ,>tea, ]but she likes coffee.'],
    silent: ['The name ends in .com or .org.'],
  },
  'introductory-comma': {
    fires: ['It was late. [However>However,] we kept walking.'],
    silent: ['It was late. However hard we tried, we could not sleep.'],
  },
});
