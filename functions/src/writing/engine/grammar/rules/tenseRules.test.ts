import { describeRules } from '@/tests/support/writing/describeRules';

import { PAST_NARRATIVE_RULE } from './pastNarrativeRule';
import { TENSE_SEQUENCE_RULE } from './tenseSequenceRule';
import { TIME_CUE_RULES } from './timeCueRules';

describeRules([...TIME_CUE_RULES, TENSE_SEQUENCE_RULE, PAST_NARRATIVE_RULE], {
  'past-time-cue': {
    fires: [
      'Last Friday my uncle [drive>drove] us to the harbor.',
      'The museum [opens>opened] three years ago.',
      'When I was little, we [live>lived] near a temple.',
      "[I'm>I was] sick yesterday.",
      "She [doesn't>didn't] call me last night.",
      "I [can't>couldn't] sleep last night.",
    ],
    silent: [
      'The cake that I bought yesterday is delicious.',
      'I remember seeing her last week.',
      "Yesterday's newspaper is on the table.",
      'It is colder than yesterday.',
      'Born in 1990, she works as a nurse.',
      'The last week of June is always busy.',
    ],
  },
  'earlier-today': {
    fires: ['I [lose>lost] my wallet this morning.'],
    silent: ['I have a test this morning.'],
  },
  'perfect-with-past-time': {
    fires: ['We [have visited>visited] Kenting last summer.'],
    silent: ['We have been busy since last summer.'],
  },
  'future-time-cue': {
    fires: ['Next week my class [went>will go] to the zoo.'],
    silent: ['We decided to leave tomorrow.'],
  },
  'since-needs-perfect': {
    fires: ['My aunt [works>has worked] here since 2010.'],
    silent: ['It is a long time since we met.'],
  },
  'will-in-time-clause': {
    fires: ['I will call you when I [will arrive>arrive].'],
    silent: ["I don't know when he will arrive."],
  },
  'past-perfect': {
    fires: ['By the time I woke up, my parents [have>had] left.'],
    silent: ['By the time you read this, I will have left.'],
  },
  'stative-progressive': {
    fires: ['I [am knowing>know] the answer.'],
    silent: ['I am learning the answer.'],
  },
  'tense-sequence': {
    fires: [
      'She picked up the phone and [calls>called] her mother.',
      'When the bell rang, we [run>ran] outside.',
    ],
    silent: ['I was shy, but now I enjoy meeting people.', 'He wanted to go home and sleep.'],
  },
  'past-narrative': {
    fires: [
      'We reached the top at noon. The view was amazing. My brother [takes>took] many photos. Then we walked down.',
      'The typhoon came at night. The lights went out. Things [get>got] worse. Water ran under the door.',
      'I lost my way. A woman stopped her car. She asked where I [want>wanted] to go. Then she drove me home.',
      'One day, my cat [jumps>jumped] onto the roof. We called her for an hour. She did not move.',
      'Last month I joined a race. I [run>ran] as fast as I could.',
    ],
    silent: [
      'I visited my aunt. She was happy. She lives in Yilan. We talked for hours.',
      'We reached the top at noon. The view was amazing. I still remember that day.',
      'Our team lost. We were sad. I learned that we need each other. We practiced harder.',
      'We visited a farm. The owner was kind. He said, "I get up at five." Then he left.',
    ],
  },
});
