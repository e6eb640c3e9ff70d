import { useEffectEvent, useLayoutEffect, useRef } from 'react';

import type { FrameViewProps } from './frameProtocol';

/** A frame whose color scheme differs from that of its document is opaque. */
const FRAME_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
  colorScheme: 'light',
} as const;

/** Without `allow-same-origin` the frame has an opaque origin, so it cannot read the app's storage or DOM. */
export function FrameView({ title, html, onMessage }: FrameViewProps) {
  const frame = useRef<HTMLIFrameElement>(null);

  const handleMessage = useEffectEvent((event: MessageEvent<unknown>) => {
    const frameWindow = frame.current?.contentWindow;
    if (!frameWindow || event.source !== frameWindow) return;
    // An opaque origin cannot be named as the target origin.
    onMessage(event.data, (command) => frameWindow.postMessage(command, '*'));
  });

  // A passive effect could run after the frame has sent `ready`.
  useLayoutEffect(() => {
    const controller = new AbortController();
    window.addEventListener('message', (event) => handleMessage(event), { signal: controller.signal });
    return () => controller.abort();
  }, []);

  // Without a `tabIndex`, a closing Modal would set -1 as it returns the focus to the frame.
  return (
    <iframe
      ref={frame}
      title={title}
      tabIndex={0}
      sandbox="allow-scripts"
      srcDoc={html}
      style={FRAME_STYLE}
    />
  );
}
