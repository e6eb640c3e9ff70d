/** Builds a set from words separated by whitespace. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

export const SUBJECT_PRONOUNS = createWordSet('i you he she it we they');
/** The subject pronouns that cannot be objects. */
export const NOMINATIVE_PRONOUNS = createWordSet('i he she we they');
export const OBJECT_PRONOUNS = createWordSet('me you him her it us them');
export const POSSESSIVES = createWordSet('my your his her its our their');
export const RELATIVE_PRONOUNS = createWordSet('who which that');
export const QUESTION_WORDS = createWordSet('what where when why how who which whom whose');
export const INDEFINITE_PRONOUNS = createWordSet(`
  everyone everybody everything someone somebody something anyone anybody anything nobody nothing`);

export const ARTICLES = createWordSet('a an the');
export const DETERMINERS = createWordSet(`
  a an the my your his her its our their this these those some any no every each another many much
  several both few all either neither whose`);
export const PLURAL_NUMBERS = createWordSet(`
  two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen
  eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety hundred thousand million`);

export const MODALS = createWordSet('can could will would shall should may might must');
export const BE_FORMS = createWordSet('be am is are was were been being');
export const FINITE_BE_FORMS = createWordSet('am is are was were');
export const DO_FORMS = createWordSet('do does did');

export const COORDINATORS = createWordSet('and but or so yet');
export const SUBORDINATORS = createWordSet(`
  when whenever while because although though if unless since until before after as once whether where
  whereas that what how why cause than`);
export const PREPOSITIONS = createWordSet(`
  about above across after against along among around at before behind below beside between beyond by
  despite during except for from in inside into like near of off on onto outside over since through
  throughout to toward towards under until upon with within without`);

export const WEEKDAYS = createWordSet('monday tuesday wednesday thursday friday saturday sunday');
export const MONTHS = createWordSet(`
  january february march april may june july august september october november december`);
export const TIME_NOUNS = createWordSet(`
  second minute hour day night week weekend month year decade century morning afternoon evening time
  semester term season spring summer autumn fall winter vacation holiday christmas today yesterday
  tomorrow tonight moment ${[...WEEKDAYS, ...MONTHS].join(' ')}`);

/** Verbs that take a clause with or without "that". */
export const REPORTING_VERBS = createWordSet(`
  think believe know say hope guess feel mean realize realise find wish suppose agree remember learn
  notice understand show prove decide discover imagine promise tell explain admit forget`);

/** Verbs that take an object and a bare infinitive: "let him go". */
export const BARE_INFINITIVE_VERBS = createWordSet('make let help see watch hear have feel notice');

/** Verbs that describe a state, which often still holds when a story about the past is told. */
export const STATIVE_VERBS = createWordSet(`
  be have think believe hope know remember love like dislike hate want need mean seem guess wish understand miss
  prefer belong agree suppose recommend suggest appreciate thank regret realize feel live look wonder
  recall doubt admire cherish owe matter depend consider enjoy`);

/** Nouns that have no plural and take no "a" in learners' usual senses. */
export const UNCOUNTABLE_NOUNS = createWordSet(`
  advice information homework housework furniture equipment luggage baggage knowledge news music money
  traffic weather garbage trash rubbish jewelry scenery software evidence progress research feedback
  stuff bread rice luck fun happiness pollution transportation electricity patience courage vocabulary
  clothing wisdom health laughter mail slang machinery poetry`);
