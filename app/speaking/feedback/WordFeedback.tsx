import { useState } from 'react';

import { Card, Row, Stack, Text } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { getKkSymbol } from '@/domain/phonetics/convertArpabetToKk';
import type { PhoneAssessment, WordAssessment } from '@/domain/speaking/assessment';
import { SOUND_TIPS } from '@/domain/speaking/soundTips';
import { findWeakestPhone, getPhoneSymbol, stripPunctuation } from '@/domain/speaking/wordFeedback';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';

import { PlayIconButton } from '../playback/playButtons';
import { SoundChip } from './SoundChip';

/** The sounds of one word, and how to make the selected one. Give it the word's index as its key. */
export function WordFeedback({ word }: { word: WordAssessment }) {
  const strings = useDictionary(speakingDictionary);
  const language = useLanguage();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const isOmitted = word.status === 'omitted';
  const phones = isOmitted ? [] : word.phones;
  const selectedPhone = selectedIndex === null ? findWeakestPhone(word) : phones[selectedIndex];
  const text = stripPunctuation(word.text);

  function describePhone(phone: PhoneAssessment): string {
    if (phone.heardPhone) return strings.heardAs(getKkSymbol(phone.heardPhone));
    if (phone.status === 'correct') return strings.correctSound(getPhoneSymbol(phone));
    return (phone.status === 'omitted' ? strings.omittedSound : strings.unclearSound)(getPhoneSymbol(phone));
  }

  function getAdvice(): string {
    if (isOmitted) return strings.omittedWord;
    if (word.status === 'unscored') return strings.wordRatings.unscored;
    if (selectedPhone?.addedPhone) return strings.addedSound(getKkSymbol(selectedPhone.addedPhone));
    if (selectedPhone) return describePhone(selectedPhone) + SOUND_TIPS[selectedPhone.phone][language];
    return word.status === 'correct' ? strings.correctWord : strings.weakWord;
  }

  return (
    <Card>
      <Stack gap="xs">
        <Row wrap justify="space-between" gap="xs">
          <Row gap="none">
            <Text variant="subheading">{text}</Text>
            <PlayIconButton clip={{ text, audioKey: null }} />
          </Row>
          <Row wrap gap="none" style={{ flexShrink: 1 }}>
            {phones.map((phone, index) => (
              <SoundChip
                key={index}
                phone={phone}
                isSelected={phone === selectedPhone}
                onPress={() => setSelectedIndex(index)}
              />
            ))}
          </Row>
        </Row>
        <Text variant="secondary" color="mutedText" aria-live="polite">
          {getAdvice()}
        </Text>
      </Stack>
    </Card>
  );
}
