import englishModel from 'wink-eng-lite-web-model';
import winkNlp from 'wink-nlp';

import type { TaggerInput } from '@/functions/src/writing/engine/model/Tagger';
import { TAGS, type Tag } from '@/functions/src/writing/engine/text/Token';
import { normalizeCharacters, tokenize, type Lexeme } from '@/functions/src/writing/engine/text/tokenize';
import {
  SUBJECT_PRONOUNS,
  TIME_NOUNS,
  MONTHS,
  WEEKDAYS,
} from '@/functions/src/writing/engine/text/wordClasses';

export interface TaggedWord extends TaggerInput {
  tag: Tag;
}

/** Corrects the systematic differences between wink-nlp's tags and the ones that the rules expect. */
function adjustTag(lexeme: Lexeme, teacherTag: string | undefined): Tag {
  if (lexeme.kind !== 'word') return lexeme.kind === 'number' ? 'NUM' : 'PUNCT';
  if (SUBJECT_PRONOUNS.has(lexeme.word)) return 'PRON';
  if (lexeme.isClitic && lexeme.word !== "'s") return lexeme.word === 'not' ? 'PART' : 'AUX';
  if (lexeme.word.includes('-') && teacherTag !== 'NOUN' && teacherTag !== 'PROPN') return 'ADJ';
  const isCalendarName = MONTHS.has(lexeme.word) || WEEKDAYS.has(lexeme.word);
  if (teacherTag === 'PROPN' && TIME_NOUNS.has(lexeme.word) && !isCalendarName) return 'NOUN';
  if (teacherTag === 'PROPN' && /^[a-z]/.test(lexeme.text)) return 'NOUN';
  if (lexeme.word === 'ill') return 'ADJ';
  // wink-nlp gives X to some plain nouns, such as "uncle" before a possessive.
  return TAGS.find((tag) => tag === teacherTag && tag !== 'X') ?? 'NOUN';
}

/** Tokenizes `lines` as the engine does, and tags the tokens with wink-nlp. */
export function tagCorpus(lines: string[]): TaggedWord[][] {
  const nlp = winkNlp(englishModel, ['pos']);
  // The corpus has millions of tokens but few distinct ones, so they share their objects.
  const sharedWords = new Map<string, TaggedWord>();

  return lines.map((line) => {
    const text = normalizeCharacters(line);
    const teacherTokens = nlp.readDoc(text).tokens();
    const teacherTags = teacherTokens.out(nlp.its.pos);
    const tagsByEnd = new Map<number, string | undefined>();
    let offset = 0;
    teacherTokens.out().forEach((value, index) => {
      offset = text.indexOf(value, offset) + value.length;
      tagsByEnd.set(offset, teacherTags[index]);
    });

    return tokenize(text).map((lexeme) => {
      const tag = adjustTag(lexeme, tagsByEnd.get(lexeme.end));
      const key = `${lexeme.text} ${lexeme.word} ${tag}`;
      const taggedWord = sharedWords.get(key) ?? {
        kind: lexeme.kind,
        text: lexeme.text,
        word: lexeme.word,
        tag,
      };
      sharedWords.set(key, taggedWord);
      return taggedWord;
    });
  });
}
