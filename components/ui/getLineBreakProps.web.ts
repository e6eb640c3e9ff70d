import { StyleSheet, type TextProps, type TextStyle } from 'react-native';

// react-native-web passes on CSS properties that React Native's types lack.
const styles = StyleSheet.create({
  // Chinese may break inside any word. `keep-all` moves the break to a punctuation mark where one is in reach.
  centered: { textWrapStyle: 'balance', wordBreak: 'keep-all', wordWrap: 'anywhere' } as TextStyle,
  aligned: { textWrapStyle: 'pretty' } as TextStyle,
});

export function getLineBreakProps(isCentered: boolean): TextProps {
  return { style: isCentered ? styles.centered : styles.aligned };
}
