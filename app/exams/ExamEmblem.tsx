import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { Illustration, type IllustrationName } from '@/components/ui';
import { type CoverColor, coverGradients } from '@/constants/coverGradients';
import type { Exam } from '@/domain/exams/exam';

const EMBLEMS: Record<Exam, { illustration: IllustrationName; color: CoverColor }> = {
  gsat: { illustration: 'graduation-cap', color: 'amber' },
  unified: { illustration: 'hammer-and-wrench', color: 'purple' },
  junior_entrance: { illustration: 'backpack', color: 'indigo' },
  hs_listening: { illustration: 'headphone', color: 'teal' },
  toeic: { illustration: 'briefcase', color: 'amber' },
  gept: { illustration: 'sports-medal', color: 'indigo' },
  other: { illustration: 'stopwatch', color: 'red' },
};

export function ExamEmblem({ exam, size }: { exam: Exam; size: number }) {
  const { illustration, color } = EMBLEMS[exam];
  return (
    <LinearGradient
      colors={coverGradients[color]}
      style={[styles.emblem, { width: size, height: size, borderRadius: size * 0.28 }]}
    >
      <Illustration name={illustration} size={Math.round(size * 0.68)} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ emblem: { alignItems: 'center', justifyContent: 'center' } });
