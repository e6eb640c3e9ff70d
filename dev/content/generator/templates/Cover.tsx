import type { IssueSource } from '../sourceSchemas';
import { LEVEL_LABELS } from './labels';
import { PictureGroup } from './Picture';

export function Cover({ issue }: { issue: IssueSource }) {
  return (
    <div className={`cover gradient ${issue.color}`}>
      <PictureGroup pictures={issue.pictures} />
      <header>
        <h1>Moonread</h1>
        <p>{LEVEL_LABELS[issue.level].en}</p>
      </header>
      <footer>
        <h2>{issue.title.en}</h2>
        <p>{issue.title.zh}</p>
      </footer>
    </div>
  );
}
