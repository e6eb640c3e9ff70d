import { parseScript } from './parseScript';

const HEADER = '# hills | A small town | house sun';

describe('parseScript', () => {
  it('reads the layout, caption, pictures and sentences of a scene', () => {
    expect(parseScript(`${HEADER}\nHello. | 你好。\n`)).toEqual([
      [
        {
          layout: 'hills',
          caption: 'A small town',
          pictures: ['house', 'sun'],
          sentences: [{ en: 'Hello.', zh: '你好。', voice: 'female' }],
        },
      ],
    ]);
  });

  it('starts a paragraph at a blank line', () => {
    const scene = `${HEADER}\nHello. | 你好。`;

    expect(parseScript(`${scene}\n${scene}\n\n${scene}`).map((scenes) => scenes.length)).toEqual([2, 1]);
  });

  it('gives a line that starts with ">" to the male voice', () => {
    expect(parseScript(`${HEADER}\n> Hello. | 你好。`)[0]![0]!.sentences).toEqual([
      { en: 'Hello.', zh: '你好。', voice: 'male' },
    ]);
  });

  it('names a sentence that has no translation', () => {
    expect(() => parseScript(`${HEADER}\nHello.`)).toThrow('Expected "English | Chinese" at "Hello."');
  });

  it('names a paragraph that starts without a scene header', () => {
    expect(() => parseScript('Hello. | 你好。')).toThrow('at "Hello. | 你好。"');
  });
});
