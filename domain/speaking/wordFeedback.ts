import { convertArpabetToKk, getKkSymbol } from '@/domain/phonetics/convertArpabetToKk';
import type { ReviewCardDraft } from '@/domain/review/reviewCard';

import type { PhoneAssessment, WordAssessment } from './assessment';
import { listLearnerTurns, type LearnerTurn, type SpeakingSession } from './session';
import { SOUND_TIPS } from './soundTips';

/** `close`: the word passed, but one of its sounds did not. */
export type WordRating = WordAssessment['status'] | 'close';

function formatArpabet({ phone, stress }: PhoneAssessment): string {
  return `${phone}${stress ?? ''}`;
}

export function getPhoneSymbol(phone: PhoneAssessment): string {
  return getKkSymbol(formatArpabet(phone));
}

export function stripPunctuation(token: string): string {
  return token.replace(/^[^\p{L}\p{N}]+|[^\p{L}\p{N}]+$/gu, '');
}

/** Returns the lowest-scoring sound of `word` that did not pass. */
export function findWeakestPhone({ phones }: WordAssessment): PhoneAssessment | undefined {
  return phones
    .filter(({ status }) => status !== 'correct')
    .sort((left, right) => left.score - right.score)[0];
}

export function rateWord(word: WordAssessment): WordRating {
  return word.status === 'correct' && findWeakestPhone(word) ? 'close' : word.status;
}

/** Returns the index of the word that most needs practice, or null if every word is right. */
export function findWeakestWordIndex(words: readonly WordAssessment[]): number | null {
  const weakestWord = words
    .filter((word) => !['correct', 'unscored'].includes(rateWord(word)))
    .sort((left, right) => (left.score ?? 0) - (right.score ?? 0))[0];
  return weakestWord ? words.indexOf(weakestWord) : null;
}

export function listMispronouncedWords({ assessment }: LearnerTurn): WordAssessment[] {
  return assessment?.words.filter(({ status }) => status === 'mispronounced') ?? [];
}

/** Returns a review card for each word that was mispronounced in `turns`, which belong to `session`. */
export function createPronunciationCards(session: SpeakingSession, turns = session.turns): ReviewCardDraft[] {
  return listLearnerTurns(turns).flatMap((turn) =>
    listMispronouncedWords(turn).map((word) => {
      const weakestPhone = findWeakestPhone(word);
      return {
        content: {
          kind: 'pronunciation',
          term: stripPunctuation(word.text),
          kk: convertArpabetToKk(word.phones.map(formatArpabet).join(' ')),
          tip: weakestPhone ? SOUND_TIPS[weakestPhone.phone] : null,
        },
        sentence: session.mode === 'word' ? null : { en: turn.text, zh: turn.zh },
        source: { type: 'speakingSession', sessionId: session.id },
        sourceTitle: session.title.slice(0, 120),
      };
    }),
  );
}

/** A word that was mispronounced several times counts once, as it has one review card. */
export function countMispronouncedWords({ turns }: SpeakingSession): number {
  const words = listLearnerTurns(turns).flatMap(listMispronouncedWords);
  return new Set(words.map(({ text }) => stripPunctuation(text).toLowerCase())).size;
}
