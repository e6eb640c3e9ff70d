import { useMemo } from 'react';

import { Text } from '@/components/ui';
import { splitAtTerm } from '@/domain/glossary/splitAtTerm';

interface TermSentenceProps {
  sentence: string;
  term: string;
  partOfSpeech: string | null;
  /** Replaces the term with a blank. */
  isTermHidden?: boolean;
}

const BLANK = '______';

/** An example sentence in which each form of `term` stands out. */
export function TermSentence({ sentence, term, partOfSpeech, isTermHidden }: TermSentenceProps) {
  const parts = useMemo(() => splitAtTerm(sentence, term, partOfSpeech), [sentence, term, partOfSpeech]);
  // A form that no inflection rule produces cannot be blanked, and would give the answer away.
  if (isTermHidden && !parts.some((part) => part.isTerm)) return null;

  return (
    <Text variant="reading" align="center">
      {parts.map(({ text, isTerm }, index) =>
        isTerm ? (
          <Text key={index} font="bold" color="accent">
            {isTermHidden ? BLANK : text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
