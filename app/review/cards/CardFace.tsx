import type { ReviewCard } from '@/domain/review/reviewCard';

import { CorrectionFace } from './CorrectionFace';
import { ExamItemFace } from './ExamItemFace';
import type { ResponseInput } from './FaceProps';
import { TermFace } from './TermFace';

interface CardFaceProps {
  card: ReviewCard;
  isRevealed: boolean;
  input?: ResponseInput;
}

/** A card's question, followed by its answer once that is revealed. */
export function CardFace({ card: { content, sentence }, ...props }: CardFaceProps) {
  switch (content.kind) {
    case 'word':
    case 'pronunciation':
      return <TermFace content={content} sentence={sentence} {...props} />;
    case 'correction':
      return <CorrectionFace content={content} sentence={sentence} {...props} />;
    case 'examItem':
      return <ExamItemFace content={content} sentence={sentence} {...props} />;
  }
}
