import { getMediaRequirement } from '@/domain/media/getMediaRequirement';
import type { MediaGrant } from '@/domain/media/getMediaUrlCallable';
import { hasAccess } from '@/domain/subscription/subscription';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/duration';

import type { Caller } from '../core/createCallable';
import type { FunctionDependencies } from '../core/FunctionDependencies';
import { readSubscription } from '../core/guards';

const URL_LIFETIME_MS = 30 * MINUTE_MS;

/** Returns those of `ownerPaths` whose paid media `uid` may read now. */
async function findReadableOwners(
  { firestore, getNow }: FunctionDependencies,
  uid: string,
  ownerPaths: Set<string>,
): Promise<Set<string>> {
  if (ownerPaths.size === 0) return new Set();
  const references = [...ownerPaths].map((ownerPath) => firestore.doc(ownerPath));
  const [subscription, owners] = await Promise.all([
    readSubscription(firestore, uid),
    firestore.getAll(...references, { fieldMask: ['isPublished'] }),
  ]);
  if (!hasAccess(subscription, getNow())) return new Set();
  return new Set(owners.filter((owner) => owner.get('isPublished') === true).map((owner) => owner.ref.path));
}

/** Returns one grant per key, in the order of `keys`. */
export async function grantMediaUrls(
  dependencies: FunctionDependencies,
  keys: readonly string[],
  caller: Caller,
): Promise<MediaGrant[]> {
  const requests = keys.map((key) => ({ key, ...getMediaRequirement(key, caller) }));
  const ownerPaths = requests.flatMap((request) =>
    request.kind === 'subscription' ? request.ownerPath : [],
  );
  const readableOwners = await findReadableOwners(dependencies, caller.uid, new Set(ownerPaths));
  const expiresAt = dependencies.getNow() + URL_LIFETIME_MS;

  return Promise.all(
    requests.map(async (request): Promise<MediaGrant> => {
      const isAllowed =
        request.kind === 'subscription' ? readableOwners.has(request.ownerPath) : request.kind === 'none';
      if (!isAllowed) return { status: 'denied' };
      const url = await dependencies.objectStorage.createReadUrl(request.key, URL_LIFETIME_MS / SECOND_MS);
      return { status: 'granted', url, expiresAt };
    }),
  );
}
