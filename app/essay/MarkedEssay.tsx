import type { ViewProps } from 'react-native';

import { MarkedText } from '@/components/tutor/MarkedText';
import { Card } from '@/components/ui';

import { isError, type EssayMark, type MarkSelection } from './useMarkSelection';

interface MarkedEssayProps extends Pick<ViewProps, 'onLayout' | 'style'> {
  text: string;
  selection: MarkSelection;
  onSelect(mark: EssayMark): void;
}

export function MarkedEssay({ text, selection, onSelect, ...viewProps }: MarkedEssayProps) {
  return (
    <Card {...viewProps}>
      <MarkedText
        text={text}
        marks={selection.textMarks}
        isSuggestion={(mark) => !isError(mark)}
        selectedMark={selection.selectedMark}
        onSelect={onSelect}
      />
    </Card>
  );
}
