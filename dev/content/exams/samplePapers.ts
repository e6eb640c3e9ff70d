import { geptShort } from './papers/geptShort';
import { gsatFull } from './papers/gsatFull';
import { gsatShort } from './papers/gsatShort';
import { juniorShort } from './papers/juniorShort';
import { listeningShort } from './papers/listeningShort';
import { oneMinute } from './papers/oneMinute';
import { toeicShort1 } from './papers/toeicShort1';
import { toeicShort2 } from './papers/toeicShort2';
import { unifiedShort } from './papers/unifiedShort';

/** In the order in which the Exam Bank lists them. */
export const samplePapers = [
  gsatFull,
  gsatShort,
  unifiedShort,
  juniorShort,
  listeningShort,
  toeicShort1,
  toeicShort2,
  geptShort,
  oneMinute,
];
