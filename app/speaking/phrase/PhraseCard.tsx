import type { ReactNode } from 'react';

import { Card, Row, Stack, Text } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { breakpoints, spacing } from '@/constants/layout';
import type { Phrase } from '@/domain/speaking/phrases';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';

import { PlayButton } from '../playback/playButtons';

export type PhraseContent = Pick<Phrase, 'text' | 'zh' | 'kk' | 'audioKey'>;

const MAX_WORD_LENGTH = 12;
const TEXT_SIZES = { word: 38, sentence: 24 };
const LARGE_TEXT_SIZES = { word: 56, sentence: 32 };

/** The style of a phrase, plain or assessed. */
export function usePhraseTextProps(text: string) {
  const { isMedium, height } = useLayout();
  const sizes = isMedium && height >= breakpoints.medium ? LARGE_TEXT_SIZES : TEXT_SIZES;
  return {
    variant: 'title',
    font: 'display',
    align: 'center',
    size: text.length > MAX_WORD_LENGTH ? sizes.sentence : sizes.word,
  } as const;
}

interface PhraseCardProps {
  phrase: PhraseContent;
  /** The learner's recording of it. */
  recordingKey?: string;
  /** Replaces the plain text. */
  children?: ReactNode;
}

export function PhraseCard({ phrase, recordingKey, children }: PhraseCardProps) {
  const strings = useDictionary(speakingDictionary);
  const { text, zh, kk } = phrase;
  const textProps = usePhraseTextProps(text);
  return (
    <Card variant="hero">
      <Stack>
        <Stack gap="xs" style={{ paddingVertical: children ? spacing.xs : spacing.xl }}>
          {children ?? (
            <Text role="heading" aria-level={2} {...textProps}>
              {text}
            </Text>
          )}
          {kk && <Text font="phonetic" size={18} color="mutedText" align="center">{`[${kk}]`}</Text>}
          {zh && (
            <Text variant="secondary" color="mutedText" align="center">
              {zh}
            </Text>
          )}
        </Stack>
        <Row wrap justify="center">
          <PlayButton clip={phrase} label={strings.model} />
          {recordingKey && (
            <PlayButton clip={{ text, audioKey: recordingKey }} icon="person" label={strings.myRecording} />
          )}
        </Row>
      </Stack>
    </Card>
  );
}
