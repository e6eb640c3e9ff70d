import { markup, sendOnPress } from '@/components/pageFrame/markup';
import { renderParagraphs } from '@/components/pageFrame/renderParagraphs';
import { playerDictionary } from '@/constants/i18n/player';
import { radii, sizes } from '@/constants/layout';
import type { ArticleParagraph } from '@/domain/article/articleParagraph';
import type { GlossaryIndex } from '@/domain/glossary/glossaryIndex';
import type { Language } from '@/domain/language';

import type { PlayableVideo } from '../PlayableVideo';

export const articlePageStyles = `
article { padding: 16px 16px 0; }
h1 { font-size: 1.5625rem; line-height: 1.3; }
.subtitle { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; column-gap: 12px; margin-bottom: 4px; color: var(--mutedText); }
.subtitle button { min-height: ${sizes.touchTarget}px; border-radius: ${radii.pill}px; }
.subtitle button span { display: block; padding: 5px 12px; border: 1px solid var(--border); border-radius: inherit; color: var(--text); font-size: 0.875rem; }
.subtitle [aria-pressed='true'] span { border-color: var(--accent); color: var(--onAccent); background: var(--accent); }
.paragraph { font-size: 1.0625rem; line-height: 1.7; }`;

interface ArticlePageOptions {
  glossaryIndex: GlossaryIndex;
  language: Language;
  areTranslationsShown: boolean;
}

export function renderArticlePage(
  { title, titleZh }: PlayableVideo,
  paragraphs: ArticleParagraph[],
  options: ArticlePageOptions,
): string {
  return markup`
    <article>
      <h1 lang="en">${title}</h1>
      <div class="subtitle">
        <span lang="zh-TW">${titleZh}</span>
        <button aria-pressed="${String(options.areTranslationsShown)}" ${sendOnPress({ type: 'toggleTranslations' })}>
          <span>${playerDictionary[options.language].translateAll}</span>
        </button>
      </div>
      ${renderParagraphs(paragraphs, { ...options, pageIndex: 0, keyTerms: new Set() })}
    </article>`.html;
}
