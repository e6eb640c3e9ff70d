import { segmentText } from '@/domain/glossary/segmentText';

import { indexGlossary } from './selectGlossary';
import type { LessonSource, WordSource } from './sourceSchemas';

export interface WordWithExample extends WordSource {
  exampleEn: string;
  exampleZh: string;
}

/** Returns the paragraphs of the lesson's script as running text. */
export function createArticle(lesson: LessonSource): { en: string; zh: string }[] {
  return lesson.script.map((scenes) => {
    const sentences = scenes.flatMap((scene) => scene.sentences);
    return { en: sentences.map(({ en }) => en).join(' '), zh: sentences.map(({ zh }) => zh).join('') };
  });
}

/** Returns the lesson's key words, each with the first sentence of the script that uses it. */
export function listWordsWithExamples(lesson: LessonSource): WordWithExample[] {
  const sentences = lesson.script.flat().flatMap((scene) => scene.sentences);
  const glossaryIndex = indexGlossary(lesson.words);
  return lesson.words.map((word) => {
    const example = sentences.find(({ en }) =>
      segmentText(en, glossaryIndex).some((segment) => segment.entry?.term === word.term),
    );
    if (!example) throw new Error(`The script of lesson "${lesson.id}" does not use "${word.term}".`);
    return { ...word, exampleEn: example.en, exampleZh: example.zh };
  });
}
