import { useState } from 'react';

import { IssueSummary } from '@/app/magazine/IssueSummary';
import type { PlayableVideo } from '@/app/player/PlayableVideo';
import { Chip, Row } from '@/components/ui';
import { ebookIssueSchema } from '@/domain/content/ebookIssue';
import { issueSchema } from '@/domain/content/issue';
import { lessonContentSchema, lessonSchema } from '@/domain/content/lesson';
import { useDictionary } from '@/hooks/useDictionary';

import { magazineFormDictionary } from '../../i18n/magazine';
import { selectDocuments, type PreviewProps } from '../EditorKind';
import { VideoPreview } from '../video/VideoPreview';
import { EbookPreview, WordListPreview } from './EbookPreview';

export function IssuePreview({ documents }: PreviewProps) {
  const strings = useDictionary(magazineFormDictionary);
  const [viewIndex, setViewIndex] = useState(0);
  const renderVideo = (video: PlayableVideo) => (
    <VideoPreview key={`${video.kind} ${video.id}`} video={video} />
  );

  const views = [
    ...selectDocuments(documents, 'lessonContents', lessonContentSchema).map((lesson) => ({
      label: `${strings.lesson} ${lesson.lessonNumber}`,
      element: renderVideo({ kind: 'lesson', ...lesson }),
    })),
    ...selectDocuments(documents, 'lessons', lessonSchema).flatMap(({ preview, ...lesson }) =>
      preview
        ? [{ label: strings.freePreview, element: renderVideo({ kind: 'preview', ...lesson, ...preview }) }]
        : [],
    ),
    ...selectDocuments(documents, 'ebookIssues', ebookIssueSchema).flatMap((ebook) => [
      { label: strings.ebook, element: <EbookPreview ebook={ebook} /> },
      { label: strings.wordList, element: <WordListPreview ebook={ebook} /> },
    ]),
  ];

  return (
    <>
      {selectDocuments(documents, 'issues', issueSchema).map((issue) => (
        <IssueSummary key={issue.id} issue={issue} />
      ))}
      <Row wrap>
        {views.map(({ label }, index) => (
          <Chip
            key={label}
            label={label}
            isSelected={index === viewIndex}
            onPress={() => setViewIndex(index)}
          />
        ))}
      </Row>
      {views[viewIndex]?.element}
    </>
  );
}
