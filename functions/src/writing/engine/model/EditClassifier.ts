/** A network with one hidden layer of rectified units over binary features. Matrices are row-major. */
export interface EditNetwork {
  /** One row of `HIDDEN_SIZE` weights for each feature. */
  inputWeights: Float32Array;
  /** One row of label weights for each hidden unit. */
  outputWeights: Float32Array;
  outputBiases: Float32Array;
}

export interface EditModel extends EditNetwork {
  features: string[];
  labels: string[];
}

export interface EditPrediction {
  label: string;
  /** The natural logarithm of the odds of `label` against `KEEP_LABEL`. */
  logOdds: number;
}

export const HIDDEN_SIZE = 64;
/** The label of a correct token. It is the first of a model's `labels`. */
export const KEEP_LABEL = 'keep';

/** Writes the hidden layer's activations for `featureIds` to `hidden`, and each label's logit to `logits`. */
export function runNetwork(
  { inputWeights, outputWeights, outputBiases }: EditNetwork,
  featureIds: Iterable<number>,
  hidden: Float32Array,
  logits: Float32Array,
): void {
  hidden.fill(0);
  for (const featureId of featureIds) {
    const offset = featureId * HIDDEN_SIZE;
    for (let unit = 0; unit < HIDDEN_SIZE; unit += 1) {
      hidden[unit] = (hidden[unit] ?? 0) + (inputWeights[offset + unit] ?? 0);
    }
  }
  logits.set(outputBiases);
  const labelCount = logits.length;
  for (let unit = 0; unit < HIDDEN_SIZE; unit += 1) {
    const activation = Math.max(0, hidden[unit] ?? 0);
    hidden[unit] = activation;
    if (activation === 0) continue;
    const offset = unit * labelCount;
    for (let label = 0; label < labelCount; label += 1) {
      logits[label] = (logits[label] ?? 0) + activation * (outputWeights[offset + label] ?? 0);
    }
  }
}

/** Predicts the edit that a token needs from the features of its context. */
export class EditClassifier {
  private readonly featureIds: Map<string, number>;
  private readonly hidden = new Float32Array(HIDDEN_SIZE);
  private readonly logits: Float32Array;

  constructor(private readonly model: EditModel) {
    this.featureIds = new Map(model.features.map((feature, featureId) => [feature, featureId]));
    this.logits = new Float32Array(model.labels.length);
  }

  /** The edits whose log odds exceed `minLogOdds`, the most probable first. */
  predictEdits(features: readonly string[], minLogOdds: number): EditPrediction[] {
    const featureIds = features
      .map((feature) => this.featureIds.get(feature))
      .filter((featureId) => featureId !== undefined);
    runNetwork(this.model, featureIds, this.hidden, this.logits);
    const keepLogit = this.logits[0] ?? 0;
    const predictions: EditPrediction[] = [];
    this.model.labels.forEach((label, index) => {
      const logOdds = (this.logits[index] ?? 0) - keepLogit;
      if (index > 0 && logOdds > minLogOdds) predictions.push({ label, logOdds });
    });
    return predictions.sort((first, second) => second.logOdds - first.logOdds);
  }
}
