export async function readImageDataUri(uri: string): Promise<string> {
  return `data:,${uri}`;
}
