import { Platform, Switch } from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';
import { useTheme } from '@/hooks/useTheme';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onValueChange, disabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const { playSelection } = useHaptics();
  // react-native-web colors the thumb of a switch that is on through a prop of its own.
  const webProps = Platform.select({ web: { activeThumbColor: colors.onMedia } });
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // On phones only core views and text map `aria-label`; a native control ignores it.
          accessibilityLabel={rowProps.title}
          value={value}
          disabled={disabled}
          onValueChange={(nextValue) => {
            playSelection();
            onValueChange(nextValue);
          }}
          trackColor={{ false: colors.surface, true: colors.accent }}
          thumbColor={colors.onMedia}
          {...webProps}
        />
      }
    />
  );
}
