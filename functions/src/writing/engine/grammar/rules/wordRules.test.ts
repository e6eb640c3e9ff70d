import { describeRules } from '@/tests/support/writing/describeRules';

import { PREPOSITION_RULES } from './prepositionRules';
import { WORD_CHOICE_RULES } from './wordChoiceRules';
import { WORD_FORM_RULES } from './wordFormRules';

describeRules([...PREPOSITION_RULES, ...WORD_FORM_RULES, ...WORD_CHOICE_RULES], {
  'wrong-preposition': {
    fires: ['It depends [of>on] the weather.', 'She is married [with>to] a pilot.'],
    silent: ['She is married with two children.'],
  },
  'time-preposition': {
    fires: ['We have a test [in>on] Monday.', 'I have lived here [since>for] three years.'],
    silent: ['We left on the morning of the test.'],
  },
  'missing-preposition': {
    fires: ['I often listen [music>to music].'],
    silent: ['Please listen carefully.'],
  },
  'unneeded-preposition': {
    fires: ['We discussed [about >]the plan.', 'I want to go [to >]home.'],
    silent: ['We talked about the plan.'],
  },
  'feeling-adjective': {
    fires: ['I feel [boring>bored] in class.'],
    silent: ['The class is boring.'],
  },
  'comparative-form': {
    fires: ['This test is [more easy>easier] than the last one.'],
    silent: ['We need more easy questions.'],
  },
  'adverb-needed': {
    fires: ['She speaks English very [good>well].'],
    silent: ['The soup tastes very good.'],
  },
  'word-class': {
    fires: ['The subway is very [convenience>convenient].'],
    silent: ['Hard work leads to success.'],
  },
  'pronoun-form': {
    fires: ['[Me and my brother>My brother and I] share a room.'],
    silent: ['She invited me and my brother.'],
  },
  collocation: {
    fires: ['You should [eat>take] the medicine.', 'He [opened>turned on] the light.'],
    silent: ['He opened the door.'],
  },
  'confused-word': {
    fires: ['She is taller [then>than] me.', "[Its>It's] a good idea."],
    silent: ['The dog wagged its tail.'],
  },
});
