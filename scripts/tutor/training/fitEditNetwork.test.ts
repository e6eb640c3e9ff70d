import { range } from 'd3-array';
import { randomLcg } from 'd3-random';

import { EditClassifier, KEEP_LABEL } from '@/functions/src/writing/engine/model/EditClassifier';

import { fitEditNetwork } from './fitEditNetwork';

const FEATURES = ['singular subject', 'plural subject', 'singular verb', 'plural verb'];
const LABELS = [KEEP_LABEL, 'agree'];

it('learns a label that depends on a combination of features', () => {
  const pairs = range(4000).map((index) => [index % 2, (index >> 1) % 2] as const);
  const samples = {
    featureIds: Uint16Array.from(pairs.flatMap(([subject, verb]) => [subject, verb + 2])),
    offsets: range(0, pairs.length * 2 + 1, 2),
    labelIds: pairs.map(([subject, verb]) => Number(subject !== verb)),
  };

  const network = fitEditNetwork(
    samples,
    { featureCount: FEATURES.length, labelCount: LABELS.length },
    randomLcg(1),
  );

  const classifier = new EditClassifier({ ...network, features: FEATURES, labels: LABELS });
  const predictLabels = (...features: string[]) =>
    classifier.predictEdits(features, 0).map(({ label }) => label);
  expect([
    predictLabels('singular subject', 'plural verb'),
    predictLabels('plural subject', 'singular verb'),
    predictLabels('singular subject', 'singular verb'),
    predictLabels('plural subject', 'plural verb'),
  ]).toEqual([['agree'], ['agree'], [], []]);
});
