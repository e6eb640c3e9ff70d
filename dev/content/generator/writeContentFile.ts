import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';

/** Writes `content` as the content.json of `itemDirectory`, in the repository's format. */
export async function writeContentFile(itemDirectory: string, content: object): Promise<void> {
  const filepath = path.join(itemDirectory, 'content.json');
  await writeFile(
    filepath,
    await format(JSON.stringify(content), { ...(await resolveConfig(filepath)), filepath }),
  );
}
