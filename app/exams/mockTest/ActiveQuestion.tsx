import { Badge } from '@/components/ui';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { getTypedText } from '@/domain/exams/answer';
import type { Attempt } from '@/domain/exams/attempt';
import { isChoiceType } from '@/domain/exams/exam';
import { getItemOptions, type Question } from '@/domain/exams/question';
import { useDictionary } from '@/hooks/useDictionary';
import { useKeyboardShortcuts } from '@/hooks/useKeyboardShortcuts';

import { OptionList } from '../question/OptionList';
import { createOptionShortcuts } from '../question/optionShortcuts';
import { QuestionLayout } from '../question/QuestionLayout';
import { QuestionStem } from '../question/QuestionStem';
import { TypedAnswerField } from '../question/TypedAnswerField';
import type { AttemptProgress } from './useAttemptProgress';

interface ActiveQuestionProps {
  attempt: Attempt;
  question: Question;
  progress: AttemptProgress;
  onOpenSheet: () => void;
}

export function ActiveQuestion({ attempt, question, progress, onOpenSheet }: ActiveQuestionProps) {
  const { item, group, section } = question;
  const strings = useDictionary(mockTestDictionary);
  const isChoice = isChoiceType(item.type);
  const toggleOption = (optionIndex: number) => progress.toggleItemOption(item, optionIndex);
  const options = isChoice ? getItemOptions(item, group) : [];

  useKeyboardShortcuts({
    ...createOptionShortcuts(options.length, toggleOption),
    ArrowLeft: () => progress.goToIndex(progress.questionIndex - 1),
    ArrowRight: () => progress.goToIndex(progress.questionIndex + 1),
    KeyM: () => progress.toggleFlag(item.id),
    KeyS: onOpenSheet,
  });

  const playLimit = attempt.sectionIndex === null ? section.playLimit : null;
  const playAllowance =
    playLimit === null
      ? undefined
      : {
          limit: playLimit,
          playCount: progress.playCounts[group.id] ?? 0,
          onPlayCountChange: (playCount: number) => progress.setPlayCount(group.id, playCount),
        };

  return (
    <QuestionLayout
      question={question}
      answers={attempt.answers}
      onSelectItem={progress.goToItem}
      playAllowance={playAllowance}
    >
      <QuestionStem
        question={question}
        badges={attempt.flags.includes(item.id) && <Badge label={strings.flagged} icon="flag" tone="gold" />}
      />
      {isChoice ? (
        <OptionList question={question} answers={attempt.answers} onToggle={toggleOption} />
      ) : (
        <TypedAnswerField
          itemType={item.type}
          savedText={getTypedText(attempt.answers[item.id])}
          onChangeText={(text) => progress.bufferTyping(item.id, text)}
        />
      )}
    </QuestionLayout>
  );
}
