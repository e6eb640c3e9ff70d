import { useEffect, useRef } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { useDictionary } from '@/hooks/useDictionary';

import { FieldFrame, FormSection } from '../form/layout';
import { useControlStyle } from '../form/useControlStyle';
import { contentDictionary } from '../i18n/content';
import type { EditorKind } from '../kinds/EditorKind';
import type { EditorValues } from './drafts';
import { formatTaipeiDateTime, parseTaipeiDateTime } from './taipeiDateTime';

export function PublicationSection({ kind }: { kind: EditorKind }) {
  const strings = useDictionary(contentDictionary);
  const { clearErrors } = useFormContext<EditorValues>();
  const inputRef = useRef<HTMLInputElement>(null);
  // A half-typed time has an empty value, which would otherwise mean the default time.
  const validate = () => inputRef.current?.validity.valid || strings.publishAtInvalid;
  const { field, fieldState } = useController<EditorValues, 'publishAt'>({
    name: 'publishAt',
    rules: { validate },
  });
  const style = useControlStyle(fieldState.invalid);

  useEffect(() => {
    if (fieldState.error) inputRef.current?.focus();
  }, [fieldState.error]);

  function changeTime(inputValue: string) {
    clearErrors('publishAt');
    field.onChange(parseTaipeiDateTime(inputValue));
  }

  return (
    <FormSection title={strings.publication}>
      <FieldFrame
        label={strings.publishAt}
        hint={kind.getDefaultPublishAt ? strings.publishOnFirstDay : strings.publishAtOnce}
        error={fieldState.error?.message}
      >
        {/* It is uncontrolled, because a half-typed date has no value to write back. */}
        <input
          ref={inputRef}
          type="datetime-local"
          aria-invalid={fieldState.invalid}
          aria-label={strings.publishAt}
          style={style}
          min="2020-01-01T00:00"
          max="2099-12-31T23:59"
          defaultValue={field.value === null ? '' : formatTaipeiDateTime(field.value).replace(' ', 'T')}
          onChange={(event) => changeTime(event.target.value)}
        />
      </FieldFrame>
    </FormSection>
  );
}
