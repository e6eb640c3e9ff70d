import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

/** An issue's message is one of these codes, which the form translates. */
export type CredentialIssue = 'emailRequired' | 'emailInvalid' | 'passwordRequired' | 'passwordTooShort';

function getIssue(code: CredentialIssue) {
  return { error: code };
}

/** Accepts an address as a Chinese keyboard types it: full-width characters, "。" for a dot, spaces around. */
const emailSchema = z
  .string()
  .overwrite((text) => text.normalize('NFKC').replaceAll('。', '.'))
  .trim()
  .toLowerCase()
  .min(1, getIssue('emailRequired'))
  .pipe(z.email(getIssue('emailInvalid')));

export const passwordResetSchema = z.object({ email: emailSchema });

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, getIssue('passwordRequired')),
});
export type Credentials = z.infer<typeof signInSchema>;

export const registrationSchema = signInSchema.extend({
  password: z.string().min(MIN_PASSWORD_LENGTH, getIssue('passwordTooShort')),
});
