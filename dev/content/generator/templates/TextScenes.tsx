import type { ReactNode } from 'react';

import type { Artwork, WordSource } from '../sourceSchemas';
import { formatMeaning, formatPhonetics } from './labels';
import { Picture, PictureGroup } from './Picture';

export interface SceneProps {
  caption: string;
  pictures: string[];
  color: Artwork['color'];
}

function SplitScene(props: { className: string; pictures: string[]; children: ReactNode }) {
  return (
    <div className={`scene split ${props.className}`}>
      <div className="text">{props.children}</div>
      <PictureGroup pictures={props.pictures} />
    </div>
  );
}

export function TitleScene({ artwork: { title, color, pictures } }: { artwork: Artwork }) {
  return (
    <SplitScene className={`gradient ${color}`} pictures={pictures}>
      <h1>{title.en}</h1>
      <p className="gold">{title.zh}</p>
    </SplitScene>
  );
}

export function FocusScene({ caption, pictures, color }: SceneProps) {
  return (
    <SplitScene className={`paper mirrored ${color}`} pictures={pictures}>
      <h1>{caption}</h1>
    </SplitScene>
  );
}

/** `caption` is "figure / label". */
export function NumberScene({ caption, pictures, color }: SceneProps) {
  const [figure, label] = caption.split(' / ');
  return (
    <SplitScene className={`dark ${color}`} pictures={pictures}>
      <h1 className="figure gold">{figure}</h1>
      <p>{label}</p>
    </SplitScene>
  );
}

export function WordScene({ word, color }: { word: WordSource; color: Artwork['color'] }) {
  return (
    <SplitScene className={`dark ${color}`} pictures={[word.picture]}>
      <small>Key word</small>
      <h1>{word.term}</h1>
      <p className="phonetics">{formatPhonetics(word)}</p>
      <p className="gold">{formatMeaning(word)}</p>
    </SplitScene>
  );
}

/** The first of `pictures` is the speaker. The others go in the speech bubble. */
export function TalkScene({ caption, pictures, color }: SceneProps) {
  const [speaker = '', ...topics] = pictures;
  return (
    <div className={`scene talk paper ${color}`}>
      <Picture name={speaker} className="speaker" />
      <div className="bubble">
        <h1>{caption}</h1>
        {topics.map((name) => (
          <Picture key={name} name={name} />
        ))}
      </div>
    </div>
  );
}
