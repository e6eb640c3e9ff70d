import { describeRules } from '@/tests/support/writing/describeRules';

import { CONDITIONAL_RULES } from './conditionalRules';
import { PREDICATE_RULES } from './predicateRules';

describeRules([...PREDICATE_RULES, ...CONDITIONAL_RULES], {
  'wrong-auxiliary': {
    fires: ["I [don't>am not] happy with my score.", '[Do>Are] you hungry?'],
    silent: ['I am not like my brother.'],
  },
  'extra-verb': {
    fires: ['He [is >]can swim.'],
    silent: ['I have been invited to a wedding.'],
  },
  'missing-verb': {
    fires: ['I will [back>be back] soon.'],
    silent: ['The board will back the plan.'],
  },
  'verb-as-complement': {
    fires: ['My hobby is [collect>collecting] stamps.', 'It took me an hour [get>to get] there.'],
    silent: ['My hobby is photography.'],
  },
  'extra-to': {
    fires: ['Please [to >]sit down.'],
    silent: ['I am pleased to meet you.'],
  },
  'missing-pronoun': {
    fires: ['I hope [can>I can] go again.'],
    silent: ['Do whatever you like.'],
  },
  'extra-pronoun': {
    fires: ['Learning English [it >]is difficult.'],
    silent: ['The way it is now, nobody wins.'],
  },
  'negation-word': {
    fires: ["I don't have [no>any] money."],
    silent: ['I have no money.'],
  },
  'unreal-condition': {
    fires: ['I wish I [can>could] fly.'],
    silent: ['I hope I can fly.'],
  },
  'reported-speech': {
    fires: ['I thought he [will>would] come.'],
    silent: ['I think he will come.'],
  },
  'perfect-form': {
    fires: ['[Do>Have] you ever been to Japan?'],
    silent: ['Do you ever go to Japan?'],
  },
});
