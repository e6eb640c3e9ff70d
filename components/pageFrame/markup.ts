import { escapeUTF8 } from 'entities';

import type { PageMessage } from '@/domain/article/pageMessage';

/** HTML that is safe to insert. Only `markup` creates it. */
class Markup {
  constructor(readonly html: string) {}
}
export type { Markup };

type MarkupValue = Markup | string | number | false | null | MarkupValue[];

function convertToHtml(value: MarkupValue): string {
  if (value instanceof Markup) return value.html;
  if (Array.isArray(value)) return value.map(convertToHtml).join('');
  return value === false || value === null ? '' : escapeUTF8(String(value));
}

/** A template tag that escapes every interpolated string, for element content and quoted attributes. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return new Markup(
    literals.map((literal, index) => literal + convertToHtml(values[index] ?? null)).join(''),
  );
}

/** Returns the attribute that makes an element send `message` when it is pressed. */
export function sendOnPress(message: PageMessage): Markup {
  return markup`data-message="${JSON.stringify(message)}"`;
}
