import { type Ref, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** Tests fire `message` on the element with this test id, and read what the app sent in `postedMessages`. */
export function WebView({ ref, ...props }: { ref?: Ref<{ postMessage(text: string): void }> }) {
  const [postedMessages] = useState<string[]>([]);
  useImperativeHandle(ref, () => ({ postMessage: (text) => void postedMessages.push(text) }));
  return <View testID="web-view" {...{ ...props, postedMessages }} />;
}
