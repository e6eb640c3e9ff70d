import { useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { FrameCommand, FrameViewProps } from './frameProtocol';

const DOCUMENT_URL = 'about:blank';
/** The library opens any URL outside this list in the system browser, so the list has to match all. */
const ORIGIN_WHITELIST = ['*'];

export function FrameView({ title, html, onMessage }: FrameViewProps) {
  const webView = useRef<WebView>(null);
  const [source] = useState({ html, baseUrl: DOCUMENT_URL });
  const [restartCount, setRestartCount] = useState(0);
  // The system ends a web view's process under memory pressure, which leaves the view blank.
  const restart = () => setRestartCount((count) => count + 1);
  const send = (command: FrameCommand) => webView.current?.postMessage(JSON.stringify(command));

  return (
    <WebView
      key={restartCount}
      ref={webView}
      aria-label={title}
      source={source}
      style={styles.webView}
      onMessage={(event) => onMessage(event.nativeEvent.data, send)}
      originWhitelist={ORIGIN_WHITELIST}
      // Android allows a navigation that this does not answer in 250 ms, so the document also has no links.
      onShouldStartLoadWithRequest={({ url }) => url === DOCUMENT_URL}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      // On Android, `incognito` would delete the cookies of the whole app.
      incognito={Platform.OS === 'ios'}
      domStorageEnabled={false}
      thirdPartyCookiesEnabled={false}
      allowFileAccess={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      // The stylesheet applies the system's font scale, which Android would otherwise apply again.
      textZoom={100}
      setBuiltInZoomControls={false}
      bounces={false}
      overScrollMode="never"
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
