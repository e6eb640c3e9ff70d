import type { Lexicon } from '../model/Lexicon';
import type { Sentence } from '../text/analyzeText';
import { describeForm } from '../text/describeForm';
import { VERB_FORMS, type Token } from '../text/Token';
import {
  findPhraseHead,
  findPhraseStart,
  findPreviousNonAdverb,
  hasTag,
  isNoun,
  isVerb,
  startsWithDeterminer,
} from '../text/tokenQueries';

const BARE_SHARE_BUCKET_COUNT = 7;

/** A function word stands for itself, and a content word for its form. */
function describeRole(token: Token | undefined): string {
  if (!token) return '';
  return hasTag(token, 'NOUN', 'PROPN', 'VERB', 'ADJ', 'ADV', 'NUM', 'X') ? describeForm(token) : token.word;
}

/** What the spelling allows, whatever the tag: the tagger is least reliable beside an error. */
function describeSpelling(token: Token | undefined, lexicon: Lexicon): string {
  if (!token) return '';
  const { word, verb, noun } = token;
  const verbForms = VERB_FORMS.filter((form) => verb?.[form] === word).join('/');
  return `${verbForms} ${noun?.isPlural} ${Math.round(lexicon.getTagShare(word, 'VERB') * 3)}`;
}

function describeCountability(head: Token | undefined, lexicon: Lexicon): string {
  if (!head?.noun) return head?.tag ?? '';
  const { singular, plural, isPlural } = head.noun;
  const bareShare = Math.floor(Math.sqrt(lexicon.getBareShare(singular)) * BARE_SHARE_BUCKET_COUNT);
  const pluralRatio = Math.round(Math.log((lexicon.getCount(plural) + 1) / (lexicon.getCount(singular) + 1)));
  return `${head.tag} ${isPlural} ${bareShare} ${pluralRatio}`;
}

function listWindowFeatures(index: number, words: string[], forms: string[], roles: string[]): string[] {
  const getWord = (offset: number) => words[index + offset] ?? '';
  const getForm = (offset: number) => forms[index + offset] ?? '';
  const getRole = (offset: number) => roles[index + offset] ?? '';
  return [
    ...[-2, -1, 0, 1, 2].map((offset) => `w${offset} ${getWord(offset)}`),
    ...[-2, -1, 0, 1, 2].map((offset) => `f${offset} ${getForm(offset)}`),
    ...[-4, -3, 3].map((offset) => `r${offset} ${getRole(offset)}`),
    `w-2,w-1 ${getWord(-2)} ${getWord(-1)}`,
    `w-1,w0 ${getWord(-1)} ${getWord(0)}`,
    `w0,w1 ${getWord(0)} ${getWord(1)}`,
    `r-1,r0,r1 ${getRole(-1)} ${getRole(0)} ${getRole(1)}`,
    `r-2,r-1,r0 ${getRole(-2)} ${getRole(-1)} ${getRole(0)}`,
    `r1,r2 ${getRole(1)} ${getRole(2)}`,
  ];
}

/** The noun phrase that `token` is in, or that it introduces as a preposition or a determiner. */
function listPhraseFeatures(token: Token, lexicon: Lexicon): string[] {
  let first: Token | undefined = token.tag === 'ADP' ? token.next : token;
  while (first && startsWithDeterminer(first)) first = first.next;
  const head = findPhraseHead(first);
  if (!head) return [];
  const start = findPhraseStart(head);
  const position = token === head ? 'head' : token.tag === 'ADP' ? 'preposition' : 'modifier';
  return [
    `head ${head.lemma}`,
    `role,head ${describeRole(token)} ${head.word}`,
    `countability ${position} ${describeCountability(head, lexicon)}`,
    `start ${position} ${start === head ? '' : describeRole(start)}`,
    `beforePhrase ${describeRole(start.previous)}`,
    `afterPhrase ${describeRole(head.next)}`,
  ];
}

function listClauseFeatures(token: Token, { tokens, predicates, words }: Sentence): string[] {
  const own = predicates.find(({ verb }) => verb === token);
  const previous = predicates.findLast(({ verb }) => verb.index < token.index);
  const next = predicates.find(({ verb }) => verb.index > token.index);
  const earlierTokens = tokens.slice(0, token.index);
  const previousVerb = earlierTokens.findLast(isVerb);
  const previousNoun = earlierTokens.findLast((other) => isNoun(other) || other.tag === 'PRON');
  const isInNextClause = next !== undefined && next.start.index <= token.index;
  return [
    `subject ${own && `${own.subject?.number} ${own.subject?.head.tag} ${own.tense} ${own.coordinatedWith !== null}`}`,
    `subordinator ${(own ?? (isInNextClause ? next : previous))?.subordinator}`,
    `tenses ${previous?.tense} ${next?.tense} ${isInNextClause}`,
    `nextVerb ${isInNextClause && describeRole(next.verb)}`,
    `previousVerb ${previousVerb?.lemma}`,
    `previousVerb,role ${previousVerb?.lemma} ${describeRole(token)}`,
    `previousVerbForm ${describeRole(previousVerb?.previous)} ${describeRole(previousVerb)}`,
    `previousNoun ${describeRole(previousNoun)}`,
    `beforeAdverbs ${describeRole(findPreviousNonAdverb(token))}`,
    `sentence ${describeRole(tokens[0])} ${words.at(-1) === '?'}`,
  ];
}

/** Returns a function that lists the edit classifier's features for a token of `sentence`. */
export function createFeatureExtractor(sentence: Sentence, lexicon: Lexicon): (token: Token) => string[] {
  const { tokens, words } = sentence;
  const [forms, roles] = [tokens.map(describeForm), tokens.map(describeRole)];
  const spellings = tokens.map((token) => describeSpelling(token, lexicon));
  return (token) => [
    `lemma ${token.verb?.base ?? token.lemma}`,
    ...[-1, 0, 1].map((offset) => `s${offset} ${spellings[token.index + offset]}`),
    ...listWindowFeatures(token.index, words, forms, roles),
    ...listPhraseFeatures(token, lexicon),
    ...listClauseFeatures(token, sentence),
  ];
}
