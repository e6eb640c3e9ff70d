import { createSearchTokens } from '@/domain/content/searchTokens';
import type { ThemeVideo, ThemeVideoContent } from '@/domain/content/themeVideo';
import type { DocumentFields } from '@/domain/content/publication';
import { themeVideoSourceSchema } from '@/domain/publishing/themeVideoSource';

import { defineContentKind } from '../ContentKind';
import { buildExplanations } from './buildExplanations';
import { buildGlossaryEntry, createGlossary } from './buildGlossary';
import { joinTitles } from './joinTitles';
import { readCues } from './readCues';

export const themeVideoKind = defineContentKind({
  name: 'themeVideos',
  ownerCollection: 'themeVideos',
  sourceSchema: themeVideoSourceSchema,
  getTitle: joinTitles,

  async build(source, context) {
    const { category, year, level, title, titleZh, durationSec, thumbnailKey, videoKey } = source;
    const header = { category, year, level, title, titleZh, durationSec, thumbnailKey };
    const cues = await readCues(source, [], context);
    const texts = cues.map((cue) => cue.en);
    const glossary = createGlossary(
      source.glossary.map((entry) => buildGlossaryEntry(entry, null)),
      context,
    );

    const video: DocumentFields<ThemeVideo> = {
      ...header,
      searchTokens: createSearchTokens([title, titleZh]),
    };
    const content: DocumentFields<ThemeVideoContent> = {
      ...header,
      videoKey,
      cues,
      glossary: glossary.selectEntries(texts),
      explanations: buildExplanations(source, cues),
    };
    return [
      { path: `themeVideos/${context.contentId}`, data: video },
      { path: `themeVideoContents/${context.contentId}`, data: content },
    ];
  },
});
