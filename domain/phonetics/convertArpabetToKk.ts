// prettier-ignore
const KK_SYMBOLS: Record<string, string> = {
  AA: 'ɑ', AE: 'æ', AH: 'ʌ', AH0: 'ə', AO: 'ɔ', AW: 'aʊ', AY: 'aɪ', EH: 'ɛ', ER: 'ɝ', ER0: 'ɚ', EY: 'e',
  IH: 'ɪ', IY: 'i', IY0: 'ɪ', OW: 'o', OY: 'ɔɪ', UH: 'ʊ', UW: 'u',
  B: 'b', CH: 'tʃ', D: 'd', DH: 'ð', F: 'f', G: 'g', HH: 'h', JH: 'dʒ', K: 'k', L: 'l', M: 'm', N: 'n',
  NG: 'ŋ', P: 'p', R: 'r', S: 's', SH: 'ʃ', T: 't', TH: 'θ', V: 'v', W: 'w', Y: 'j', Z: 'z', ZH: 'ʒ',
};

const STRESS_MARKS: Record<string, string> = { '1': 'ˈ', '2': 'ˌ' };

/** The consonant sequences that can begin an English syllable, as a suffix of space-separated phones. */
const ONSET_PATTERN =
  /\b(S [PTK] [RLWY]|S [PTKMNLWF]|(?:[PBTDKGF]|TH|SH) R|[PBKGF] L|[TKG] W|(?:[PBKGFVM]|HH) Y|(?!NG)[A-Z]+)$/;

/** Returns the KK symbol of one ARPAbet phone, with or without a stress digit: "AH0" is "ə". */
export function getKkSymbol(phone: string): string {
  return KK_SYMBOLS[phone] ?? KK_SYMBOLS[phone.replace(/\d$/, '')] ?? '';
}

/** Converts one word's ARPAbet phones, such as "AH0 B AW1 T", to KK: "əˈbaʊt". */
export function convertArpabetToKk(pronunciation: string): string {
  // Before a vowel, the r of "ER0" begins the next syllable: "around" is [əˈraʊnd].
  const phones = pronunciation.replace(/ER0 (?=[AEIOU])/g, 'AH0 R ').split(' ');
  const vowelIndexes = phones.flatMap((phone, index) => (/\d$/.test(phone) ? [index] : []));
  const symbols = phones.map(getKkSymbol);
  if (vowelIndexes.length < 2) return symbols.join('');

  vowelIndexes.forEach((vowelIndex, syllableIndex) => {
    const consonants = phones.slice((vowelIndexes[syllableIndex - 1] ?? -1) + 1, vowelIndex);
    const onsetLength = syllableIndex === 0 ? consonants.length : getOnsetLength(consonants);
    const stressMark = STRESS_MARKS[phones[vowelIndex]?.at(-1) ?? ''] ?? '';
    symbols[vowelIndex - onsetLength] = stressMark + symbols[vowelIndex - onsetLength];
  });
  return symbols.join('');
}

function getOnsetLength(consonants: string[]): number {
  return ONSET_PATTERN.exec(consonants.join(' '))?.[0].split(' ').length ?? 0;
}
