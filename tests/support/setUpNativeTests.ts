import '@testing-library/react-native/dont-cleanup-after-each';

import { notifyManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { unindexedQueries } from './firestoreIndexes';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({ useLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: async () => true, hide: () => undefined }));
jest.mock('expo-file-system', () => require('./fakeFileSystem').fileSystemModule);
jest.mock('expo-image', () => {
  const { Image, View } = require('react-native');
  const ExpoImage = (props: { alt?: string }) =>
    require('react').createElement(props.alt ? Image : View, props);
  return {
    Image: Object.assign(ExpoImage, {
      getCachePathAsync: async () => null,
      clearMemoryCache: async () => true,
      clearDiskCache: async () => true,
    }),
  };
});

// A loaded machine needs longer than the default second to render the first screen.
configure({ asyncUtilTimeout: 15_000 });

// Queries resolve outside any event, so their renders are wrapped as an event's would be.
notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(() => {
  AppState.currentState = 'active';
  require('./fakeFileSystem').fakeFileSystem.reset();
  require('expo-notifications').notificationCenter.reset();
});

// The library's own cleanup first yields outside act, where the timers of lists and tabs would update them.
afterEach(() => cleanupAsync());

// A query that is listed here needs an entry in firestore.indexes.json.
afterEach(() => expect(unindexedQueries.splice(0)).toEqual([]));
