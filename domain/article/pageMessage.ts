import { z } from 'zod';

const indexSchema = z.number().int().nonnegative();

/** A message holds only indexes into what the app sent, so the page can supply no text, URL or id of its own. */
const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['ready', 'clearSelection', 'toggleTranslations', 'openGame']) }),
  z.object({ type: z.enum(['swipeToPage', 'openPage', 'openLesson', 'resetQuiz']), pageIndex: indexSchema }),
  z.object({ type: z.literal('pressShortcut'), shortcutIndex: indexSchema }),
  z.object({ type: z.literal('listWords'), pageIndex: indexSchema, paragraphIndex: indexSchema }),
  z.object({ type: z.literal('selectListedWord'), wordIndex: indexSchema }),
  z.object({
    type: z.literal('selectWord'),
    pageIndex: indexSchema,
    paragraphIndex: indexSchema,
    startIndex: indexSchema,
  }),
  z.object({
    type: z.literal('answerQuestion'),
    pageIndex: indexSchema,
    questionIndex: indexSchema,
    optionIndex: indexSchema,
  }),
]);
export type PageMessage = z.infer<typeof pageMessageSchema>;
export type PageMessageOf<Type extends PageMessage['type']> = Extract<PageMessage, { type: Type }>;

/** Returns null unless `data` is the JSON text of a known message. */
export function parsePageMessage(data: unknown): PageMessage | null {
  try {
    return pageMessageSchema.parse(JSON.parse(z.string().parse(data)));
  } catch {
    return null;
  }
}
