import { AppError } from '@/domain/AppError';
import { SECOND_MS } from '@/domain/time/duration';

const TIMEOUT_MS = 15 * SECOND_MS;

/** What the stores answer for an id that is malformed, unknown or too old. */
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

/** Returns the JSON at `url` of a store's API. Rejects with `purchaseRefused` or `storeUnavailable`. */
export async function fetchFromStore(url: string, bearerToken: string): Promise<unknown> {
  const { host } = new URL(url);
  const response = await fetch(url, {
    headers: { Authorization: `Bearer ${bearerToken}` },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch((cause) => {
    throw new AppError('storeUnavailable', `The request to ${host} failed.`, { cause });
  });
  if (response.ok) return response.json();

  const code = UNKNOWN_PURCHASE_STATUSES.includes(response.status) ? 'purchaseRefused' : 'storeUnavailable';
  throw new AppError(code, `${host} responded with status ${response.status}.`, {
    cause: await response.text(),
  });
}
