import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/layout';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

/** A column with a gap from the spacing scale. */
export function Stack({ gap = 'md', align, justify, flex, style, ...viewProps }: StackProps) {
  const layout = { gap: gap === 'none' ? 0 : spacing[gap], alignItems: align, justifyContent: justify, flex };
  return <View style={[layout, style]} {...viewProps} />;
}

/** A vertically centered row with a gap from the spacing scale. */
export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }) {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack gap={gap} align={align} style={[layout, style]} {...props} />;
}
