import { topic as sports } from '@/tests/support/speakingFixtures';

import { chooseReply, type TopicScript } from './chooseReply';
import { CLOSING_LINES } from './tutorLines';

const food: TopicScript = {
  opening: 'What do you eat?',
  tutorAnswer: 'I like soup.',
  questions: ['Who cooks at home?'],
  reactions: [{ keywords: ['noodle', 'hot pot'], reply: 'Where do you get the best bowl?' }],
};

function getReply(learnerText: string, ...laterTutorTexts: string[]): string {
  return chooseReply(learnerText, [sports.opening, ...laterTutorTexts], [food, sports]).text;
}

test.each([
  ['a keyword', 'I play BASKETBALL on Sundays.', 'Basketball is fast. Do you shoot well?'],
  ['a plural keyword of another topic', 'After a game I eat noodles.', 'Where do you get the best bowl?'],
  ['a keyword of two words', 'We had hot pot after the game.', 'Where do you get the best bowl?'],
  [
    'a negated keyword',
    'I don’t like basketball.',
    "I'm sorry to hear that. What don't you like about basketball?",
  ],
  [
    'a liking',
    'I love my old skates very much.',
    'That sounds great! What do you like most about your old skates?',
  ],
  ['a plan', 'I want to climb a wall.', 'I see. Why would you like to climb a wall?'],
  ['a liking of a pronoun', 'I really like it.', 'That sounds great! How often do you exercise?'],
  ['a complaint', 'The practice was very boring.', "I'm sorry to hear that. How often do you exercise?"],
  ['a short answer', 'Golf.', 'I see. Can you tell me a little more?'],
  ['confusion', "I don't know.", "That's okay. Let's try another question. How often do you exercise?"],
  ['a question', 'What about you?', 'I like baseball. How often do you exercise?'],
])('replies to %s', (_description, learnerText, expectedReply) => {
  expect(getReply(learnerText)).toBe(expectedReply);
});

test('stays on the topic that the learner has moved to', () => {
  expect(getReply('There is a shop near here.', 'Where do you get the best bowl?')).toContain(
    'Who cooks at home?',
  );
});

test('does not give the same reaction twice', () => {
  expect(getReply('We play basketball every day.', 'Basketball is fast. Do you shoot well?')).toBe(
    'I see. How often do you exercise?',
  );
});

test('does not ask for more detail twice in a row', () => {
  expect(getReply('Golf.', 'Can you tell me a little more?')).toContain('How often do you exercise?');
});

test('changes the topic when its questions are used up', () => {
  expect(getReply('We play every single day.', ...sports.questions)).toBe(
    "I see. Let's talk about something else. What do you eat?",
  );
});

test('closes when the learner says goodbye', () => {
  expect(chooseReply('Thanks, bye!', [sports.opening], [sports])).toEqual({
    text: CLOSING_LINES.goodbye,
    isClosing: true,
  });
});

test('closes when no question is left', () => {
  const reply = chooseReply('We play every single day.', [sports.opening, ...sports.questions], [sports]);
  expect(reply).toEqual({ text: CLOSING_LINES.exhausted, isClosing: true });
});
