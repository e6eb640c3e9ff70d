import { ChangeCard, ErrorCard, type ChangeCardOptions } from '@/components/tutor/ErrorCard';
import { essayDictionary } from '@/constants/i18n/essay';
import { useDictionary } from '@/hooks/useDictionary';

import { isError, type EssayMark } from './useMarkSelection';

/** The fix or the suggestions of one mark, and the reason. */
export function MarkCard({ mark, ...options }: { mark: EssayMark } & ChangeCardOptions) {
  const strings = useDictionary(essayDictionary);
  if (isError(mark)) return <ErrorCard error={mark} {...options} />;
  return (
    <ChangeCard
      tone="accent"
      label={strings.upgrade}
      original={mark.original}
      replacement={mark.suggestions.join(' / ')}
      reason={mark.reason}
      {...options}
    />
  );
}
