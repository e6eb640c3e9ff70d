/** Base form, past tense and past participle. */
const PRINCIPAL_PARTS = `
  arise arose arisen, awake awoke awoken, bear bore born, beat beat beaten, become became become,
  begin began begun, bend bent bent, bet bet bet, bite bit bitten, bleed bled bled, blow blew blown,
  break broke broken, breed bred bred, bring brought brought, broadcast broadcast broadcast,
  build built built, burst burst burst, buy bought bought, cast cast cast, catch caught caught,
  choose chose chosen, cling clung clung, come came come, cost cost cost, creep crept crept, cut cut cut,
  deal dealt dealt, dig dug dug, do did done, draw drew drawn, drink drank drunk, drive drove driven,
  eat ate eaten, fall fell fallen, feed fed fed, feel felt felt, fight fought fought, find found found,
  fit fit fit, flee fled fled, fly flew flown, forbid forbade forbidden, forget forgot forgotten,
  forgive forgave forgiven, freeze froze frozen, get got gotten, give gave given, go went gone,
  grow grew grown, hang hung hung, have had had, hear heard heard, hide hid hidden, hit hit hit,
  hold held held, hurt hurt hurt, keep kept kept, kneel knelt knelt, know knew known, lay laid laid,
  lead led led, leave left left, lend lent lent, let let let, light lit lit, lose lost lost,
  make made made, mean meant meant, meet met met, mislead misled misled, mistake mistook mistaken,
  misunderstand misunderstood misunderstood, overcome overcame overcome, overhear overheard overheard,
  oversleep overslept overslept, pay paid paid, put put put, quit quit quit, read read read,
  rebuild rebuilt rebuilt, rewrite rewrote rewritten, ride rode ridden, ring rang rung, rise rose risen,
  run ran run, say said said, see saw seen, seek sought sought, sell sold sold, send sent sent,
  set set set, shake shook shaken, shed shed shed, shine shone shone, shoot shot shot, show showed shown,
  shrink shrank shrunk, shut shut shut, sing sang sung, sink sank sunk, sit sat sat, sleep slept slept,
  slide slid slid, speak spoke spoken, spend spent spent, spin spun spun, split split split,
  spread spread spread, stand stood stood, steal stole stolen, stick stuck stuck, sting stung stung,
  strike struck struck, swear swore sworn, sweep swept swept, swim swam swum, swing swung swung,
  take took taken, teach taught taught, tear tore torn, tell told told, think thought thought,
  throw threw thrown, undergo underwent undergone, understand understood understood, upset upset upset,
  wake woke woken, wear wore worn, weep wept wept, win won won, withdraw withdrew withdrawn,
  write wrote written`;

export const IRREGULAR_VERBS = new Map(
  PRINCIPAL_PARTS.split(',').map((entry) => {
    const [base = '', past = '', participle = ''] = entry.trim().split(' ');
    return [base, { past, participle }];
  }),
);

/** The base form of each irregular past tense and participle. */
export const IRREGULAR_VERB_BASES = new Map(
  [...IRREGULAR_VERBS].flatMap(([base, { past, participle }]) => [
    [past, base] as const,
    [participle, base] as const,
  ]),
);
