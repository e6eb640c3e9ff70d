import { shuffler } from 'd3-array';

import {
  HIDDEN_SIZE,
  runNetwork,
  type EditNetwork,
} from '@/functions/src/writing/engine/model/EditClassifier';

/** Sample `i` has the label `labelIds[i]` and the features from `offsets[i]` to `offsets[i + 1]` in `featureIds`. */
export interface EditSamples {
  featureIds: Uint16Array;
  offsets: number[];
  labelIds: number[];
}

interface NetworkShape {
  featureCount: number;
  labelCount: number;
}

const EPOCH_COUNT = 2;
const INPUT_LEARNING_RATE = 0.8;
const OUTPUT_LEARNING_RATE = 0.006;
const INITIAL_INPUT_RANGE = 0.02;
const INITIAL_OUTPUT_RANGE = 0.3;
const INITIAL_SQUARED_GRADIENT_SUM = 10;
const FEATURE_DROPOUT = 0.1;

/** Replaces `logits` with the gradient of the cross-entropy loss with respect to them. */
function convertToGradient(logits: Float32Array, expectedLabelId: number): void {
  let maxLogit = -Infinity;
  for (let label = 0; label < logits.length; label += 1) maxLogit = Math.max(maxLogit, logits[label] ?? 0);
  let total = 0;
  for (let label = 0; label < logits.length; label += 1) {
    total += logits[label] = Math.exp((logits[label] ?? 0) - maxLogit);
  }
  for (let label = 0; label < logits.length; label += 1) {
    logits[label] = (logits[label] ?? 0) / total - Number(label === expectedLabelId);
  }
}

/** Updates the output layer, and replaces the activations in `hidden` with their gradient. */
function updateOutputLayer(
  { outputWeights, outputBiases }: EditNetwork,
  hidden: Float32Array,
  gradient: Float32Array,
  learningRate: number,
): void {
  const labelCount = gradient.length;
  for (let label = 0; label < labelCount; label += 1) {
    outputBiases[label] = (outputBiases[label] ?? 0) - learningRate * (gradient[label] ?? 0);
  }
  for (let unit = 0; unit < HIDDEN_SIZE; unit += 1) {
    const step = learningRate * (hidden[unit] ?? 0);
    if (step === 0) continue;
    let unitGradient = 0;
    for (let label = 0, index = unit * labelCount; label < labelCount; label += 1, index += 1) {
      const weight = outputWeights[index] ?? 0;
      unitGradient += weight * (gradient[label] ?? 0);
      outputWeights[index] = weight - step * (gradient[label] ?? 0);
    }
    hidden[unit] = unitGradient;
  }
}

/** AdaGrad with one accumulator for each feature, so that a rare feature takes larger steps. */
function updateInputLayer(
  { inputWeights }: EditNetwork,
  featureIds: number[],
  gradient: Float32Array,
  squaredGradientSums: Float64Array,
  learningRate: number,
): void {
  let squaredNorm = 0;
  for (let unit = 0; unit < HIDDEN_SIZE; unit += 1) squaredNorm += (gradient[unit] ?? 0) ** 2;
  for (const featureId of featureIds) {
    const squaredSum = (squaredGradientSums[featureId] ?? 0) + squaredNorm;
    squaredGradientSums[featureId] = squaredSum;
    const step = learningRate / Math.sqrt(squaredSum);
    for (let unit = 0, index = featureId * HIDDEN_SIZE; unit < HIDDEN_SIZE; unit += 1, index += 1) {
      inputWeights[index] = (inputWeights[index] ?? 0) - step * (gradient[unit] ?? 0);
    }
  }
}

/** Stochastic gradient descent on the cross-entropy, with learning rates that fall linearly to 0. */
export function fitEditNetwork(
  { featureIds, offsets, labelIds }: EditSamples,
  { featureCount, labelCount }: NetworkShape,
  random: () => number,
): EditNetwork {
  const createWeights = (length: number, range: number) =>
    Float32Array.from({ length }, () => (random() - 0.5) * range);
  const network = {
    inputWeights: createWeights(featureCount * HIDDEN_SIZE, INITIAL_INPUT_RANGE),
    outputWeights: createWeights(HIDDEN_SIZE * labelCount, INITIAL_OUTPUT_RANGE),
    outputBiases: new Float32Array(labelCount),
  };
  const [hidden, logits] = [new Float32Array(HIDDEN_SIZE), new Float32Array(labelCount)];
  const squaredGradientSums = new Float64Array(featureCount).fill(INITIAL_SQUARED_GRADIENT_SUM);
  const stepCount = EPOCH_COUNT * labelIds.length;
  let step = 0;
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    for (const sample of shuffler(random)([...labelIds.keys()])) {
      const decay = 1 - step++ / stepCount;
      // The last epoch keeps every feature, so that the activations have the scale that they have in use.
      const dropout = epoch === EPOCH_COUNT - 1 ? 0 : FEATURE_DROPOUT;
      const activeIds: number[] = [];
      for (let index = offsets[sample] ?? 0; index < (offsets[sample + 1] ?? 0); index += 1) {
        if (random() >= dropout) activeIds.push(featureIds[index] ?? 0);
      }
      runNetwork(network, activeIds, hidden, logits);
      convertToGradient(logits, labelIds[sample] ?? 0);
      updateOutputLayer(network, hidden, logits, OUTPUT_LEARNING_RATE * decay);
      updateInputLayer(network, activeIds, hidden, squaredGradientSums, INPUT_LEARNING_RATE * decay);
    }
  }
  return network;
}
