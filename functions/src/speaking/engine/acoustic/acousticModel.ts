import { readFile } from 'node:fs/promises';
import path from 'node:path';

import * as tf from '@tensorflow/tfjs-core';

import { Posteriorgram } from '../Posteriorgram';
import { computeGaussianLogLikelihoods, projectFeatures, readBackgroundModel } from './backgroundModel';
import { initializeTensorBackend } from './initializeTensorBackend';
import { estimateIvector, readIvectorExtractor } from './ivector';
import { KaldiReader } from './KaldiReader';
import { computeMfcc } from './mfcc';
import { computePdfPosteriors, readNetwork } from './network';
import { readStatePooling } from './statePooling';

type AcousticModel = Awaited<ReturnType<typeof loadAcousticModel>>;

export async function loadAcousticModel(modelDirectory: string) {
  const openFile = async (file: string) => new KaldiReader(await readFile(path.join(modelDirectory, file)));
  const [ldaReader, mixtureReader, extractorReader, networkReader] = await Promise.all([
    openFile('ivector/final.mat'),
    openFile('ivector/final.dubm'),
    openFile('ivector/final.ie'),
    openFile('am/final.mdl'),
    initializeTensorBackend(),
  ]);
  return {
    background: readBackgroundModel(ldaReader, mixtureReader),
    extractor: readIvectorExtractor(extractorReader),
    // final.mdl holds the transition model first and the network second.
    statePooling: readStatePooling(networkReader),
    network: readNetwork(networkReader),
  };
}

export function computePosteriorgram(model: AcousticModel, samples: Int16Array): Posteriorgram {
  const posteriors = tf.tidy(() => {
    const mfcc = computeMfcc(samples);
    const gaussianPosteriors = tf.softmax(computeGaussianLogLikelihoods(model.background, mfcc));
    const ivector = estimateIvector(
      model.extractor,
      projectFeatures(model.background, mfcc),
      gaussianPosteriors,
    );
    return tf
      .matMul(computePdfPosteriors(model.network, mfcc, ivector), model.statePooling)
      .dataSync<'float32'>();
  });
  return new Posteriorgram(posteriors);
}
