import { ReportMistakeButton } from '@/components/ReportMistakeButton';
import { Stack, Text } from '@/components/ui';
import { essayDictionary } from '@/constants/i18n/essay';
import type { Essay } from '@/domain/writing/essay';
import { useDictionary } from '@/hooks/useDictionary';

import type { EssayMark } from './useMarkSelection';

/** How much of the text before a mark a report quotes. */
const CONTEXT_LENGTH = 200;

function getReportExcerpt(text: string, mark: EssayMark | undefined): string {
  if (!mark) return text;
  return `${mark.original}: ${mark.reason.en}\n${text.slice(Math.max(0, mark.span.start - CONTEXT_LENGTH))}`;
}

export function EssayFootnote({ essay, selectedMark }: { essay: Essay; selectedMark?: EssayMark }) {
  const strings = useDictionary(essayDictionary);
  return (
    <Stack gap="xs">
      <Text variant="caption" color="mutedText" align="center">
        {strings.estimateNote}
      </Text>
      <ReportMistakeButton
        getSubject={() => ({
          target: { type: 'tutorFeedback', feature: 'essay', recordId: essay.id },
          excerpt: getReportExcerpt(essay.text, selectedMark),
        })}
      />
    </Stack>
  );
}
