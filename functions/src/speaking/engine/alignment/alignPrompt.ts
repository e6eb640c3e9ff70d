import type { PromptWord } from '../lexicon/parsePrompt';
import type { StressedPhone } from '../lexicon/pronunciations';
import { NOISE_UNIT, type Posteriorgram, SILENCE_UNIT, STATE_COUNT } from '../Posteriorgram';
import { createRange } from '../statistics';
import {
  buildPromptGraph,
  GAP_EMISSION,
  type NodeSpan,
  WILDCARD_EMISSION,
  type WordNodes,
} from './promptGraph';
import { findBestPath } from './viterbi';

/** The log weight of a frame of speech between words, such as a hesitation or a repetition. */
const INSERTION_LOG_WEIGHT = -6;
/** The log weight of a frame of a word that has no dictionary pronunciation. */
const WILDCARD_LOG_WEIGHT = -2.5;

/** `endFrame` is exclusive. An omitted word and its phones have empty segments. */
export interface Segment {
  startFrame: number;
  endFrame: number;
}

export type AlignedPhone = StressedPhone & Segment;

export interface AlignedWord extends Segment {
  text: string;
  /** Empty when the word has no dictionary pronunciation. */
  phones: AlignedPhone[];
}

export interface Alignment {
  logScore: number;
  words: AlignedWord[];
}

/** Finds the frames in which each phone of the prompt was most probably spoken. */
export function alignPrompt(posteriorgram: Posteriorgram, promptWords: readonly PromptWord[]): Alignment {
  const graph = buildPromptGraph(promptWords);
  const { logScore, nodeIndices } = findBestPath(graph.nodes, computeEmissions(posteriorgram));
  const words = graph.words.map((wordNodes, index) =>
    readWord(nodeIndices, wordNodes, promptWords[index] as PromptWord),
  );
  return { logScore, words };
}

function computeEmissions(posteriorgram: Posteriorgram): Float32Array[] {
  return createRange(0, posteriorgram.frameCount).map((frame) => {
    const emissions = new Float32Array(WILDCARD_EMISSION + 1);
    for (let state = 0; state < STATE_COUNT; state++) {
      emissions[state] = posteriorgram.getStateLogPosterior(frame, state);
    }
    emissions[GAP_EMISSION] = Math.max(
      posteriorgram.getUnitLogPosterior(frame, SILENCE_UNIT),
      posteriorgram.getUnitLogPosterior(frame, NOISE_UNIT),
      INSERTION_LOG_WEIGHT,
    );
    emissions[WILDCARD_EMISSION] = WILDCARD_LOG_WEIGHT;
    return emissions;
  });
}

/** Node indices never decrease along a path, so the frames of a span are contiguous. */
function findSegment(nodeIndices: number[], { firstIndex, lastIndex }: NodeSpan): Segment {
  const findFirstFrame = (minNodeIndex: number) => {
    const frame = nodeIndices.findIndex((nodeIndex) => nodeIndex >= minNodeIndex);
    return frame < 0 ? nodeIndices.length : frame;
  };
  return { startFrame: findFirstFrame(firstIndex), endFrame: findFirstFrame(lastIndex + 1) };
}

function readWord(
  nodeIndices: number[],
  wordNodes: WordNodes,
  { text, pronunciations }: PromptWord,
): AlignedWord {
  const variants = wordNodes.phoneSpans.map((spans, variantIndex) =>
    spans.map((span, phoneIndex) => ({
      ...(pronunciations[variantIndex]?.[phoneIndex] as StressedPhone),
      ...findSegment(nodeIndices, span),
    })),
  );
  const spokenVariant = variants.find((phones) => phones.some((phone) => phone.endFrame > phone.startFrame));
  return { text, ...findSegment(nodeIndices, wordNodes), phones: spokenVariant ?? variants[0] ?? [] };
}
