import { describeRules } from '@/tests/support/writing/describeRules';

import { ARTICLE_RULES } from './articleRules';
import { NOUN_NUMBER_RULES, UNCOUNTABLE_PLURAL_RULE } from './nounNumberRules';

describeRules([...ARTICLE_RULES, ...NOUN_NUMBER_RULES, UNCOUNTABLE_PLURAL_RULE], {
  'a-or-an': {
    fires: ['I waited for [a>an] hour.', 'He goes to [an>a] university.'],
    silent: ['She is an honest person with a useful skill.'],
  },
  'article-with-uncountable': {
    fires: ['He gave me [an >]advice.'],
    silent: ['He works at an information desk.'],
  },
  'plural-after-a': {
    fires: ['This is [a good ideas>a good idea].'],
    silent: ['We stayed for a few days.'],
  },
  'missing-the': {
    fires: ['We are in [same>the same] class.'],
    silent: ['They sell morning papers.'],
  },
  'unneeded-the': {
    fires: ['We play [the >]basketball after school.'],
    silent: ['We play the piano after school.'],
  },
  'missing-a': {
    fires: ['I have [lot>a lot] of friends.'],
    silent: ['I have lots of friends.'],
  },
  'bare-count-noun': {
    fires: ['My mother is [teacher>a teacher].', 'He bought [new>a new] car.'],
    silent: ['We go to school by bus.', 'She drinks water with lunch.'],
  },
  'plural-after-quantifier': {
    fires: ['I have two [brother>brothers].'],
    silent: ['We took a two day trip.', 'I need three movie tickets.'],
  },
  'plural-in-phrase': {
    fires: ['She is one of my best [friend>friends].'],
    silent: ['We had a lot of fun.'],
  },
  'singular-after-determiner': {
    fires: ['I read every [books>book] on the list.'],
    silent: ['The bus comes every ten minutes.'],
  },
  'demonstrative-number': {
    fires: ['I like [this>these] shoes.'],
    silent: ['I know this works.'],
  },
  'uncountable-plural': {
    fires: ['We need more [informations>information].'],
    silent: ['She researches rare birds.'],
  },
  'much-or-many': {
    fires: ['We have too [many>much] homework.'],
    silent: ['We have many homework assignments.'],
  },
  'apostrophe-plural': {
    fires: ["I have many [friend's>friends]."],
    silent: ["I borrowed my friend's bike."],
  },
  'other-or-another': {
    fires: ['I want to visit [another>other] countries.'],
    silent: ['We waited another few minutes.'],
  },
  'missing-possessive': {
    fires: ["We met at my [friend>friend's] house."],
    silent: ['I gave my friend advice.'],
  },
  'plural-modifier': {
    fires: ['I like helping [others>other] people.'],
    silent: ['I like helping others.'],
  },
});
