import { compilePattern } from '../grammar/tokenPattern';
import type { Token } from '../text/Token';

/** Token patterns whose marked words together mean one word. With no word, they can be left out. */
const PARAPHRASE_TABLE = `
  ~give up = quit; ~call off = cancel; ~put off = postpone; ~find out = discover; ~figure out = understand;
  ~look for = seek; ~look after = care; ~take care of = care; ~look into = investigate; ~look up to = admire;
  ~look like = resemble; ~take after = resemble; ~take part in = join; ~take place = happen; ~take off = remove;
  ~take a|an? ADJ? break = rest; ~have|~take a seat = sit; ~make fun of = laugh; ~make up @possessive mind = decide;
  ~make sure = ensure; ~make use of = use; ~make it = succeed; ~let @object down = disappoint; ~turn down = refuse;
  ~show|~turn up = arrive; ~set up = establish; ~set out|off = leave; ~pass away = die; ~put on = wear;
  ~put up with = tolerate; ~put out = extinguish; ~pick up = collect; ~bring up = raise; ~bring about = cause;
  ~lead to = cause; ~result in = cause; ~carry out = perform; ~come|~run across|into = meet; ~come up with = think;
  ~come|~go|~get back = return; ~give back = return; ~go|~carry|~keep on|ahead = continue; ~keep going = continue;
  ~get over = recover; ~get rid of = remove; ~throw away = discard; ~get in touch = contact; ~get up = rise;
  ~drop|~stop by|in = visit; ~run away = escape; ~hand|~turn in = submit; ~deal|~cope with = handle;
  ~count on = rely; ~cut down on = reduce; ~work out = exercise; ~break down = break; ~care for = like;
  ~fall asleep = sleep; ~go to bed = sleep; ~keep in mind = remember; ~pay attention = notice; ~wait for = expect;
  ~feel like = want; ~lose @possessive temper = angry; ~keep @possessive [word] = promise; [~put on] weight = gain;
  not [~like] = dislike; no idea = know; on time = punctual; these days = recently; all at once = suddenly;
  all of a sudden = suddenly; right away = immediately; at once = immediately; at last = finally; in the end = finally;
  in fact = actually; on purpose = deliberately; by accident|chance = accidentally; in advance = beforehand;
  from time to time = sometimes; once in a while = sometimes; all the time = always; in general = usually;
  on foot = walk; by myself|yourself|himself|herself|ourselves|themselves = alone; on @possessive own = alone;
  last night = yesterday; according to = depend; a great deal = many; a number of = many; fed up = tired;
  [big] brother|sister = older; [little] brother|sister = younger; every person = everyone;
  NUM [years old] =; each other =; one another =; a [little] @uncountable|water|time|milk =`;

const PARAPHRASES = PARAPHRASE_TABLE.split(';').map((row) => {
  const [pattern = '', word = ''] = row.split('=').map((part) => part.trim());
  return { findMatches: compilePattern(pattern), word };
});

/** For each of `tokens` that is part of a phrase, the word that the phrase means; empty if it can be left out. */
export function findParaphrases(tokens: readonly Token[]): Map<Token, string> {
  return new Map(
    PARAPHRASES.flatMap(({ findMatches, word }) =>
      findMatches(tokens).flatMap(({ markStart, markEnd }) =>
        tokens.slice(markStart, markEnd).map((token) => [token, word] as const),
      ),
    ),
  );
}
