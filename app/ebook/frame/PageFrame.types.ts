import type { fontNames, FontRole } from '@/constants/typography';
import type { PageMessage } from '@/domain/ebook/pageMessage';

export type FontName = (typeof fontNames)[FontRole];

/** What the app tells the page. Each `type` is a handler in frameScript.ts. */
export type FrameCommand =
  | { type: 'setAppearance'; language: string; variables: Record<string, string> }
  | { type: 'setPages'; pageCount: number; htmlByIndex: Record<number, string> }
  | { type: 'showPage'; pageIndex: number }
  /** Highlights the element that sent `message`. */
  | { type: 'setSelection'; message: PageMessage | null }
  | { type: 'addPicture'; mediaKey: string; dataUri: string }
  | { type: 'addFont'; family: string; dataUri: string };

/** One load of the frame's document. A reload makes a new connection, to which everything is sent again. */
export interface FrameConnection {
  send(command: FrameCommand): void;
}

export interface PageFrameHandle {
  postMessage(text: string): void;
}

export interface PageFrameProps {
  /** The accessible name of the frame. */
  title: string;
  /** `data` is not validated. */
  onMessage(data: unknown, frame: PageFrameHandle): void;
}
