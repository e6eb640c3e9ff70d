import { useController } from 'react-hook-form';

import { useDictionary } from '@/hooks/useDictionary';

import { FieldFrame, FormSection } from '../form/layout';
import { useControlStyle } from '../form/useControlStyle';
import { contentDictionary } from '../i18n/content';
import type { EditorKind } from '../kinds/EditorKind';
import type { EditorValues } from './drafts';
import { formatTaipeiDateTime, parseTaipeiDateTime } from './taipeiDateTime';

export function PublicationSection({ kind }: { kind: EditorKind }) {
  const strings = useDictionary(contentDictionary);
  const { field } = useController<EditorValues, 'publishAt'>({ name: 'publishAt' });
  const style = useControlStyle(false);
  return (
    <FormSection title={strings.publication}>
      <FieldFrame
        label={strings.publishAt}
        hint={kind.getDefaultPublishAt ? strings.publishOnFirstDay : strings.publishAtOnce}
      >
        {/* It is uncontrolled, because a half-typed date has no value to write back. */}
        <input
          type="datetime-local"
          aria-label={strings.publishAt}
          style={style}
          min="2020-01-01T00:00"
          max="2099-12-31T23:59"
          defaultValue={field.value === null ? '' : formatTaipeiDateTime(field.value).replace(' ', 'T')}
          onChange={(event) => field.onChange(parseTaipeiDateTime(event.target.value))}
        />
      </FieldFrame>
    </FormSection>
  );
}
