export async function readFontSource(family: string): Promise<string> {
  return `url(data:,${family})`;
}
