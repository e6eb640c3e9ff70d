import { z } from 'zod';

import type { Voice } from '@/dev/media/synthesizeSpeech';

const BACKDROPS = ['hills', 'city', 'sea', 'underwater', 'night', 'room'] as const;
export type BackdropName = (typeof BACKDROPS)[number];

const layoutSchema = z.enum(['focus', 'number', 'talk', 'list', 'steps', ...BACKDROPS]);

export interface Sentence {
  en: string;
  zh: string;
  voice: Voice;
}

export interface Scene {
  layout: z.infer<typeof layoutSchema>;
  caption: string;
  /** Names of Fluent Emoji or of files in sources/pictures. */
  pictures: string[];
  sentences: Sentence[];
}

export const FIELD_SEPARATOR = ' | ';
const SCENE_PREFIX = '# ';
const MALE_VOICE_PREFIX = '> ';

/** Parses a script into paragraphs of scenes. The syntax is in docs/sample-content.md. */
export function parseScript(script: string): Scene[][] {
  return script
    .trim()
    .split('\n\n')
    .map((paragraph) => paragraph.split(/\n(?=# )/).map(parseScene));
}

function parseScene(block: string): Scene {
  const [header = '', ...lines] = block.split('\n');
  const [layout, caption, pictures] = header.slice(SCENE_PREFIX.length).split(FIELD_SEPARATOR);
  if (!header.startsWith(SCENE_PREFIX) || !caption || !pictures || lines.length === 0) {
    throw new Error(`Expected "# layout | caption | pictures" and at least one sentence at "${header}".`);
  }
  return {
    layout: layoutSchema.parse(layout),
    caption,
    pictures: pictures.split(' '),
    sentences: lines.map(parseSentence),
  };
}

function parseSentence(line: string): Sentence {
  const isMale = line.startsWith(MALE_VOICE_PREFIX);
  const [en, zh] = line.slice(isMale ? MALE_VOICE_PREFIX.length : 0).split(FIELD_SEPARATOR);
  if (!en || !zh) throw new Error(`Expected "English | Chinese" at "${line}".`);
  return { en, zh, voice: isMale ? 'male' : 'female' };
}
