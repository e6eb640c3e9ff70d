import type { fontNames, FontRole } from '@/constants/typography';
import type { PageMessage } from '@/domain/article/pageMessage';

export type FontName = (typeof fontNames)[FontRole];

/** What the FontFace constructor accepts: a CSS `url()` or the font's bytes. */
export type FontSource = string | ArrayBuffer;

/** What the app tells the page. Each `type` is a handler in frameScript.ts. */
export type FrameCommand =
  | { type: 'setAppearance'; language: string; variables: Record<string, string> }
  | { type: 'setPages'; pageCount: number; htmlByIndex: Record<number, string> }
  | { type: 'showPage'; pageIndex: number }
  /** Highlights the elements that send `message`. */
  | { type: 'setSelection'; message: PageMessage | null }
  /** `codes` are `KeyboardEvent.code` values, which the page reports by index. */
  | { type: 'setShortcuts'; codes: string[] }
  | { type: 'addPicture'; mediaKey: string; dataUri: string }
  | { type: 'addFont'; family: string; source: FontSource };

/** One load of the frame's document. A reload makes a new connection, to which everything is sent again. */
export interface FrameConnection {
  send(command: FrameCommand): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (message: PageMessage) => void): () => void;
}

export interface FrameViewProps {
  /** The accessible name of the frame. */
  title: string;
  /** The document. It must not change. */
  html: string;
  /** `data` is not validated. */
  onMessage(data: unknown, send: FrameConnection['send']): void;
}
