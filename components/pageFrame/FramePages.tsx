import { useEffect, useEffectEvent, useRef } from 'react';

import type { PageMessage } from '@/domain/article/pageMessage';
import { useLanguage } from '@/hooks/useLanguage';

import { FramePicture } from './FrameAssets';
import type { FrameConnection } from './frameProtocol';

interface FramePagesProps {
  connection: FrameConnection;
  /** From `useStyleVariables`. */
  variables: Record<string, string>;
  pageCount: number;
  pageIndex: number;
  /** The open page and any others to prepare. It is sent whenever its identity changes. */
  htmlByIndex: Record<number, string>;
  pictureKeys: string[];
  /** The message of the element to highlight. */
  selection: PageMessage | null;
  /** As for `useKeyboardShortcuts`, which receives no key while the focus is inside the frame. */
  shortcuts: Record<string, () => void>;
  onMessage(message: PageMessage): void;
}

/** Keeps the frame's document up to date with these props. It renders no view. */
export function FramePages(props: FramePagesProps) {
  const { connection, variables, pageCount, pageIndex, htmlByIndex, selection, shortcuts } = props;
  const language = useLanguage();
  const swipedIndex = useRef<number | null>(null);
  const shortcutCodes = Object.keys(shortcuts).join(' ');

  const handleMessage = useEffectEvent((message: PageMessage) => {
    if (message.type === 'swipeToPage')
      swipedIndex.current = message.pageIndex === pageIndex ? null : message.pageIndex;
    if (message.type === 'pressShortcut') Object.values(shortcuts)[message.shortcutIndex]?.();
    else props.onMessage(message);
  });
  useEffect(() => connection.subscribe((message) => handleMessage(message)), [connection]);

  useEffect(() => {
    connection.send({ type: 'setAppearance', language, variables });
  }, [connection, language, variables]);

  useEffect(() => {
    connection.send({ type: 'setPages', pageCount, htmlByIndex });
  }, [connection, pageCount, htmlByIndex]);

  useEffect(() => {
    // Echoing the index that a swipe reported would interrupt that swipe.
    if (swipedIndex.current !== pageIndex) connection.send({ type: 'showPage', pageIndex });
    swipedIndex.current = null;
  }, [connection, pageCount, pageIndex]);

  // A page that is rendered again loses its highlight.
  useEffect(() => {
    connection.send({ type: 'setSelection', message: selection });
  }, [connection, selection, htmlByIndex]);

  useEffect(() => {
    connection.send({ type: 'setShortcuts', codes: shortcutCodes.split(' ') });
  }, [connection, shortcutCodes]);

  return [...new Set(props.pictureKeys)].map((mediaKey) => (
    <FramePicture key={mediaKey} connection={connection} mediaKey={mediaKey} />
  ));
}
