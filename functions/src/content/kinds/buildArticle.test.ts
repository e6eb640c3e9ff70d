import { buildArticle } from './buildArticle';

const buildParagraph = (en: string, zh = '翻譯') =>
  buildArticle({ article: [{ en, zh, pictureKey: null }] })[0];

test.each([
  ['emphasis', 'A <strong>big</strong> <em>deal</em>', 'A <b>big</b> <i>deal</i>'],
  ['a heading', '<h3>At night</h3>Lanterns rise.', '<h2>At night</h2>\nLanterns rise.'],
  ['a list', '<ol><li>Light it<li>Let go</ol>', '<ol>\n<li>Light it</li>\n<li>Let go</li>\n</ol>'],
  ['a line break', 'Amy: Hi.<br>Ben: Hello.', 'Amy: Hi.<br>\nBen: Hello.'],
  [
    'a table',
    '<table><tr><td>Tea<td>$30</table>',
    '<table>\n<tr>\n<td>Tea</td>\n<td>$30</td>\n</tr>\n</table>',
  ],
])('keeps %s', (_name, source, expectedHtml) => {
  expect(buildParagraph(source)?.html).toBe(expectedHtml);
});

test.each([
  ['attributes', '<p onclick="run()" style="color:red">Tea</p>', '<p>Tea</p>'],
  ['scripts and styles', '<script>run()</script><style>p{}</style>Tea', 'Tea'],
  ['link targets', '<a href="https://example.test">Tea</a>', 'Tea'],
  ['images', '<img src="x" onerror="run()">Tea', 'Tea'],
  ['an end tag without a start', 'Tea</div>', 'Tea'],
])('removes %s', (_name, source, expectedHtml) => {
  expect(buildParagraph(source)?.html).toBe(expectedHtml);
});

test('escaped markup stays text', () => {
  expect(buildParagraph('<p>Write &lt;b&gt; &amp; more</p>')).toMatchObject({
    html: '<p>Write &lt;b&gt; &amp; more</p>',
    en: 'Write <b> & more',
  });
});

test('the plain text has one line for each block', () => {
  expect(buildParagraph('<h2>Steps</h2><ul><li>Light it<li>Let go</ul>')?.en).toBe('Steps\nLight it\nLet go');
});

test('text without tags has no HTML', () => {
  expect(buildParagraph('2 < 3 & 5 > 4')).toMatchObject({ en: '2 < 3 & 5 > 4', html: null });
});

test('a translation loses its tags', () => {
  expect(buildParagraph('Tea', '<b>茶</b>')?.zh).toBe('茶');
});
