import type { Artwork } from '../sourceSchemas';
import { PictureGroup } from './Picture';

export function Thumbnail({ artwork }: { artwork: Artwork }) {
  return (
    <div className={`thumbnail gradient ${artwork.color}`}>
      <PictureGroup pictures={artwork.pictures} />
    </div>
  );
}
