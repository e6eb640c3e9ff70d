/** The zero crossings of the sinc on each side of a filter. More would sharpen the cutoff and cost time. */
const ZERO_CROSSING_COUNT = 8;
const MAX_SAMPLE_VALUE = 0x7fff;

function computeGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : computeGreatestCommonDivisor(second, first % second);
}

/** Returns a Hann-windowed sinc that is centered `offset` samples after the tap at `radius`. */
function createFilter(radius: number, offset: number, cutoff: number): Float32Array {
  return Float32Array.from({ length: 2 * radius + 1 }, (_, tapIndex) => {
    const angle = Math.PI * cutoff * (tapIndex - radius - offset);
    if (Math.abs(angle) >= Math.PI * ZERO_CROSSING_COUNT) return 0;
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    return cutoff * sinc * (0.5 + 0.5 * Math.cos(angle / ZERO_CROSSING_COUNT));
  });
}

/**
 * Converts mono `samples` between two integer rates. A polyphase filter computes only the output samples,
 * whereas wavefile's `toSampleRate` filters every input sample twice.
 */
export function resampleAudio(samples: Int16Array, inputRate: number, outputRate: number): Int16Array {
  if (inputRate === outputRate) return samples;
  const cutoff = Math.min(1, outputRate / inputRate);
  const radius = Math.ceil(ZERO_CROSSING_COUNT / cutoff);
  const phaseCount = outputRate / computeGreatestCommonDivisor(inputRate, outputRate);
  const paddedSamples = new Int16Array(samples.length + 2 * radius);
  paddedSamples.set(samples, radius);
  const output = new Int16Array(Math.floor((samples.length * outputRate) / inputRate));

  for (let phase = 0; phase < phaseCount; phase++) {
    const filter = createFilter(radius, ((phase * inputRate) % outputRate) / outputRate, cutoff);
    for (let outputIndex = phase; outputIndex < output.length; outputIndex += phaseCount) {
      const startIndex = Math.floor((outputIndex * inputRate) / outputRate);
      let sum = 0;
      for (let tapIndex = 0; tapIndex < filter.length; tapIndex++) {
        sum += (filter[tapIndex] ?? 0) * (paddedSamples[startIndex + tapIndex] ?? 0);
      }
      output[outputIndex] = Math.max(-MAX_SAMPLE_VALUE, Math.min(MAX_SAMPLE_VALUE, Math.round(sum)));
    }
  }
  return output;
}
