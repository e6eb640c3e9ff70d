import { writeFile } from 'node:fs/promises';
import type { ReactElement } from 'react';
import sharp from 'sharp';

import { createMarkup, type Renderer } from './createRenderer';
import { generateIfChanged } from './generateIfChanged';

export function writeImage(element: ReactElement, outputPath: string, renderer: Renderer): Promise<void> {
  const markup = createMarkup(element, ['artwork']);
  return generateIfChanged(outputPath, markup, async () =>
    sharp(await renderer.renderImage(markup))
      .webp({ quality: 86, smartSubsample: true })
      .toFile(outputPath),
  );
}

interface PrintDocument {
  element: ReactElement;
  styleSheetName: string;
  title: string;
  /** The pictures in the generated images that `element` embeds, which its markup does not name. */
  embeddedPictures?: string[][];
}

export function writePdf(
  { element, styleSheetName, title, embeddedPictures }: PrintDocument,
  outputPath: string,
  renderer: Renderer,
): Promise<void> {
  const markup = createMarkup(element, [styleSheetName]);
  return generateIfChanged(outputPath, { markup, title, embeddedPictures }, async () =>
    writeFile(outputPath, await renderer.renderPdf(markup, title)),
  );
}
