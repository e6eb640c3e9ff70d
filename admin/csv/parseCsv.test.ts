import { parseCsv, type CsvEncoding, type CsvFormat } from './parseCsv';
import { examItemCsvFormat, quizCsvFormat } from './questionFormats';
import { wordListCsvFormat } from './wordFormats';

const WORD_CSV = '單字,詞性,中文\r\nlantern,n.,燈籠\r\n';
const BIG5_WORD_CSV = Buffer.from(
  'b3e6a6722cb5fca9ca2ca4a4a4e50d0a6c616e7465726e2c6e2e2cbf4fc5a20d0a',
  'hex',
);
const LANTERN = { term: 'lantern', partOfSpeech: 'noun', zh: '燈籠' };

function parseText<Item>(text: string, format: CsvFormat<Item>) {
  return parseCsv(Buffer.from(`\uFEFF${text}`), 'big5', format);
}

describe('encodings', () => {
  it.each<[string, Uint8Array, CsvEncoding]>([
    ["Excel's CSV, which is Big5", BIG5_WORD_CSV, 'big5'],
    ["Excel's CSV UTF-8", Buffer.from(`\uFEFF${WORD_CSV}`), 'big5'],
    ["Excel's Unicode text", Buffer.from(`\uFEFF${WORD_CSV.replaceAll(',', '\t')}`, 'utf16le'), 'big5'],
    ['UTF-8 without a byte order mark', Buffer.from(WORD_CSV), 'utf-8'],
  ])('reads %s', (_description, bytes, encoding) => {
    expect(parseCsv(bytes, encoding, wordListCsvFormat).items).toMatchObject([LANTERN]);
  });

  it.each<[CsvEncoding, Uint8Array]>([
    ['big5', Buffer.from(WORD_CSV)],
    ['utf-8', BIG5_WORD_CSV],
  ])('names the encoding when a file is not %s', (encoding, bytes) => {
    expect(parseCsv(bytes, encoding, wordListCsvFormat).problems[0]?.en).toContain(encoding.toUpperCase());
  });
});

describe('word lists', () => {
  it.each([
    ['a title above the header', '三月號單字,,\n\n單字,詞性,中文\nlantern,名詞,燈籠'],
    ['empty rows', '單字,詞性,中文\n,,\nlantern,n,燈籠\n\n,,\n'],
    ['semicolons', '單字;詞性;中文\nlantern;n.;燈籠'],
    [
      'English headers in another order and case',
      ' MEANING ,word,Part of Speech,Notes\n燈籠, lantern ,Noun,x',
    ],
    ['a full-width part of speech', '單字,詞性,中文\nlantern,（Ｎ．）,燈籠'],
  ])('accepts %s', (_description, text) => {
    expect(parseText(text, wordListCsvFormat).items).toMatchObject([LANTERN]);
  });

  it('names the columns that it does not read', () => {
    expect(parseText('單字,詞性,中文,造句\nlantern,n.,燈籠,x', wordListCsvFormat).ignoredHeaders).toEqual([
      '造句',
    ]);
  });

  it('reads a no-break space as a space', () => {
    const { items } = parseText('單字,詞性,中文\ncatch\u00A0on,phr.,流行', wordListCsvFormat);
    expect(items[0]?.term).toBe('catch on');
  });

  it('keeps commas and quotation marks inside a cell', () => {
    const { items } = parseText(
      '單字,詞性,中文,例句\nlantern,n.,燈籠,"""Look, a lantern!"""',
      wordListCsvFormat,
    );
    expect(items[0]?.exampleEn).toBe('"Look, a lantern!"');
  });

  it.each([
    ['單字,中文\nlantern,燈籠', /lacks these columns: Part of speech\.$/],
    ['', /The file is empty/],
    ['單字,詞性,中文\n', /No row follows/],
    [`${WORD_CSV}tea,n.,`, /Row 3: "Meaning" is empty/],
    [`${WORD_CSV}wish,n./v.,願望`, /Row 3: "n\.\/v\." is not one part of speech/],
    [`${WORD_CSV}tea,n.,茶,茶葉`, /Row 3: It has more cells/],
    [`${WORD_CSV}"tea,n.,茶`, /Row 3: A quotation mark/],
    ['單字,詞性,中文,音標\nlantern,n.,燈籠,?l?nt?n', /Row 2: The KK symbols/],
  ])('imports nothing from %j, and names the cause', (text, expectedMessage) => {
    expect(parseText(text, wordListCsvFormat)).toMatchObject({
      items: [],
      problems: [{ en: expect.stringMatching(expectedMessage) }],
    });
  });
});

describe('questions', () => {
  const parseQuestion = (row: string) =>
    parseText(`題目,選項A,選項B,選項C,答案,解析,配分\n${row}`, examItemCsvFormat);

  it.each(['B', 'b', 'Ｂ', '(B)'])('reads the answer %s', (answer) => {
    expect(parseQuestion(`Q,x,y,z,${answer},說明,2`).items).toMatchObject([
      { type: 'single', answerIndexes: [1], points: 2 },
    ]);
  });

  it('reads several letters as a multiple-choice question', () => {
    expect(parseQuestion('Q,x,y,z,C、A,說明,').items).toMatchObject([
      { type: 'multiple', answerIndexes: [0, 2] },
    ]);
  });

  it('reads a row without options as a fill-in question', () => {
    expect(parseQuestion('Q,,,,color | colour,說明,').items).toMatchObject([
      { type: 'fillIn', acceptedAnswers: ['color', 'colour'] },
    ]);
  });

  it.each(['a', 'I', 'face', '12'])('reads the fill-in answer %s', (answer) => {
    expect(parseQuestion(`Q,,,,${answer},說明,`).items).toMatchObject([{ acceptedAnswers: [answer] }]);
  });

  it.each(['B', 'b', 'Ｂ', '(B)', 'A、C', 'AC'])(
    'refuses the answer %s in a row without options',
    (answer) => {
      expect(parseQuestion(`Q,,,,${answer},說明,`).problems[0]?.en).toMatch(/the row has none/);
    },
  );

  it("reads points in Excel's scientific format", () => {
    expect(parseQuestion('Q,x,y,z,B,說明,1.0E+01').items).toMatchObject([{ points: 10 }]);
  });

  it.each([
    ['Q,x,y,z,D,說明,', /not the letter of an option/],
    ['Q,x,y,z,2,說明,', /not the letter of an option/],
    ['Q,x,,z,A,說明,', /empty between two others/],
    ['Q,x,y,z,A,說明,兩分', /not a number/],
  ])('refuses the row %s', (row, expectedMessage) => {
    expect(parseQuestion(row).problems[0]?.en).toMatch(expectedMessage);
  });

  it('refuses two answers to a quiz question', () => {
    expect(parseText('題目,A,B,答案,解析\nQ,x,y,AB,說明', quizCsvFormat).problems[0]?.en).toMatch(
      /one answer/,
    );
  });
});
