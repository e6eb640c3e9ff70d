import { useState } from 'react';

import { fontNames } from '@/constants/typography';
import { type PageMessage, parsePageMessage } from '@/domain/article/pageMessage';

import { createFrameDocument } from './createFrameDocument';
import { FrameFont } from './FrameAssets';
import type { FrameConnection } from './frameProtocol';
import { FrameView } from './FrameView';

interface PageFrameProps {
  /** The accessible name of the frame. */
  title: string;
  /** Follows the base styles. Only its first value is used. */
  stylesheet: string;
  connection: FrameConnection | null;
  onConnect(connection: FrameConnection): void;
}

/** An isolated document that fills its parent. It is transparent until `FramePages` gives it pages. */
export function PageFrame({ title, stylesheet, connection, onConnect }: PageFrameProps) {
  const [html] = useState(() => createFrameDocument(stylesheet));
  const [listeners] = useState(() => new Set<(message: PageMessage) => void>());

  function subscribe(listener: (message: PageMessage) => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  function handleMessage(data: unknown, send: FrameConnection['send']) {
    const message = parsePageMessage(data);
    if (message?.type === 'ready') onConnect({ send, subscribe });
    else if (message) listeners.forEach((listener) => listener(message));
  }

  return (
    <>
      <FrameView title={title} html={html} onMessage={handleMessage} />
      {Object.values(fontNames).map((family) => (
        <FrameFont key={family} connection={connection} family={family} />
      ))}
    </>
  );
}
