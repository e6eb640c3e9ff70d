import { type ReactNode, useState } from 'react';
import { Animated, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { HAS_NATIVE_DRIVER, pressSpring } from '@/constants/motion';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useReducedMotion } from '@/hooks/useReducedMotion';

import { getSpaceKeyProps } from './getSpaceKeyProps';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: it springs when pressed, dims on hover and shows keyboard focus. */
export function Touchable({ style, onPressIn, onPressOut, disabled, ...pressableProps }: TouchableProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const [isHovered, setIsHovered] = useState(false);
  const [isPressed, setIsPressed] = useState(false);

  function showPress(isDown: boolean) {
    setIsPressed(isDown);
    if (isMotionReduced) return;
    const { pressedScale, ...spring } = pressSpring;
    const toValue = isDown ? pressedScale : 1;
    Animated.spring(scale, { ...spring, toValue, useNativeDriver: HAS_NATIVE_DRIVER }).start();
  }

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      onPressIn={(event) => {
        showPress(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        showPress(false);
        onPressOut?.(event);
      }}
      style={[
        styles.focusRing,
        !disabled && isHovered && styles.hovered,
        !disabled && isPressed && styles.pressed,
        { transform: [{ scale }] },
        style,
      ]}
      {...getSpaceKeyProps(pressableProps.role)}
      {...pressableProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The browser draws this outline only for keyboard focus.
  focusRing: { outlineColor: colors.accent, outlineOffset: 2 },
  // Lower opacity would take muted text below a contrast of 4.5.
  hovered: { filter: 'brightness(0.95)' },
  pressed: { opacity: 0.8 },
}));
