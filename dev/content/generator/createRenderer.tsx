import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { runCommand } from '@/dev/media/runCommand';

import { loadPageAsset } from './loadPageAsset';
import { STYLE_DIRECTORY } from './paths';

/** Every request to this origin is answered in process. */
const ORIGIN = 'http://localhost';

export interface Renderer {
  /** Returns a PNG of the root element of `markup`. */
  renderImage(markup: string): Promise<Buffer>;
  renderPdf(markup: string, title: string): Promise<Buffer>;
  close(): Promise<void>;
}

function readStyleSheet(name: string): string {
  return `<style>${readFileSync(path.join(STYLE_DIRECTORY, `${name}.css`), 'utf8')}</style>`;
}

/** Returns the HTML of `element` with its style sheets, which is all that its rendering depends on. */
export function createMarkup(element: ReactElement, styleSheetNames: string[]): string {
  return styleSheetNames.map(readStyleSheet).join('') + renderToStaticMarkup(<main>{element}</main>);
}

/** Opens one Chromium page, so that the fonts load once. Calls on a renderer must not overlap. */
export async function createRenderer(): Promise<Renderer> {
  const executablePath = String(await runCommand('which', ['chromium'])).trim();
  const browser = await chromium.launch({ executablePath, args: ['--font-render-hinting=none'] });
  const page = await browser.newPage({ viewport: { width: 960, height: 960 } });
  const emptyPageHtml = `<!doctype html><html lang="zh-TW"><meta charset="utf-8">${readStyleSheet('base')}<body>`;
  await page.route(`${ORIGIN}/*/**`, async (route) =>
    route.fulfill({ body: await loadPageAsset(new URL(route.request().url()).pathname) }),
  );
  await page.route(`${ORIGIN}/`, (route) => route.fulfill({ contentType: 'text/html', body: emptyPageHtml }));
  await page.goto(ORIGIN);

  function loadMarkup(markup: string, title: string) {
    return page.evaluate(
      async (content) => {
        document.title = content.title;
        document.body.innerHTML = content.markup;
        await Promise.all(Array.from(document.fonts, (font) => font.load()));
        await Promise.all(Array.from(document.images, (image) => image.decode()));
      },
      { markup, title },
    );
  }

  return {
    async renderImage(markup) {
      await loadMarkup(markup, '');
      const clip = await page.locator('main > *').boundingBox();
      if (clip === null) throw new Error('The root element of markup is not visible.');
      return page.screenshot({ clip });
    },
    async renderPdf(markup, title) {
      await loadMarkup(markup, title);
      return page.pdf({ preferCSSPageSize: true, printBackground: true });
    },
    close: () => browser.close(),
  };
}
