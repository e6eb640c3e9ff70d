import type { Lexeme } from './tokenize';

export interface LexemeSentence {
  lexemes: Lexeme[];
  paragraphIndex: number;
}

/** Bounds the cost of rules that scan a whole sentence when the text has no sentence punctuation. */
const MAX_SENTENCE_LENGTH = 120;

export function isSentenceTerminator(lexeme: Lexeme | undefined): boolean {
  return lexeme?.kind === 'punctuation' && /^[.!?…]/.test(lexeme.text);
}

function isClosingMark(lexeme: Lexeme, previous: Lexeme): boolean {
  return /^["')]$/.test(lexeme.text) && lexeme.start === previous.end;
}

/** Groups the `lexemes` of `text`. A line break ends a paragraph unless it only wraps a sentence. */
export function splitSentences(text: string, lexemes: Lexeme[]): LexemeSentence[] {
  const sentences: LexemeSentence[] = [];
  let paragraphIndex = 0;
  let isTerminated = false;

  for (const lexeme of lexemes) {
    const sentence = sentences.at(-1);
    const previous = sentence?.lexemes.at(-1);
    if (sentence && previous && isClosingMark(lexeme, previous)) {
      sentence.lexemes.push(lexeme);
      continue;
    }
    const hasLineBreak = previous !== undefined && /[\r\n]/.test(text.slice(previous.end, lexeme.start));
    const startsParagraph = hasLineBreak && (isTerminated || !/^[a-z]/.test(lexeme.text));
    if (startsParagraph) paragraphIndex += 1;

    if (!sentence || isTerminated || startsParagraph || sentence.lexemes.length >= MAX_SENTENCE_LENGTH) {
      sentences.push({ lexemes: [lexeme], paragraphIndex });
    } else {
      sentence.lexemes.push(lexeme);
    }
    isTerminated = isSentenceTerminator(lexeme);
  }
  return sentences;
}
