import { readConfiguration } from './readConfiguration';

test('every missing variable is named', () => {
  expect(readConfiguration).toThrow(/EXPO_PUBLIC_FIREBASE_API_KEY.*EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID/);
});
