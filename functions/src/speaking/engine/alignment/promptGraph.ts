import type { PromptWord } from '../lexicon/parsePrompt';
import type { Pronunciation } from '../lexicon/pronunciations';
import { getContinuationState, getEntryState, getPhoneUnit, STATE_COUNT } from '../Posteriorgram';
import type { Arc, GraphNode } from './viterbi';

/** Emission columns that follow those of the states. */
export const GAP_EMISSION = STATE_COUNT;
export const WILDCARD_EMISSION = STATE_COUNT + 1;

/** The log weight of omitting a word, for each phone of its first pronunciation. */
const OMISSION_LOG_WEIGHT = -8;

/** The nodes, `firstIndex` to `lastIndex` inclusive, that consume the frames of one phone or unknown word. */
export interface NodeSpan {
  firstIndex: number;
  lastIndex: number;
}

export interface WordNodes extends NodeSpan {
  /** [pronunciation index][phone index] */
  phoneSpans: NodeSpan[][];
}

interface PromptGraph {
  nodes: GraphNode[];
  words: WordNodes[];
}

function createArc(sourceIndex: number, logWeight = 0): Arc {
  return { sourceIndex, logWeight };
}

/** Builds the graph of all readings of a prompt: any pronunciation, optional gaps and omitted words. */
export function buildPromptGraph(promptWords: readonly PromptWord[]): PromptGraph {
  const nodes: GraphNode[] = [{ emissionIndex: null, incomingArcs: [] }];
  appendOptionalGap(nodes);
  const words = promptWords.map((word) => {
    const wordNodes = appendWord(nodes, word);
    appendOptionalGap(nodes);
    return wordNodes;
  });
  return { nodes, words };
}

/** Appends a node that consumes one or more frames, and returns its index. */
function appendLoop(nodes: GraphNode[], emissionIndex: number, sourceIndex: number): number {
  return nodes.push({ emissionIndex, incomingArcs: [createArc(sourceIndex), createArc(nodes.length)] }) - 1;
}

function appendOptionalGap(nodes: GraphNode[]): void {
  const startIndex = nodes.length - 1;
  const gapIndex = appendLoop(nodes, GAP_EMISSION, startIndex);
  nodes.push({ emissionIndex: null, incomingArcs: [createArc(startIndex), createArc(gapIndex)] });
}

function appendWord(nodes: GraphNode[], { pronunciations }: PromptWord): WordNodes {
  const startIndex = nodes.length - 1;
  const endArcs = [createArc(startIndex, OMISSION_LOG_WEIGHT * (pronunciations[0]?.length ?? 1))];
  if (pronunciations.length === 0) endArcs.push(createArc(appendLoop(nodes, WILDCARD_EMISSION, startIndex)));

  const phoneSpans = pronunciations.map((pronunciation) => {
    const spans = appendPronunciation(nodes, pronunciation, startIndex);
    endArcs.push(createArc(nodes.length - 2), createArc(nodes.length - 1));
    return spans;
  });
  const lastIndex = nodes.length - 1;
  nodes.push({ emissionIndex: null, incomingArcs: endArcs });
  return { firstIndex: startIndex + 1, lastIndex, phoneSpans };
}

/** Appends, for each phone, an entry node that consumes one frame and an optional continuation loop. */
function appendPronunciation(
  nodes: GraphNode[],
  pronunciation: Pronunciation,
  startIndex: number,
): NodeSpan[] {
  let incomingArcs = [createArc(startIndex)];
  return pronunciation.map(({ phone }) => {
    const unit = getPhoneUnit(phone);
    const firstIndex = nodes.push({ emissionIndex: getEntryState(unit), incomingArcs }) - 1;
    const lastIndex = appendLoop(nodes, getContinuationState(unit), firstIndex);
    incomingArcs = [createArc(firstIndex), createArc(lastIndex)];
    return { firstIndex, lastIndex };
  });
}
