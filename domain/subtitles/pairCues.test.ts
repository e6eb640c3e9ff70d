import { pairCues } from './pairCues';

const createCue = (startSec: number, endSec: number, text: string) => ({ startSec, endSec, text });
const getTranslations = (...tracks: Parameters<typeof pairCues>) => pairCues(...tracks).map((cue) => cue.zh);

test('takes its timing from the English track', () => {
  expect(pairCues([createCue(1, 3, 'Good\nmorning.')], [createCue(0.8, 3.4, '早安。')])).toEqual([
    { startSec: 1, endSec: 3, en: 'Good morning.', zh: '早安。' },
  ]);
});

test('joins Chinese cues that fall within one English cue', () => {
  const english = [createCue(0, 4, 'A'), createCue(4, 6, 'B')];
  const chinese = [createCue(0, 2, '一'), createCue(2, 4, '二'), createCue(4, 6, '三')];
  expect(getTranslations(english, chinese)).toEqual(['一 二', '三']);
});

test('shares a Chinese cue that spans several English cues', () => {
  const english = [createCue(0, 3, 'A'), createCue(3, 5, 'B'), createCue(5, 7, 'C')];
  const chinese = [createCue(0, 5, '一'), createCue(5, 7, '二')];
  expect(getTranslations(english, chinese)).toEqual(['一', '一', '二']);
});

test('ignores a Chinese cue that only spills over into an untranslated cue', () => {
  const english = [createCue(0, 3, 'A'), createCue(3, 6, '[music]')];
  expect(getTranslations(english, [createCue(0, 3.2, '一')])).toEqual(['一', '']);
});

test('drops the English line of a bilingual cue', () => {
  expect(getTranslations([createCue(0, 2, 'Hello.')], [createCue(0, 2, '你好。\nHello.')])).toEqual([
    '你好。',
  ]);
});

test('keeps a Chinese cue that has no Han character', () => {
  expect(getTranslations([createCue(0, 2, 'Okay!')], [createCue(0, 2, 'OK！')])).toEqual(['OK！']);
});
