import type { LinearModel, Regressor } from './regression';

/** What one phone looks like when the experts accept it, and how they rate its confusions. */
export interface PhoneProfile {
  meanLogPosterior: number;
  meanLogFrameCount: number;
  /** Predicts the phone's rating from the posteriors of all units in its frames. */
  confusion: LinearModel;
}

/** The weights that `npm run speech:train` computes for one recognizer. */
export interface ScoringModel {
  /** By ARPAbet phone. */
  phoneProfiles: Record<string, PhoneProfile>;
  /** The regressors predict expert ratings, scaled to 0–1. */
  phone: Regressor;
  word: Regressor;
  total: Regressor;
  accuracy: Regressor;
  fluency: Regressor;
  /** Predicts 1 for a reading of the prompt and 0 for other speech. */
  match: Regressor;
}
