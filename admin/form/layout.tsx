import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Row, Stack, Text } from '@/components/ui';

interface FormSectionProps {
  title: string;
  description?: string;
  children: ReactNode;
}

export function FormSection({ title, description, children }: FormSectionProps) {
  return (
    <Card role="group" aria-label={title}>
      <Stack gap="lg">
        <Stack gap="none">
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          {description && (
            <Text variant="secondary" color="mutedText">
              {description}
            </Text>
          )}
        </Stack>
        {children}
      </Stack>
    </Card>
  );
}

/** Puts fields side by side, and wraps them when the window is narrow. */
export function FieldRow({ children }: { children: ReactNode }) {
  return (
    <Row wrap gap="lg" align="flex-start">
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </Row>
  );
}

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** Gives a control the label, hint and error that a TextField has. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps) {
  return (
    <Stack gap="xs" role="group" aria-label={label}>
      <Text variant="secondary" font="bold">
        {label}
      </Text>
      {children}
      {error ? (
        <FieldError message={error} />
      ) : (
        hint && (
          <Text variant="secondary" color="mutedText">
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  return message ? (
    <Text variant="secondary" color="error" role="alert">
      {message}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexShrink: 1, flexBasis: 200 } });
