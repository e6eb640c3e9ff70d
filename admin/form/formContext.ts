import { createContext, use } from 'react';
import { useController, useWatch } from 'react-hook-form';

import type { ContentProblem, FieldPath } from '@/domain/publishing/contentProblem';
import { useLanguage } from '@/hooks/useLanguage';

/** The path, within the source, of the object that the enclosing list item or group edits. */
export const FieldScopeContext = createContext<FieldPath>([]);

export interface Findings {
  problems: ContentProblem[];
  missingWords: string[];
}

export const FindingsContext = createContext<Findings>({ problems: [], missingWords: [] });

export function useFieldPath(name?: string): FieldPath {
  const scope = use(FieldScopeContext);
  return name === undefined ? scope : [...scope, ...name.split('.')];
}

/** Returns the name under which react-hook-form keeps the source field at `path`. */
export function getFormName(path: FieldPath): string {
  return ['source', ...path].join('.');
}

export function isWithinPath(path: FieldPath, parentPath: FieldPath): boolean {
  return parentPath.every((segment, index) => String(path[index]) === String(segment));
}

/** Returns the first problem at `path`, or at or below it if `includesChildren`. */
export function useProblemMessage(path: FieldPath, includesChildren = true): string | undefined {
  const language = useLanguage();
  const problem = use(FindingsContext).problems.find(
    (candidate) =>
      isWithinPath(candidate.path, path) && (includesChildren || candidate.path.length === path.length),
  );
  return problem?.message[language];
}

export function useField<Value>(name: string) {
  const path = useFieldPath(name);
  const { field } = useController({ name: getFormName(path) });
  const value: Value = field.value;
  const setValue: (nextValue: Value) => void = field.onChange;
  return { path, value, setValue, error: useProblemMessage(path) };
}

/** Follows a field of the current scope, or the whole scope without `name`. */
export function useFieldValue<Value>(name?: string): Value {
  return useWatch({ name: getFormName(useFieldPath(name)) });
}
