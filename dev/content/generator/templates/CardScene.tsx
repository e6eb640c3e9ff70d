import { Picture } from './Picture';
import type { SceneProps } from './TextScenes';

interface CardSceneProps extends SceneProps {
  isSequence: boolean;
  visibleCount: number;
}

/** `caption` holds one comma-separated label for each picture. */
export function CardScene({ caption, pictures, color, isSequence, visibleCount }: CardSceneProps) {
  const labels = caption.split(', ');
  if (labels.length !== pictures.length) {
    throw new Error(`Expected ${pictures.length} labels in the caption "${caption}".`);
  }
  return (
    <div className={`scene cards dark ${color} ${isSequence ? 'sequence' : ''}`}>
      {pictures.map((name, index) => (
        <div key={index} className={index < visibleCount ? 'card' : 'card pending'}>
          <Picture name={name} />
          <p>{labels[index]}</p>
        </div>
      ))}
    </div>
  );
}
