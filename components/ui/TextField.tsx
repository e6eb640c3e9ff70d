import { type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { commonDictionary } from '@/constants/i18n/common';
import { radii, sizes, spacing } from '@/constants/layout';
import { fontFamilies, textVariants } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';
import { useTextScale } from '@/hooks/useTextScale';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useNativeAnnouncement } from './useAnnouncement';

/** `maxLength` is left out because it truncates text during Zhuyin composition: validate instead. */
interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  containerStyle,
  style,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const strings = useDictionary(commonDictionary);
  const { colors, scheme } = useTheme();
  const fontSize = Math.round(textVariants.reading.size * useTextScale());
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const multilineStyle = [styles.multiline, { lineHeight: Math.round(fontSize * 1.6) }];
  useNativeAnnouncement(error);

  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <Text variant="secondary" font="bold">
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, error ? styles.invalid : null]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.mutedText}
          keyboardAppearance={scheme}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { fontSize }, inputProps.multiline && multilineStyle, style]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            color="mutedText"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? strings.hidePassword : strings.showPassword}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
      {error || hint ? (
        <Text variant="secondary" color={error ? 'error' : 'mutedText'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.xs },
  frame: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.option,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    includeFontPadding: false,
    // The frame shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, paddingVertical: spacing.md, textAlignVertical: 'top' },
  revealButton: { alignSelf: 'center', marginRight: spacing.xs },
}));
