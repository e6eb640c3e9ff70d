import { readFile, writeFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

const OUTPUT_DIRECTORY = 'assets/fonts';

function getCharacterRange(firstCodePoint: number, lastCodePoint: number): string {
  const length = lastCodePoint - firstCodePoint + 1;
  return String.fromCodePoint(...Array.from({ length }, (_, offset) => firstCodePoint + offset));
}

/** Big5 0xA140 to 0xC67E: punctuation, Zhuyin and the 5,401 common characters. */
function getCommonBig5Characters(): string {
  const bytes: number[] = [];
  for (let code = 0xa140; code <= 0xc67e; code++) {
    const trailByte = code & 0xff;
    const isValid = (trailByte >= 0x40 && trailByte <= 0x7e) || (trailByte >= 0xa1 && trailByte <= 0xfe);
    if (isValid) bytes.push(code >> 8, trailByte);
  }
  return new TextDecoder('big5').decode(Uint8Array.from(bytes));
}

const latin = getCharacterRange(0x20, 0x17f) + getCharacterRange(0x2010, 0x2027);
/** Everyday characters outside the common range. A system font draws any other. */
const additionalCharacters = '・−⋯✓［］饋糬摀蠵伎菇紓飆埕';
/** Noto Sans TC draws these full-width, which splits English words, so they are left to the fallback font. */
const LATIN_PUNCTUATION_PATTERN = /[‘’“”·]/g;
const chinese = `${latin}${getCommonBig5Characters()}${additionalCharacters}`.replace(
  LATIN_PUNCTUATION_PATTERN,
  '',
);
const phonetic = `${latin}${getCharacterRange(0x250, 0x36f)}θ`;

/** Each name is the font's PostScript name, which iOS uses; Android uses the file name. */
const fonts = [
  { name: 'NotoSansTC-Regular', source: 'noto-sans-tc/400Regular/NotoSansTC_400Regular.ttf', text: chinese },
  { name: 'NotoSansTC-Bold', source: 'noto-sans-tc/700Bold/NotoSansTC_700Bold.ttf', text: chinese },
  { name: 'Fraunces-Bold', source: 'fraunces/700Bold/Fraunces_700Bold.ttf', text: latin },
  { name: 'NotoSans-Regular', source: 'noto-sans/400Regular/NotoSans_400Regular.ttf', text: phonetic },
];

/** Name records 13 and 14 hold the license, which has to stay with a font. */
const LICENSE_NAME_IDS = [13, 14];

export async function buildFonts(): Promise<void> {
  for (const { name, source, text } of fonts) {
    const font = await readFile(require.resolve(`@expo-google-fonts/${source}`));
    const subset = await subsetFont(font, text, { preserveNameIds: LICENSE_NAME_IDS });
    await writeFile(`${OUTPUT_DIRECTORY}/${name}.ttf`, subset);
  }
}
