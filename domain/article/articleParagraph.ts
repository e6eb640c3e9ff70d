import { decodeXML } from 'entities';
import { z } from 'zod';

import { bilingualTextSchema } from '@/domain/content/publication';

export const articleParagraphSchema = bilingualTextSchema.extend({
  /** `en` with the printed edition's formatting, in `BLOCK_TAGS` and `INLINE_TAGS`. Null when it has none. */
  html: z.string().nullable().default(null),
  /** A picture that stands above the paragraph. */
  pictureKey: z.string().nullable().default(null),
});
export type ArticleParagraph = z.infer<typeof articleParagraphSchema>;

export const BLOCK_TAGS = ['p', 'div', 'h2', 'blockquote', 'ul', 'ol', 'li', 'table', 'tr', 'th', 'td'];
export const INLINE_TAGS = ['b', 'i', 'u', 's', 'sub', 'sup', 'br'];

/** Anything else in angle brackets, such as a tag with an attribute, is text. */
const TAG_PATTERN = new RegExp(`<(/?(?:${[...BLOCK_TAGS, ...INLINE_TAGS].join('|')}))>`);

/** `tag` is a name, with a leading slash for an end tag. `startIndex` counts the preceding text only. */
export type ParagraphPart = { tag: string } | { text: string; startIndex: number };

/** Returns the paragraph's tags and text runs in order, and the text without its tags. */
export function parseParagraph({ en, html }: Pick<ArticleParagraph, 'en' | 'html'>) {
  let text = '';
  function appendText(run: string): ParagraphPart {
    const startIndex = text.length;
    text += run;
    return { text: run, startIndex };
  }

  // `split` puts each captured tag at an odd index.
  const parts =
    html === null
      ? [appendText(en)]
      : html
          .split(TAG_PATTERN)
          .map((token, index) => (index % 2 ? { tag: token } : appendText(decodeXML(token))));
  return { parts, text };
}

export function listPictureKeys(items: Pick<ArticleParagraph, 'pictureKey'>[]): string[] {
  return items.flatMap(({ pictureKey }) => pictureKey ?? []);
}
