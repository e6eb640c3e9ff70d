import path from 'node:path';

import type { Decoder, Segment } from 'soundswallower';

import { SAMPLE_RATE } from '@/domain/speaking/recordingLimits';
import type { Pronunciation } from '@/functions/src/speaking/engine/lexicon/pronunciations';

/** `compallsen` makes acoustic scores comparable between grammars. Wider beams stall the search. */
const DECODER_CONFIG = {
  samprate: SAMPLE_RATE,
  compallsen: true,
  beam: 1e-80,
  pbeam: 1e-80,
  wbeam: 1e-60,
  loglevel: 'FATAL',
};
const INT16_SCALE = 32_768;

/** Decodes recordings against JSGF grammars with SoundSwallower. */
export class SphinxDecoder {
  private constructor(private readonly decoder: Decoder) {}

  static async load(): Promise<SphinxDecoder> {
    const { default: createModule } = await import('soundswallower');
    const modelBase = path.join(path.dirname(require.resolve('soundswallower')), 'model');
    const soundSwallower = await createModule({ modelBase } as object);
    const decoder = new soundSwallower.Decoder(DECODER_CONFIG);
    await decoder.initialize();
    return new SphinxDecoder(decoder);
  }

  /** Adds `pronunciation` to the decoder's dictionary and returns its token for use in a grammar. */
  defineToken(pronunciation: Pick<Pronunciation[number], 'phone'>[]): string {
    const phones = pronunciation.map(({ phone }) => phone);
    const token = `_${phones.join('_')}`;
    if (!this.decoder.lookup_word(token)) this.decoder.add_words([token, phones.join(' ')]);
    return token;
  }

  /** Returns the tokens of the best path through the JSGF expression `rule`; none if no path fits. */
  recognizeTokens(samples: Int16Array, rule: string): Segment[] {
    this.decoder.set_grammar(`#JSGF V1.0; grammar speech; public <speech> = ${rule};`);
    this.decode(samples);
    if (!this.decoder.get_text()) return [];
    return (this.decoder.get_alignment().w ?? []).filter((segment) => segment.t.startsWith('_'));
  }

  /** Returns the phones and silences of `tokens`; none if they do not fit the recording. */
  alignPhones(samples: Int16Array, tokens: string[]): Segment[] {
    if (tokens.length === 0) return [];
    this.decoder.set_align_text(tokens.join(' '));
    this.decode(samples);
    if (!this.decoder.get_text()) return [];
    return (this.decoder.get_alignment({ align_level: 1 }).w ?? []).flatMap((word) => word.w ?? []);
  }

  private decode(samples: Int16Array): void {
    this.decoder.start();
    this.decoder.process_audio(
      Float32Array.from(samples, (sample) => sample / INT16_SCALE),
      false,
      true,
    );
    this.decoder.stop();
  }
}
