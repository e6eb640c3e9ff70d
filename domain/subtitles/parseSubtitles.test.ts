import fc from 'fast-check';

import { parseSubtitles } from './parseSubtitles';

const parseTexts = (text: string) => parseSubtitles(text).map((cue) => cue.text);
const parseCueText = (cueText: string) => parseTexts(`WEBVTT\n\n00:01.000 --> 00:02.000\n${cueText}`)[0];

describe('formats', () => {
  test('reads WebVTT with a header and cue settings', () => {
    const text = 'WEBVTT - Tea\nKind: captions\n\n00:01.500 --> 01:00:02.250 align:start\nHello.\n';
    expect(parseSubtitles(text)).toEqual([{ startSec: 1.5, endSec: 3602.25, text: 'Hello.' }]);
  });

  test('reads SRT with a BOM and CRLF', () => {
    const text = '\uFEFF1\r\n00:00:31,400 --> 00:00:33,000\r\nFirst line\r\nsecond line\r\n\r\n';
    expect(parseSubtitles(text)).toEqual([{ startSec: 31.4, endSec: 33, text: 'First line\nsecond line' }]);
  });

  test('reads lines that end in a carriage return alone', () => {
    expect(parseTexts('WEBVTT\r\r00:01.000 --> 00:02.000\rHello.\r')).toEqual(['Hello.']);
  });

  test('reads timestamps without padding', () => {
    expect(parseSubtitles('WEBVTT\n\n0:0:3.540 --> 0:1:5.2\nHi')).toMatchObject([
      { startSec: 3.54, endSec: 65.2 },
    ]);
  });

  test('returns no cues for WebVTT with only a signature', () => {
    expect(parseSubtitles('\uFEFFWEBVTT\n')).toEqual([]);
  });

  test('orders cues by start time', () => {
    expect(parseTexts('WEBVTT\n\n00:05.000 --> 00:06.000\nB\n\n00:01.000 --> 00:02.000\nA')).toEqual([
      'A',
      'B',
    ]);
  });
});

describe('blocks', () => {
  test('skips cue identifiers that are not numbers', () => {
    const text = 'WEBVTT\n\nintro\n00:01.000 --> 00:02.000\nA\n\nscene/2-0\n00:02.000 --> 00:03.000\nB';
    expect(parseTexts(text)).toEqual(['A', 'B']);
  });

  test('skips NOTE and STYLE blocks', () => {
    const text = 'WEBVTT\n\n00:01.000 --> 00:02.000\nA\n\nNOTE check\nthis line\n\nSTYLE\n::cue { top: 0 }';
    expect(parseTexts(text)).toEqual(['A']);
  });

  test('drops an empty cue and keeps the next one', () => {
    const text = '1\n00:00:01,000 --> 00:00:02,000\n\n\n2\n00:00:02,000 --> 00:00:03,000\nB';
    expect(parseSubtitles(text)).toEqual([{ startSec: 2, endSec: 3, text: 'B' }]);
  });

  test('separates WebVTT cues that have no blank line between them', () => {
    expect(parseTexts('WEBVTT\n\n00:01.000 --> 00:02.000\nA\n00:02.000 --> 00:03.000\nB')).toEqual([
      'A',
      'B',
    ]);
  });

  test('separates SRT cues that have no blank line between them', () => {
    const text = '1\n00:00:01,000 --> 00:00:02,000\nA\n2\n00:00:02,000 --> 00:00:03,000\nB';
    expect(parseTexts(text)).toEqual(['A', 'B']);
  });

  test('keeps text that follows a blank line inside a cue', () => {
    expect(parseTexts('1\n00:00:01,000 --> 00:00:02,000\nA\n\nB\n')).toEqual(['A\nB']);
  });

  test('keeps a cue whose text is a number', () => {
    const text = '1\n00:00:01,000 --> 00:00:02,000\n1984\n\n2\n00:00:02,000 --> 00:00:03,000\nB';
    expect(parseTexts(text)).toEqual(['1984', 'B']);
  });
});

describe('markup', () => {
  test.each([
    ['<v Amy> We <i>love</i> <c.yellow>tea</c>.</v>', 'We love tea.'],
    ['{\\an8}<font color="#ff00ff">Look up</font>', 'Look up'],
    ['One <00:01.500>word', 'One word'],
    ['<ruby>茶<rt>chá</rt></ruby>', '茶'],
    ['Salt &amp; pepper&nbsp;&#8217;', 'Salt & pepper ’'],
  ])('removes it from %s', (cueText, expected) => {
    expect(parseCueText(cueText)).toBe(expected);
  });

  test.each(['2 < 3', '2 < 3 > 1', 'R&D', 'go --> went'])('keeps the plain text %s', (cueText) => {
    expect(parseCueText(cueText)).toBe(cueText);
  });

  test('keeps an escaped tag as text', () => {
    expect(parseCueText('2 &lt; 3 and &lt;b&gt;')).toBe('2 < 3 and <b>');
  });
});

describe('errors', () => {
  const srtText = '1\n00:00:01,000 --> 00:00:02,000\n';

  test('names UTF-16', () => {
    const text = Buffer.from(`\uFEFF${srtText}Hello`, 'utf16le').toString('utf8');
    expect(() => parseSubtitles(text)).toThrow('UTF-16');
  });

  test('names Big5', () => {
    const big5Bytes = Buffer.from([0xa7, 0x41, 0xa6, 0x6e]);
    expect(() => parseSubtitles(srtText + big5Bytes.toString('utf8'))).toThrow('Big5');
  });

  test.each(['', 'Only a script.'])('refuses %p, which has no timing', (text) => {
    expect(() => parseSubtitles(text)).toThrow('not WebVTT or SRT');
  });

  test.each(['00:00:03,000 -> 00:00:04,000', '00：00：03,000 --> 00：00：04,000', '00:61.000 --> 00:62.000'])(
    'names the line of the malformed timing %s',
    (timing) => {
      expect(() => parseSubtitles(`${srtText}A\n\n2\n${timing}\nB`)).toThrow('Line 6');
    },
  );

  test('refuses a cue that ends before it starts', () => {
    expect(() => parseSubtitles('1\n00:00:05,000 --> 00:00:02,000\nA')).toThrow('before it starts');
  });
});

test('reads every timestamp to the millisecond', () => {
  fc.assert(
    fc.property(fc.nat(86_399_999), (milliseconds) => {
      const timestamp = new Date(milliseconds).toISOString().slice(11, 23);
      const [cue] = parseSubtitles(`WEBVTT\n\n${timestamp} --> ${timestamp}\nA`);
      expect(cue?.startSec).toBe(milliseconds / 1000);
    }),
    { seed: 1 },
  );
});
