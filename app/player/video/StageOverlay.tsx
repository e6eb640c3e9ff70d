import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui';
import { playerDictionary } from '@/constants/i18n/player';
import { columnWidths, radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';

import { PlaybackControls } from '../controls/PlaybackControls';
import { usePlayer } from '../PlayerContext';
import { Captions } from './Captions';
import { CloseButton } from './CloseButton';
import { PreviewLabel } from './PreviewLabel';
import { useControlVisibility } from './useControlVisibility';

export interface FullscreenProps {
  isFullscreen: boolean;
  onToggleFullscreen: () => void;
}

/** The captions and buttons over the video. While a message covers the video, only the ways out remain. */
export function StageOverlay({
  isFullscreen,
  onToggleFullscreen,
  hasMessage,
}: FullscreenProps & { hasMessage: boolean }) {
  const styles = useStyles();
  const strings = useDictionary(playerDictionary);
  const insets = useSafeAreaInsets();
  const { isMedium } = useLayout();
  const { video, store } = usePlayer();
  const { areControlsVisible, toggleControls, showControls } = useControlVisibility(isFullscreen);

  return (
    <View
      onPointerMove={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && showControls()}
      style={[StyleSheet.absoluteFill, styles.overlay, isFullscreen && insets]}
    >
      {!hasMessage && (
        <>
          <Pressable
            role="button"
            aria-label={areControlsVisible ? strings.hideControls : strings.showControls}
            // Outside fullscreen it only repeats the play button.
            aria-hidden={!isFullscreen}
            tabIndex={isFullscreen ? 0 : -1}
            onPress={isFullscreen ? toggleControls : store.getState().togglePlay}
            style={StyleSheet.absoluteFill}
          />
          <Captions />
          {isFullscreen && areControlsVisible && (
            <View onPointerDown={showControls} onTouchStart={showControls} style={styles.controls}>
              <PlaybackControls isSingleRow={isMedium} />
            </View>
          )}
          {video.kind === 'preview' && <PreviewLabel />}
        </>
      )}
      {!isFullscreen && <CloseButton />}
      {areControlsVisible && (
        <IconButton
          variant="overlay"
          icon={isFullscreen ? 'contract' : 'expand'}
          label={isFullscreen ? strings.exitFullscreen : strings.enterFullscreen}
          onPress={onToggleFullscreen}
          style={styles.fullscreenButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { justifyContent: 'flex-end', gap: spacing.sm, padding: spacing.sm, pointerEvents: 'box-none' },
  controls: {
    width: '100%',
    maxWidth: columnWidths.wide,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  fullscreenButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
