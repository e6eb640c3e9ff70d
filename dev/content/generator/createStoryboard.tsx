import type { ReactElement } from 'react';

import type { Sentence } from './parseScript';
import type { VideoSource, WordSource } from './sourceSchemas';
import { CardScene } from './templates/CardScene';
import { LandscapeScene } from './templates/LandscapeScene';
import { FocusScene, NumberScene, TalkScene, TitleScene, WordScene } from './templates/TextScenes';

/** A run of sentences with the frames that are shown, in turn, while they are read. */
export interface Shot {
  frames: ReactElement[];
  sentences: (Sentence & { isRepeated?: boolean })[];
}

const REPEAT_INSTRUCTION: Sentence = {
  en: 'Now listen and repeat the key words.',
  zh: '現在請聽重點單字，並跟著念。',
  voice: 'female',
};

function createScriptShots({ script, color }: VideoSource): Shot[] {
  return script.flat().map(({ layout, sentences, ...scene }) => {
    const props = { ...scene, color, caption: scene.caption.replaceAll("'", '’') };
    switch (layout) {
      case 'focus':
        return { sentences, frames: [<FocusScene key={0} {...props} />] };
      case 'number':
        return { sentences, frames: [<NumberScene key={0} {...props} />] };
      case 'talk':
        return { sentences, frames: [<TalkScene key={0} {...props} />] };
      case 'list':
      case 'steps':
        return {
          sentences,
          frames: scene.pictures.map((_, index) => (
            <CardScene key={index} {...props} isSequence={layout === 'steps'} visibleCount={index + 1} />
          )),
        };
      default:
        return { sentences, frames: [<LandscapeScene key={0} {...props} backdrop={layout} />] };
    }
  });
}

function createWordShots({ color }: VideoSource, words: WordSource[]): Shot[] {
  return words.map((word, index) => ({
    frames: [<WordScene key={0} word={word} color={color} />],
    sentences: [
      ...(index === 0 ? [REPEAT_INSTRUCTION] : []),
      { en: word.term, zh: word.zh, voice: 'female', isRepeated: true },
    ],
  }));
}

/** Returns the shots of a video: its title, its script, then `words` to repeat. */
export function createStoryboard(video: VideoSource, words: WordSource[]): Shot[] {
  const titleShot: Shot = {
    frames: [<TitleScene key={0} artwork={video} />],
    sentences: [{ ...video.title, voice: 'female' }],
  };
  return [titleShot, ...createScriptShots(video), ...createWordShots(video, words)];
}
