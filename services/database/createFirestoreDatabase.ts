import {
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  type Firestore,
} from 'firebase/firestore';

import type { Connectivity } from '@/services/connectivity/Connectivity';
import { convertToAppError, sendRequest } from '@/services/firebase/firebaseErrors';
import { logError } from '@/services/logError';

import { createWriteSender } from './createWriteSender';
import type { Database } from './Database';
import { convertToFirestoreQuery, convertToStoredDocument } from './firestoreConversion';

export function createFirestoreDatabase(firestore: Firestore, connectivity: Connectivity): Database {
  // On phones the SDK does not observe the network, and would wait out a backoff of up to 60 s.
  connectivity.subscribe(({ isOnline }) => {
    const setNetworkState = isOnline ? enableNetwork : disableNetwork;
    setNetworkState(firestore).catch((error) => logError('Switching the Firestore network', error));
  });

  return {
    async getDocument(path) {
      const snapshot = await sendRequest(getDocFromServer(doc(firestore, path)));
      return snapshot.exists() ? convertToStoredDocument(snapshot) : null;
    },
    async listDocuments(query) {
      const snapshot = await sendRequest(getDocsFromServer(convertToFirestoreQuery(firestore, query)));
      return snapshot.docs.map(convertToStoredDocument);
    },
    async countDocuments(query) {
      const snapshot = await sendRequest(getCountFromServer(convertToFirestoreQuery(firestore, query)));
      return snapshot.data().count;
    },
    watchDocument: (path, observer) =>
      onSnapshot(
        doc(firestore, path),
        { includeMetadataChanges: true },
        (snapshot) => {
          // The SDK's memory cache starts empty, so a snapshot from it would report a document as missing.
          if (snapshot.metadata.fromCache) observer.onDisconnect?.();
          else if (!snapshot.metadata.hasPendingWrites) {
            observer.onChange(snapshot.exists() ? convertToStoredDocument(snapshot) : null);
          }
        },
        (error) => observer.onError(convertToAppError(error)),
      ),
    sendWrite: createWriteSender(firestore),
  };
}
