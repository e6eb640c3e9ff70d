import { describeRules } from '@/tests/support/writing/describeRules';

import { CLAUSE_RULES } from './clauseRules';
import { WORD_ORDER_RULES } from './wordOrderRules';

describeRules([...CLAUSE_RULES, ...WORD_ORDER_RULES], {
  'double-conjunction': {
    fires: ['Although it was raining, [but >]we went out.', 'Because I was tired, [so >]I went to bed.'],
    silent: ['Although it was raining, we went out, but we came back early.'],
  },
  'there-have': {
    fires: ['There [have>are] many people in the park.'],
    silent: ['There have been many changes.'],
  },
  'missing-be': {
    fires: [
      '[She>She is] very kind.',
      'You will [happy>be happy] to hear this.',
      'I think [it>it is] hard to say.',
    ],
    silent: ['Is she very kind?', 'I find it very useful.'],
  },
  'missing-subject': {
    fires: ['I like winter because [is>it is] cold.'],
    silent: ['We can only do what we think is right.'],
  },
  'there-be-with-verb': {
    fires: ['There are many students [want>who want] to study abroad.'],
    silent: ['There are many students waiting outside.'],
  },
  'redundant-word': {
    fires: ['This one is [more >]better.', 'My father [he >]is a driver.'],
    silent: ['We need more older volunteers than that.'],
  },
  'repeated-word': {
    fires: ['We went to the [the >]beach.'],
    silent: ['She had had enough.'],
  },
  'comma-splice': {
    fires: ['We moved in May. Our new house is small[,>;] it has only two rooms.'],
    silent: ['We moved in May. When we arrived, it was raining.'],
  },
  'list-without-and': {
    fires: ['We bought apples, grapes, [bananas>and bananas].'],
    silent: ['We bought apples, grapes, bananas, etc.', 'Well, thanks, doctor.'],
  },
  'very-with-verb': {
    fires: ['I [very>really] like this song.'],
    silent: ['I like this song very much.'],
  },
  'indirect-question': {
    fires: ["I don't know where [is he>he is].", 'Can you tell me what [does she want>she wants]?'],
    silent: ['Where is he?'],
  },
  'direct-question': {
    fires: ['Why [you are>are you] late?'],
    silent: ["What you are saying is true, isn't it?"],
  },
  'modifier-order': {
    fires: ['He is not [enough old>old enough] to drive.'],
    silent: ['We have enough old chairs.'],
  },
});
