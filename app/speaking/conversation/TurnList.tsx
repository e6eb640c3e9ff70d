import { FadeIn, type IllustrationName } from '@/components/ui';
import { findUnconfirmedTurn } from '@/domain/speaking/freeTalk';
import type { Turn } from '@/domain/speaking/session';

import { LearnerBubble } from './LearnerBubble';
import { TutorBubble } from './TutorBubble';

export function TurnList({ turns, picture }: { turns: readonly Turn[]; picture: IllustrationName }) {
  return turns.map((turn, index) => (
    <FadeIn key={index}>
      {turn.role === 'ai' ? (
        <TutorBubble turn={turn} picture={picture} />
      ) : (
        <LearnerBubble turn={turn} isUnconfirmed={turn === findUnconfirmedTurn(turns)} />
      )}
    </FadeIn>
  ));
}
