import { z } from 'zod';

import type { S3Configuration } from '../storage/createS3Storage';

const textSchema = z.string().trim().min(1);
const urlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, ''));

const storageSchema = z.object({
  S3_ENDPOINT: urlSchema,
  S3_REGION: textSchema,
  S3_BUCKET: textSchema,
  S3_ACCESS_KEY_ID: textSchema,
  S3_SECRET_ACCESS_KEY: textSchema,
});

const environmentSchema = storageSchema.extend({
  APPLICATION_ID: textSchema,
  APP_STORE_API_URL: urlSchema.default('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_API_URL: urlSchema.optional(),
  APP_STORE_ISSUER_ID: textSchema,
  APP_STORE_KEY_ID: textSchema,
  APP_STORE_PRIVATE_KEY: textSchema,
  APP_STORE_ROOT_CERTIFICATE: z.base64(),
  GOOGLE_PLAY_API_URL: urlSchema.default('https://androidpublisher.googleapis.com'),
  GOOGLE_PLAY_PUSH_SERVICE_ACCOUNT: z.email(),
  GOOGLE_PLAY_PUSH_AUDIENCE: textSchema,
  APNS_URL: urlSchema.default('https://api.push.apple.com'),
  APNS_TEAM_ID: textSchema,
  APNS_KEY_ID: textSchema,
  APNS_PRIVATE_KEY: textSchema,
});
export type Environment = z.infer<typeof environmentSchema>;

/** The variables that Secret Manager supplies. The others come from functions/.env. */
export const SECRET_NAMES = ['S3_SECRET_ACCESS_KEY', 'APP_STORE_PRIVATE_KEY', 'APNS_PRIVATE_KEY'];

export const REQUIRED_PARAMETER_NAMES = Object.entries(environmentSchema.shape)
  .filter(([name, schema]) => !schema.safeParse(undefined).success && !SECRET_NAMES.includes(name))
  .map(([name]) => name);

type Variables = Record<string, string | undefined>;

/** Throws an error that names every variable that is missing or invalid, and none of their values. */
function parseVariables<T>(schema: z.ZodType<T>, variables: Variables): T {
  const setVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = schema.safeParse(setVariables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path: [name], message }) =>
    String(name) in setVariables ? `${String(name)} is invalid (${message})` : `${String(name)} is missing`,
  );
  throw new Error(`Configuration error: ${problems.join('; ')}. See docs/deployment.md.`);
}

export function readEnvironment(variables: Variables): Environment {
  return parseVariables(environmentSchema, variables);
}

export function readS3Configuration(variables: Variables): S3Configuration {
  const storage = parseVariables(storageSchema, variables);
  return {
    endpoint: storage.S3_ENDPOINT,
    region: storage.S3_REGION,
    bucket: storage.S3_BUCKET,
    accessKeyId: storage.S3_ACCESS_KEY_ID,
    secretAccessKey: storage.S3_SECRET_ACCESS_KEY,
  };
}
