import { registrationSchema, signInSchema } from './credentials';

it.each([' Mei@Example.com\n', 'ｍｅｉ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'mei@example。com\u3000'])(
  'reads the email %j as mei@example.com',
  (email) => {
    expect(signInSchema.parse({ email, password: 'x' }).email).toBe('mei@example.com');
  },
);

it.each([
  ['  ', 'emailRequired'],
  ['mei@example', 'emailInvalid'],
  ['mei lin@example.com', 'emailInvalid'],
])('refuses the email %j as %s', (email, issue) => {
  expect(signInSchema.safeParse({ email, password: 'x' }).error?.issues[0]?.message).toBe(issue);
});

it('keeps a password exactly as typed', () => {
  const password = ' Ｐａｓｓ word ';
  expect(registrationSchema.parse({ email: 'mei@example.com', password }).password).toBe(password);
});
