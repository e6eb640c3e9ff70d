import path from 'node:path';

import {
  publishContentDirectory,
  validateContentDirectory,
  type PublishingDependencies,
} from '@/functions/src/content/directory/publishContentDirectory';
import { readContentDirectory } from '@/functions/src/content/directory/readContentDirectory';

function printItem(name: string, outcome: string, missingWords: string[]): void {
  console.log(`${outcome.padEnd(10)} ${name}`);
  if (missingWords.length > 0)
    console.log(`${''.padEnd(10)} No meaning in the glossary: ${missingWords.join(', ')}`);
}

/** Publishes `contentDirectory`, or only validates it if `isCheckOnly`, and prints each item's outcome. */
export async function runPublishCommand(
  contentDirectory: string,
  isCheckOnly: boolean,
  dependencies: PublishingDependencies,
): Promise<void> {
  // npm runs a script in the repository root, and INIT_CWD is where the command was typed.
  const directory = await readContentDirectory(path.resolve(process.env.INIT_CWD ?? '.', contentDirectory));
  if (isCheckOnly) {
    for (const { item, missingWords } of await validateContentDirectory(directory, dependencies)) {
      printItem(`${item.kind}/${item.contentId}`, 'valid', missingWords);
    }
    return;
  }
  for (const { kind, contentId, outcome, missingWords } of await publishContentDirectory(
    directory,
    dependencies,
  )) {
    printItem(`${kind}/${contentId}`, outcome, missingWords);
  }
}
