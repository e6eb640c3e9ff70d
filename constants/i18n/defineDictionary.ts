export interface Dictionary<Strings> {
  'zh-TW': Strings;
  en: Strings;
}

/** The Chinese entries set the type, so a missing or extra English entry fails to compile. */
export function defineDictionary<Strings>(dictionary: {
  'zh-TW': Strings;
  en: NoInfer<Strings>;
}): Dictionary<Strings> {
  return dictionary;
}

/** Returns "1 lesson" or "2 lessons", for English entries. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
