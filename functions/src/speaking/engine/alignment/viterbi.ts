export interface Arc {
  sourceIndex: number;
  logWeight: number;
}

export interface GraphNode {
  /** The column of the emission scores that the node consumes a frame with; null if it consumes none. */
  emissionIndex: number | null;
  /** A node that consumes no frame may only have arcs from nodes with a lower index. */
  incomingArcs: Arc[];
}

interface Path {
  logScore: number;
  /** The index of the node that consumes each frame. */
  nodeIndices: number[];
}

/** Finds the best path from the first node to the last. `emissions` is [frame][emission index]. */
export function findBestPath(nodes: readonly GraphNode[], emissions: readonly Float32Array[]): Path {
  // Step 0 precedes the first frame, and step n follows frame n - 1.
  const backpointers = new Int32Array((emissions.length + 1) * nodes.length);
  let previousScores = new Float64Array(nodes.length).fill(-Infinity);
  let scores = new Float64Array(nodes.length);

  for (let step = 0; step <= emissions.length; step++) {
    const frameEmissions = emissions[step - 1];
    nodes.forEach(({ emissionIndex, incomingArcs }, nodeIndex) => {
      const sourceScores = emissionIndex === null ? scores : previousScores;
      let bestScore = step === 0 && nodeIndex === 0 ? 0 : -Infinity;
      for (const { sourceIndex, logWeight } of incomingArcs) {
        const score = (sourceScores[sourceIndex] ?? -Infinity) + logWeight;
        if (score > bestScore) {
          bestScore = score;
          backpointers[step * nodes.length + nodeIndex] = sourceIndex;
        }
      }
      scores[nodeIndex] = bestScore + (emissionIndex === null ? 0 : (frameEmissions?.[emissionIndex] ?? 0));
    });
    [previousScores, scores] = [scores, previousScores];
  }

  const logScore = previousScores.at(-1) ?? -Infinity;
  if (logScore === -Infinity) throw new Error(`The graph has no path of ${emissions.length} frames.`);
  return { logScore, nodeIndices: traceBack(nodes, backpointers, emissions.length) };
}

function traceBack(nodes: readonly GraphNode[], backpointers: Int32Array, frameCount: number): number[] {
  const nodeIndices: number[] = [];
  let nodeIndex = nodes.length - 1;
  while (nodeIndices.length < frameCount) {
    const step = frameCount - nodeIndices.length;
    if (nodes[nodeIndex]?.emissionIndex !== null) nodeIndices.push(nodeIndex);
    nodeIndex = backpointers[step * nodes.length + nodeIndex] ?? 0;
  }
  return nodeIndices.reverse();
}
