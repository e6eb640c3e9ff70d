import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

/** Returns the parsed contents of a UTF-8 JSON file, or why it has none. */
export async function readJsonFile(filePath: string): Promise<{ value: unknown } | { problem: string }> {
  if (!existsSync(filePath)) return { problem: 'The file does not exist.' };
  const text = new TextDecoder().decode(await readFile(filePath));
  if (/[\uFFFD\0]/.test(text))
    return { problem: 'The file is not UTF-8 (Big5 or UTF-16?). Save it as UTF-8.' };
  try {
    return { value: JSON.parse(text) };
  } catch (error) {
    // The message quotes the text around the error, line breaks included.
    const cause = (error as SyntaxError).message.replace(/\s+/g, ' ');
    return { problem: `Expected JSON, without comments or trailing commas. ${cause}` };
  }
}
