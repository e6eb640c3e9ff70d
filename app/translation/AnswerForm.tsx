import { useEffect, useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';

import { QuotaBadge } from '@/components/tutor/QuotaBadge';
import { TutorNotice, useCanRequestTutor } from '@/components/tutor/TutorNotice';
import { Button, Chip, Columns, Notice, Row, Screen, TextField } from '@/components/ui';
import { translationDictionary } from '@/constants/i18n/translation';
import { findTranslationProblem } from '@/domain/writing/translationAttempt';
import { MAX_TRANSLATION_LENGTH } from '@/domain/writing/writingLimits';
import type { TranslationPrompt } from '@/domain/writing/writingPrompts';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useLayout } from '@/hooks/useLayout';

import { RecentTranslations } from './RecentTranslations';
import { SourceCard } from './SourceCard';

const TALL_FIELD_HEIGHT = 200;

interface AnswerFormProps {
  prompt: TranslationPrompt;
  userEn: string;
  isGrading: boolean;
  /** Why the last request failed. */
  error: Error | null;
  onChange(userEn: string): void;
  onSubmit(): void;
  onSkip(): void;
}

function Hint({ hint }: { hint: string }) {
  const { showHint } = useDictionary(translationDictionary);
  const [isShown, setIsShown] = useState(false);
  if (isShown) return <Notice tone="gold" icon="bulb" message={hint} />;
  return (
    <Row>
      <Chip icon="bulb-outline" label={showHint} onPress={() => setIsShown(true)} />
    </Row>
  );
}

export function AnswerForm({
  prompt,
  userEn,
  isGrading,
  error,
  onChange,
  onSubmit,
  onSkip,
}: AnswerFormProps) {
  const strings = useDictionary(translationDictionary);
  const { isMedium } = useLayout();
  const canRequest = useCanRequestTutor();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasSpareRoom = isMedium && !isKeyboardVisible;
  const scrollRef = useRef<ScrollView>(null);
  const fieldOffset = useRef(0);

  // The keyboard shortens the page, and on a small phone the field would end up behind it.
  useEffect(() => {
    if (isKeyboardVisible) scrollRef.current?.scrollTo({ y: fieldOffset.current });
  }, [isKeyboardVisible]);

  const problem = findTranslationProblem(userEn);
  const messages = { tooLong: strings.tooLong(MAX_TRANSLATION_LENGTH), noEnglish: strings.noEnglish };
  const actions = (
    <>
      <TutorNotice error={error} />
      <Row gap="md">
        <Button variant="secondary" label={strings.skip} disabled={isGrading} onPress={onSkip} />
        <Button
          label={strings.submit}
          disabled={problem !== null || !canRequest}
          isLoading={isGrading}
          onPress={onSubmit}
          style={{ flex: 1 }}
        />
      </Row>
    </>
  );

  const form = (
    <>
      <SourceCard sourceZh={prompt.sourceZh}>
        <Hint hint={prompt.hint} />
      </SourceCard>
      <View onLayout={(event) => (fieldOffset.current = event.nativeEvent.layout.y)}>
        <TextField
          label={strings.answer}
          placeholder={strings.placeholder}
          multiline
          autoCorrect={false}
          spellCheck={false}
          value={userEn}
          onChangeText={onChange}
          hint={`${userEn.length}/${MAX_TRANSLATION_LENGTH}`}
          error={problem && userEn.trim() !== '' ? messages[problem] : undefined}
          style={hasSpareRoom && { minHeight: TALL_FIELD_HEIGHT }}
        />
      </View>
      {isMedium && actions}
    </>
  );

  return (
    <Screen
      title={strings.title}
      width="full"
      headerTrailing={<QuotaBadge />}
      footer={!isMedium && actions}
      scrollRef={scrollRef}
    >
      <Columns widthRatio={3 / 2} first={form} second={hasSpareRoom && <RecentTranslations />} />
    </Screen>
  );
}
