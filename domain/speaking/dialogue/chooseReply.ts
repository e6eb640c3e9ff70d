import type { Topic } from '../speakingPrompts';
import { affirmsKeyword, analyzeUtterance } from './analyzeUtterance';
import { reflectUtterance } from './reflectUtterance';
import { CLOSING_LINES, TUTOR_LINES } from './tutorLines';

const MIN_FULL_ANSWER_WORD_COUNT = 4;

export type TopicScript = Pick<Topic, 'opening' | 'tutorAnswer' | 'questions' | 'reactions'>;

export interface TutorReply {
  text: string;
  isClosing: boolean;
}

/** Orders `topics` by when the tutor last said one of their lines, so that the current topic is first. */
function sortByRecency(topics: readonly TopicScript[], tutorTexts: readonly string[]): TopicScript[] {
  const findLastUseIndex = ({ opening, questions, reactions }: TopicScript) => {
    const lines = [opening, ...questions, ...reactions.map(({ reply }) => reply)];
    return tutorTexts.findLastIndex((tutorText) => lines.some((line) => tutorText.includes(line)));
  };
  return topics
    .map((topic) => ({ topic, lastUseIndex: findLastUseIndex(topic) }))
    .sort((left, right) => right.lastUseIndex - left.lastUseIndex)
    .map(({ topic }) => topic);
}

function joinLines(...lines: (string | undefined)[]): TutorReply {
  return { text: lines.filter(Boolean).join(' '), isClosing: false };
}

/**
 * Chooses the tutor's reply to `learnerText` from written lines, none of which is in `tutorTexts`. It prefers
 * a reaction to a keyword of any topic, then a question that quotes the learner, then the topic's next question.
 */
export function chooseReply(
  learnerText: string,
  tutorTexts: readonly string[],
  topics: readonly TopicScript[],
): TutorReply {
  const utterance = analyzeUtterance(learnerText);
  if (utterance.intent === 'goodbye') return { text: CLOSING_LINES.goodbye, isClosing: true };

  const findUnused = (lines: readonly string[]) =>
    lines.find((line) => !tutorTexts.some((tutorText) => tutorText.includes(line)));
  const sortedTopics = sortByRecency(topics, tutorTexts);
  const currentTopics = sortedTopics.slice(0, 1);
  const answer =
    utterance.intent === 'question'
      ? findUnused([...currentTopics.map(({ tutorAnswer }) => tutorAnswer), ...TUTOR_LINES.deflection])
      : undefined;

  const reaction = findUnused(
    sortedTopics
      .flatMap(({ reactions }) => reactions)
      .filter(({ keywords }) => keywords.some((keyword) => affirmsKeyword(utterance, keyword)))
      .map(({ reply }) => reply),
  );
  if (reaction) return joinLines(answer, reaction);

  const comment =
    answer ?? findUnused(TUTOR_LINES[utterance.intent === 'confusion' ? 'reassurance' : utterance.sentiment]);
  const isShortAnswer = utterance.intent === 'statement' && utterance.wordCount < MIN_FULL_ANSWER_WORD_COUNT;
  const wasAskedToElaborate = TUTOR_LINES.elaboration.some((line) => tutorTexts.at(-1)?.includes(line));
  const question = findUnused([
    ...reflectUtterance(utterance),
    ...(isShortAnswer && !wasAskedToElaborate ? TUTOR_LINES.elaboration : []),
    ...currentTopics.flatMap(({ questions }) => questions),
  ]);
  if (question) return joinLines(comment, question);

  const newQuestion = findUnused(sortedTopics.flatMap(({ opening, questions }) => [opening, ...questions]));
  if (newQuestion) return joinLines(comment, findUnused(TUTOR_LINES.transition), newQuestion);
  return { text: CLOSING_LINES.exhausted, isClosing: true };
}
