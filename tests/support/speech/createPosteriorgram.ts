import { phoneSchema } from '@/domain/speaking/phone';
import {
  getContinuationState,
  getEntryState,
  getPhoneUnit,
  Posteriorgram,
  SILENCE_UNIT,
  STATE_COUNT,
} from '@/functions/src/speaking/engine/Posteriorgram';

export const FRAMES_PER_SYMBOL = 3;

/** Returns confident posteriors for space-separated ARPAbet phones, where `_` is silence. */
export function createPosteriorgram(symbols: string): Posteriorgram {
  const states = symbols.split(' ').flatMap((symbol) => {
    const unit = symbol === '_' ? SILENCE_UNIT : getPhoneUnit(phoneSchema.parse(symbol));
    return [getEntryState(unit), ...Array<number>(FRAMES_PER_SYMBOL - 1).fill(getContinuationState(unit))];
  });
  const posteriors = new Float32Array(states.length * STATE_COUNT).fill(0.00001);
  states.forEach((state, frame) => (posteriors[frame * STATE_COUNT + state] = 0.9));
  return new Posteriorgram(posteriors);
}
