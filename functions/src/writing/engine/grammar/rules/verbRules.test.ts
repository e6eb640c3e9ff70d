import { describeRules } from '@/tests/support/writing/describeRules';

import { AGREEMENT_RULES } from './agreementRules';
import { AUXILIARY_RULES } from './auxiliaryRules';
import { COMPLEMENT_RULES } from './complementRules';

describeRules([...AGREEMENT_RULES, ...AUXILIARY_RULES, ...COMPLEMENT_RULES], {
  'subject-verb-agreement': {
    fires: [
      'My sister [like>likes] spicy food.',
      'The students in my class [is>are] friendly.',
      'My brother [ride>rides] a bike to school.',
      'Smartphones [is>are] common in my school.',
      'More and more young people [has>have] moved away.',
      "He [don't>doesn't] eat meat.",
      'People who [exercises>exercise] live longer.',
    ],
    silent: [
      'Does she like spicy food?',
      'The teacher let him go home.',
      'If he were here, he would help.',
      'Amy and Ben are cousins.',
      'What country are you from?',
    ],
  },
  'inverted-agreement': {
    fires: ['There [is>are] many temples in Tainan.', '[Do>Does] he play tennis?'],
    silent: ['There are a lot of temples in Tainan.'],
  },
  'singular-subject': {
    fires: ['Reading novels [make>makes] me happy.'],
    silent: ['Reading and writing make me happy.'],
  },
  'base-after-auxiliary': {
    fires: [
      'She can [speaks>speak] three languages.',
      'Did you [finished>finish] the report?',
      'You must [to >]wear a helmet.',
    ],
    silent: ["He said he'd finished the report.", 'I will do all I can to help.'],
  },
  'participle-after-have': {
    fires: [
      'I have never [see>seen] snow.',
      'She has [went>gone] home.',
      'He has [drink>drunk] all the milk.',
    ],
    silent: ['I have work to do.', 'He has school the next day.'],
  },
  'participle-after-be': {
    fires: ['The window was [broke>broken] by the wind.', 'We are [suppose>supposed] to wait here.'],
    silent: ['The shop will be open at nine.'],
  },
  'participle-as-past': {
    fires: ['We [seen>saw] a whale.'],
    silent: ['Have we seen this before?'],
  },
  'be-with-bare-verb': {
    fires: ['I [am agree>agree] with you.', 'They are [wait>waiting] for the bus.'],
    silent: ['All I do is study.'],
  },
  'intransitive-passive': {
    fires: ['The accident [was happened>happened] at noon.'],
    silent: ['The accident was reported at noon.'],
  },
  'missing-do': {
    fires: ["I [not>don't] know his name.", 'Where [you>do you] live?'],
    silent: ['Why do you not know his name?'],
  },
  'gerund-after-verb': {
    fires: [
      'I enjoy [to swim>swimming] in the sea.',
      'She spends two hours [to practice>practicing] the piano.',
    ],
    silent: ['He is considered to be a hero.'],
  },
  'gerund-after-preposition': {
    fires: ['I look forward to [see>seeing] you.', 'He left without [say>saying] goodbye.'],
    silent: ['I used to live here.'],
  },
  'missing-to': {
    fires: ['I want [go>to go] home.', 'My parents want me [become>to become] a doctor.'],
    silent: ['We need help with this.'],
  },
  'base-after-to': {
    fires: ['She decided to [bought>buy] a bike.'],
    silent: ['I am used to getting up early.'],
  },
  'causative-verb': {
    fires: ['The movie made me [to >]cry.'],
    silent: ['We made it to the station.'],
  },
  'verb-as-subject': {
    fires: ['[Learn>Learning] a language is hard.'],
    silent: ['Remember the test is on Monday.'],
  },
});
