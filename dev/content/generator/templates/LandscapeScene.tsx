import type { BackdropName } from '../parseScript';
import { BACKDROP_SHAPES } from './backdropShapes';
import { Picture } from './Picture';
import type { SceneProps } from './TextScenes';

/** Pictures that are drawn above the ground. */
const AIRBORNE_PATTERN =
  /^(sun|cloud.*|.*-moon|.*star|red-paper-lantern|fireworks|.*butterfly|musical-notes|speech-balloon|.*heart|cyclone|wind-face|snowflake|bubbles|.*fish|leaf-.*|airplane|bird|eagle|honeybee|sparkles|warning)$/;

export function LandscapeScene({ caption, pictures, backdrop }: SceneProps & { backdrop: BackdropName }) {
  return (
    <div className={`scene landscape ${backdrop}`}>
      <svg viewBox="0 0 960 540">{BACKDROP_SHAPES[backdrop]}</svg>
      <h1>{caption}</h1>
      <div className="stage">
        {pictures.map((name, index) => (
          <Picture key={index} name={name} className={AIRBORNE_PATTERN.test(name) ? 'airborne' : ''} />
        ))}
      </div>
    </div>
  );
}
