const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;

/** Uses decimal units, as the storage settings of iOS and Android do. */
export function formatFileSize(byteCount: number): string {
  return byteCount < MEGABYTE
    ? `${Math.round(byteCount / KILOBYTE)} KB`
    : `${(byteCount / MEGABYTE).toFixed(1)} MB`;
}
