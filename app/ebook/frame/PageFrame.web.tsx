import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

import { createFrameDocument } from './createFrameDocument';
import type { PageFrameProps } from './PageFrame.types';

const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;

/** Without `allow-same-origin` the frame has an opaque origin, so it cannot read the app's storage or DOM. */
export function PageFrame({ title, onMessage }: PageFrameProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const [html] = useState(createFrameDocument);

  const handleMessage = useEffectEvent((event: MessageEvent<unknown>) => {
    const frameWindow = frame.current?.contentWindow;
    if (!frameWindow || event.source !== frameWindow) return;
    // An opaque origin cannot be named as the target origin.
    onMessage(event.data, { postMessage: (text) => frameWindow.postMessage(text, '*') });
  });

  // A passive effect could run after the frame has sent `ready`.
  useLayoutEffect(() => {
    const controller = new AbortController();
    window.addEventListener('message', (event) => handleMessage(event), { signal: controller.signal });
    return () => controller.abort();
  }, []);

  return <iframe ref={frame} title={title} sandbox="allow-scripts" srcDoc={html} style={FRAME_STYLE} />;
}
