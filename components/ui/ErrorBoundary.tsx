import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonDictionary } from '@/constants/i18n/common';
import { spacing } from '@/constants/layout';
import { useDictionary } from '@/hooks/useDictionary';

import { ScreenBackground } from './ScreenBackground';
import { StateView } from './StateView';

function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const strings = useDictionary(commonDictionary);
  return (
    <ScreenBackground>
      <View style={styles.content}>
        <StateView
          illustration="hammer-and-wrench"
          title={strings.crashTitle}
          message={strings.crashMessage}
          action={{ label: strings.retry, onPress: onRetry }}
        />
      </View>
    </ScreenBackground>
  );
}

/** Replaces children that throw during render with a screen that offers to mount them again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

const styles = StyleSheet.create({ content: { flex: 1, padding: spacing.lg } });
