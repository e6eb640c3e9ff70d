import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { useDictionary } from '@/hooks/useDictionary';

import { QuestionActions, SquareButton } from '../question/QuestionActions';
import { useQuestionLayout } from '../question/useQuestionLayout';

interface TestActionsProps {
  isFlagged: boolean;
  isFirst: boolean;
  isLast: boolean;
  onToggleFlag: () => void;
  onOpenSheet: () => void;
  onMove: (offset: number) => void;
}

export function TestActions({
  isFlagged,
  isFirst,
  isLast,
  onToggleFlag,
  onOpenSheet,
  onMove,
}: TestActionsProps) {
  const strings = useDictionary(mockTestDictionary);
  const { hasSidePanel } = useQuestionLayout();

  return (
    <QuestionActions
      isFirst={isFirst}
      finalAction={isLast ? { label: strings.finish, onPress: onOpenSheet } : undefined}
      onMove={onMove}
      shortcutHint={strings.shortcuts}
    >
      <SquareButton
        icon={isFlagged ? 'flag' : 'flag-outline'}
        color={isFlagged ? 'goldText' : 'text'}
        label={isFlagged ? strings.unflag : strings.flag}
        onPress={onToggleFlag}
      />
      {!hasSidePanel && (
        <SquareButton icon="grid-outline" label={strings.answerSheet} onPress={onOpenSheet} />
      )}
    </QuestionActions>
  );
}
