import path from 'node:path';

import type { Renderer } from './createRenderer';
import { COVER_FILE_NAME } from './paths';
import type { IssueSource } from './sourceSchemas';
import { Cover } from './templates/Cover';
import { Flashcards } from './templates/Flashcards';
import { Textbook } from './templates/Textbook';
import { writeImage, writePdf } from './writeRenderedFile';

/** Writes the cover and the two PDFs. The textbook embeds the thumbnails, so the lessons must be written first. */
export async function writePrintFiles(issue: IssueSource, directory: string, renderer: Renderer) {
  const files = {
    coverFile: COVER_FILE_NAME,
    textbookPdfFile: 'textbook.pdf',
    flashcardPdfFile: 'flashcards.pdf',
  };
  const title = `Moonread: ${issue.title.en}`;
  const embeddedPictures = [issue, ...issue.lessons].map((artwork) => artwork.pictures);
  const textbook = {
    element: <Textbook issue={issue} />,
    styleSheetName: 'textbook',
    title,
    embeddedPictures,
  };
  const flashcards = { element: <Flashcards issue={issue} />, styleSheetName: 'flashcards', title };
  await writeImage(<Cover issue={issue} />, path.join(directory, files.coverFile), renderer);
  await writePdf(textbook, path.join(directory, files.textbookPdfFile), renderer);
  await writePdf(flashcards, path.join(directory, files.flashcardPdfFile), renderer);
  return files;
}
