import { expect, type Locator, type Page } from '@playwright/test';

import { formDictionary } from '@/admin/i18n/form';
import type { Language } from '@/domain/language';

export const DESKTOP = { viewport: { width: 1280, height: 900 }, hasTouch: false };

type ChosenFile = string | { name: string; mimeType: string; buffer: Buffer };

export function createTextFile(name: string, contents: string | Buffer): ChosenFile {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(contents) };
}

export function getGroup(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('group', { name, exact: true });
}

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Presses `button` and answers the file dialog that it opens. */
export async function chooseFile(button: Locator, file: ChosenFile): Promise<void> {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (await fileChooser).setFiles(file);
}

/** Fills the file field named `label`, and waits for the upload. */
export async function uploadFile(
  scope: Page | Locator,
  label: string,
  file: ChosenFile,
  language: Language = 'en',
) {
  const field = getGroup(scope, label);
  await chooseFile(field.getByRole('button').first(), file);
  const fileName = typeof file === 'string' ? file.replace(/.*[\\/]/, '') : file.name;
  await expect(field.getByRole('link', { name: formDictionary[language].openFile(label) })).toContainText(
    fileName,
  );
}

export async function confirmDialog(page: Page, label: string): Promise<void> {
  await getButton(page.getByRole('alertdialog').or(page.getByRole('dialog')).last(), label).click();
}
