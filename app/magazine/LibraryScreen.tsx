import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Screen, SegmentedControl } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { magazineDictionary } from '@/constants/i18n/magazine';
import { columnWidths } from '@/constants/layout';
import { type Level, LEVELS, levelSchema } from '@/domain/level';
import { useDictionary } from '@/hooks/useDictionary';
import { useProfile } from '@/hooks/useProfile';

import { IssueGrid } from './IssueGrid';

export function LibraryScreen({ route }: StaticScreenProps<{ level?: Level } | undefined>) {
  const navigation = useNavigation();
  const strings = useDictionary(magazineDictionary);
  const { tabs, shortLevels } = useDictionary(commonDictionary);
  const profile = useProfile();
  const level = levelSchema.safeParse(route.params?.level).data ?? profile.level ?? 'beginner';

  return (
    <Screen
      header="large"
      title={tabs.Magazines}
      width="full"
      body="list"
      toolbar={
        <View style={styles.levelTabs}>
          <SegmentedControl
            label={strings.levelTabsLabel}
            options={LEVELS.map((value) => ({ value, label: shortLevels[value] }))}
            value={level}
            onChange={(value) => navigation.dispatch(CommonActions.setParams({ level: value }))}
          />
        </View>
      }
    >
      <IssueGrid key={level} level={level} />
    </Screen>
  );
}

const styles = StyleSheet.create({ levelTabs: { maxWidth: columnWidths.form } });
