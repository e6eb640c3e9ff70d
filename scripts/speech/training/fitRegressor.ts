import {
  type Features,
  predictLinear,
  type Regressor,
} from '@/functions/src/speaking/engine/scoring/regression';

import { fitLinearModel } from './fitLinearModel';
import { type BoostingOptions, fitTrees } from './fitTrees';

interface Example {
  features: Features;
  target: number;
}

export interface RegressorOptions extends BoostingOptions {
  linearPenalty: number;
}

export function fitRegressor(examples: readonly Example[], options: RegressorOptions): Regressor {
  const rows = examples.map((example) => Object.values(example.features));
  const targets = examples.map((example) => example.target);
  const linear = fitLinearModel(rows, targets, options.linearPenalty);
  const residuals = rows.map((row, index) => (targets[index] ?? 0) - predictLinear(linear, row));
  return {
    featureNames: Object.keys(examples[0]?.features ?? {}),
    linear,
    trees: fitTrees(rows, residuals, options),
  };
}
