import { Card, Icon, Row, Stack, Text } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { subscriptionDictionary } from '@/constants/i18n/subscription';
import { spacing } from '@/constants/layout';
import { DAILY_AI_LIMITS, type Plan } from '@/domain/subscription/subscription';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';
import { useHaptics } from '@/hooks/useHaptics';

interface PlanCardProps {
  plan: Plan;
  /** Undefined until the store has answered. */
  price: string | undefined;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function PlanCard({ plan, price, isSelected, disabled, onPress }: PlanCardProps) {
  const styles = useStyles();
  const strings = useDictionary(subscriptionDictionary);
  const { plans } = useDictionary(commonDictionary);
  const { playSelection } = useHaptics();

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => {
        playSelection();
        onPress();
      }}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Row justify="space-between">
        <Text variant="label">{plans[plan]}</Text>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          color={isSelected ? 'accent' : 'mutedText'}
        />
      </Row>
      {price !== undefined && (
        <Row gap="xs" align="baseline" wrap>
          <Text variant="heading">{price}</Text>
          <Text variant="caption" color="mutedText">
            {strings.perMonth}
          </Text>
        </Row>
      )}
      <Stack gap="none">
        <Text variant="caption" color="mutedText">
          {strings.allContent}
        </Text>
        <Text variant="caption" color="mutedText">
          {strings.dailyAiLimit(DAILY_AI_LIMITS[plan])}
        </Text>
      </Stack>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexGrow: 1, flexBasis: 136, gap: spacing.xs, padding: spacing.md },
  selected: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
}));
