import { StyleSheet, type TextProps, type TextStyle } from 'react-native';

// react-native-web passes on CSS properties that React Native's types lack.
const styles = StyleSheet.create({
  centered: { textWrapStyle: 'balance' } as TextStyle,
  aligned: { textWrapStyle: 'pretty' } as TextStyle,
});

export function getLineBreakProps(isCentered: boolean): TextProps {
  return { style: isCentered ? styles.centered : styles.aligned };
}
