import { ActivityIndicator, View } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { radii } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';
import { useTheme } from '@/hooks/useTheme';

const DIAMETER = 72;
const HALO_WIDTH = 9;

interface RecordButtonProps {
  isRecording: boolean;
  isBusy: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function RecordButton({ isRecording, isBusy, isDisabled, onPress }: RecordButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const strings = useDictionary(speakingDictionary);

  return (
    <Touchable
      aria-label={isRecording ? strings.stopRecording : strings.record}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[styles.halo, isRecording && styles.recordingHalo, isDisabled && styles.disabled]}
    >
      <View style={[styles.button, isRecording && styles.recordingButton]}>
        {isBusy ? (
          <ActivityIndicator color={colors.onAccent} aria-hidden />
        ) : (
          <Icon name={isRecording ? 'stop' : 'mic'} size={32} color="onAccent" />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  halo: { padding: HALO_WIDTH, borderRadius: radii.pill, backgroundColor: colors.accentTint },
  recordingHalo: { backgroundColor: colors.errorTint },
  button: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  recordingButton: { backgroundColor: colors.error },
  disabled: { opacity: 0.45 },
}));
