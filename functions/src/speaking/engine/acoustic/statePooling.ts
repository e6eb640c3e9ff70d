import * as tf from '@tensorflow/tfjs-core';

import {
  FIRST_PHONE_UNIT,
  getContinuationState,
  getEntryState,
  NOISE_UNIT,
  SILENCE_UNIT,
  STATE_COUNT,
} from '../Posteriorgram';
import type { KaldiReader } from './KaldiReader';

const PDF_COUNT = 2192;
const FIRST_NOISE_PHONE_ID = 6;
const FIRST_SPEECH_PHONE_ID = 11;
/** The model has one phone id for each position in a word: begin, end, internal and singleton. */
const IDS_PER_PHONE = 4;

function getModelPhoneUnit(phoneId: number): number {
  if (phoneId < FIRST_NOISE_PHONE_ID) return SILENCE_UNIT;
  if (phoneId < FIRST_SPEECH_PHONE_ID) return NOISE_UNIT;
  return FIRST_PHONE_UNIT + Math.floor((phoneId - FIRST_SPEECH_PHONE_ID) / IDS_PER_PHONE);
}

/** Returns the [pdf, state] matrix that sums the network's context-dependent outputs (pdfs) by state. */
export function readStatePooling(reader: KaldiReader): tf.Tensor2D {
  const pooling = tf.buffer<tf.Rank.R2>([PDF_COUNT, STATE_COUNT]);
  const tupleCount = reader.seek('<Tuples>').readInteger();
  for (let tupleIndex = 0; tupleIndex < tupleCount; tupleIndex++) {
    const unit = getModelPhoneUnit(reader.readInteger());
    reader.readInteger(); // The HMM state index, which is always 0 in this model.
    pooling.set(1, reader.readInteger(), getEntryState(unit));
    pooling.set(1, reader.readInteger(), getContinuationState(unit));
  }
  // A pdf that several states share is divided equally among them.
  return tf.tidy(() => {
    const memberships = pooling.toTensor();
    return tf.div<tf.Tensor2D>(memberships, tf.sum(memberships, 1, true));
  });
}
