import { z } from 'zod';

/** An id that is safe as a Firestore document id, a URL segment and a storage key segment. */
export const identifierSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);
