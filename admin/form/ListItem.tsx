import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Icon, IconButton, Row, Stack, Text, Touchable } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';

import { formDictionary } from '../i18n/form';
import { useFieldPath, useFieldValue, useProblemMessage } from './formContext';
import { FieldError } from './layout';

interface ListItemProps<Item> {
  label: string;
  summarize: (item: Item) => string;
  /** An open item stays visible, so that editing it out of a search does not hide it. */
  isVisible: boolean;
  isInitiallyOpen: boolean;
  onMoveUp?: () => void;
  onMoveDown?: () => void;
  onRemove: () => void;
  children: ReactNode;
}

/** One item of a list. Only an open item mounts its fields, which keeps a long list fast. */
export function ListItem<Item>(props: ListItemProps<Item>) {
  const { label, summarize, isVisible, isInitiallyOpen, onMoveUp, onMoveDown, onRemove, children } = props;
  const styles = useStyles();
  const strings = useDictionary(formDictionary);
  const path = useFieldPath();
  const hasProblem = useProblemMessage(path) !== undefined;
  const itemError = useProblemMessage(path, false);
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const [hadProblem, setHadProblem] = useState(false);
  if (hasProblem !== hadProblem) {
    setHadProblem(hasProblem);
    if (hasProblem) setIsOpen(true);
  }
  if (!isVisible && !isOpen) return null;

  return (
    <View role="group" aria-label={label} style={[styles.item, hasProblem && styles.invalid]}>
      <Row gap="none">
        <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.toggle}>
          <Icon name={isOpen ? 'chevron-down' : 'chevron-forward'} size={16} color="mutedText" />
          <Text variant="secondary" font="bold" color="accent">
            {label}
          </Text>
          <Summary summarize={summarize} />
          {hasProblem && <Badge tone="error" label={strings.needsFixing} />}
        </Touchable>
        {isOpen && onMoveUp && (
          <IconButton
            variant="plain"
            color="mutedText"
            icon="arrow-up"
            label={strings.moveUp(label)}
            onPress={onMoveUp}
          />
        )}
        {isOpen && onMoveDown && (
          <IconButton
            variant="plain"
            color="mutedText"
            icon="arrow-down"
            label={strings.moveDown(label)}
            onPress={onMoveDown}
          />
        )}
        <IconButton
          variant="plain"
          color="mutedText"
          icon="trash-outline"
          label={strings.remove(label)}
          onPress={onRemove}
        />
      </Row>
      {isOpen && (
        <Stack gap="lg" style={styles.fields}>
          <FieldError message={itemError} />
          {children}
        </Stack>
      )}
    </View>
  );
}

function Summary<Item>({ summarize }: Pick<ListItemProps<Item>, 'summarize'>) {
  // A removed item renders once more, with no value.
  const item = useFieldValue<Item | undefined>();
  return (
    <Text variant="secondary" numberOfLines={1} style={{ flex: 1 }}>
      {item && summarize(item)}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { borderWidth: 1, borderColor: colors.border, borderRadius: radii.option },
  invalid: { borderColor: colors.error },
  toggle: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.option,
  },
  fields: { padding: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
