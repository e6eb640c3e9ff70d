export default async function stopTestEmulators(): Promise<void> {
  await globalThis.testEmulators?.stop();
}
