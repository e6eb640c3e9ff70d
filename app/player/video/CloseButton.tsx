import { StyleSheet } from 'react-native';

import { IconButton, useGoBack } from '@/components/ui';
import { playerDictionary } from '@/constants/i18n/player';
import { spacing } from '@/constants/layout';
import { useDictionary } from '@/hooks/useDictionary';

export function CloseButton() {
  const strings = useDictionary(playerDictionary);
  const goBack = useGoBack();
  return (
    <IconButton
      variant="overlay"
      icon="chevron-down"
      label={strings.close}
      onPress={goBack}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { position: 'absolute', top: spacing.sm, left: spacing.sm } });
