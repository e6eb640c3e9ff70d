import { getKkPhonetics } from './getKkPhonetics';

it.each([
  ['cat', 'kæt'],
  ['Lantern', 'ˈlæntɚn'],
  ['computer', 'kəmˈpjutɚ'],
  ['around', 'əˈraʊnd'],
  ['university', 'ˌjunəˈvɝsətɪ'],
  ['catch on', 'kætʃ ɑn'],
  ['o’clock', 'əˈklɑk'],
])('transcribes "%s" as [%s]', (text, kk) => {
  expect(getKkPhonetics(text)).toBe(kk);
});

it('chooses between pronunciations by part of speech', () => {
  expect([getKkPhonetics('record', 'noun'), getKkPhonetics('record', 'verb')]).toEqual(['ˈrɛkɚd', 'rɪˈkɔrd']);
});

it.each(['Xiaoliuqiu island', '夜市'])('returns null for "%s", which the dictionary lacks', (text) => {
  expect(getKkPhonetics(text)).toBeNull();
});
