import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { HOUR_MS } from '@/domain/time/duration';
import { setUpRules, type Role } from '@/tests/support/setUpRules';

const rules = setUpRules();

const OTHER_ROLES: Role[] = ['otherUser', 'nonSubscriber', 'signedOut'];
const ESSAY_PATH = 'users/owner/essays/a';
const ATTEMPT_PATH = 'users/owner/translationAttempts/a';
const draft = {
  promptId: null,
  title: '',
  prompt: '',
  text: 'I go.',
  wordCount: 2,
  previousEssayId: null,
  updatedAt: Date.now() - HOUR_MS,
};

const editText = () => rules.getClient('owner').merge(ESSAY_PATH, { text: 'I went.', updatedAt: Date.now() });

describe.each([ESSAY_PATH, ATTEMPT_PATH])('%s', (path) => {
  beforeEach(() => rules.writeDocument(path, draft));

  test('the owner reads it', () => assertSucceeds(rules.getClient('owner').get(path)));
  test('the owner deletes it', () => assertSucceeds(rules.getClient('owner').deleteWithMarker(path)));
  test.each(OTHER_ROLES)('%s cannot read it', (role) => assertFails(rules.getClient(role).get(path)));
  test.each(OTHER_ROLES)('%s cannot write it', (role) =>
    assertFails(rules.getClient(role).merge(path, draft)),
  );
  test.each(OTHER_ROLES)('%s cannot delete it', (role) =>
    assertFails(rules.getClient(role).deleteWithMarker(path)),
  );
});

test('the owner cannot write a translation attempt', () =>
  assertFails(rules.getClient('owner').merge(ATTEMPT_PATH, { verdict: 'correct', updatedAt: Date.now() })));

describe('essays', () => {
  test('the owner creates a draft', () => assertSucceeds(rules.getClient('owner').merge(ESSAY_PATH, draft)));

  test('a draft can be saved after access has ended', () =>
    assertSucceeds(rules.getClient('expiredUser').merge('users/expiredUser/essays/a', draft)));

  test.each([{ band: 6 }, { status: 'graded' }, { feedback: {} }, { quotaDate: '2027-01-10' }])(
    'the owner cannot write %j',
    (serverFields) => assertFails(rules.getClient('owner').merge(ESSAY_PATH, { ...draft, ...serverFields })),
  );

  test('a draft over 50,000 characters is refused', () =>
    assertFails(rules.getClient('owner').merge(ESSAY_PATH, { ...draft, text: 'a'.repeat(50_001) })));

  test.each([{ status: 'failed' }, { status: 'grading', gradingDeadlineAt: Date.now() - HOUR_MS }])(
    'the text is editable with %j',
    async (serverFields) => {
      await rules.writeDocument(ESSAY_PATH, { ...draft, ...serverFields });
      await assertSucceeds(editText());
    },
  );

  test.each([{ status: 'graded' }, { status: 'grading', gradingDeadlineAt: Date.now() + HOUR_MS }])(
    'the text is fixed with %j',
    async (serverFields) => {
      await rules.writeDocument(ESSAY_PATH, { ...draft, ...serverFields });
      await assertFails(editText());
    },
  );
});
