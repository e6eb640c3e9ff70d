import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { ContentDocument } from '@/domain/publishing/contentItem';
import { parseSource, type ContentProblem } from '@/domain/publishing/contentProblem';
import { previewContentCallable } from '@/domain/publishing/publishingCallables';
import { useServices } from '@/hooks/useRuntime';

import { getFormName, type Findings } from '../form/formContext';
import type { EditorValues } from './drafts';
import type { OpenedContent } from './useOpenedContent';

export interface BuiltContent {
  documents: ContentDocument[];
  publishAt: number;
  isDue: boolean;
  missingWords: string[];
}

/** Validates the form in the browser and then on the server, and clears each problem as it is fixed. */
export function useContentCheck(form: UseFormReturn<EditorValues>, { kind, contentId }: OpenedContent) {
  const { functions } = useServices();
  const [findings, setFindings] = useState<Findings>({ problems: [], missingWords: [] });
  const hasProblems = findings.problems.length > 0;

  useEffect(() => {
    if (!hasProblems) return;
    const subscription = form.watch((_values, { name = '' }) => {
      const schemaProblems = parseSource(kind.sourceSchema, form.getValues('source')).problems ?? [];
      const schemaProblemsByName = new Map(
        schemaProblems.map((problem) => [getFormName(problem.path), problem]),
      );
      function updateProblem(problem: ContentProblem): ContentProblem[] {
        const problemName = getFormName(problem.path);
        const currentProblem = schemaProblemsByName.get(problemName);
        if (currentProblem) return [currentProblem];
        // Only the server can check a file again, so its problem stays until the field changes.
        return problemName.endsWith('Key') && !`${problemName}.`.startsWith(`${name}.`) ? [problem] : [];
      }
      setFindings((previous) => ({ ...previous, problems: previous.problems.flatMap(updateProblem) }));
    });
    return subscription.unsubscribe;
  }, [form, kind, hasProblems]);

  function showProblems(problems: ContentProblem[]): null {
    setFindings((previous) => ({ ...previous, problems }));
    return null;
  }

  /** Returns what publication would write, or null after showing the problems. */
  async function checkContent(): Promise<BuiltContent | null> {
    const values = form.getValues();
    const { problems } = parseSource(kind.sourceSchema, values.source);
    if (problems) return showProblems(problems);
    if (!(await form.trigger('publishAt'))) return null;
    const response = await functions.call(previewContentCallable, { kind: kind.name, contentId, ...values });
    if (response.status === 'refused') return showProblems(response.problems);
    setFindings({ problems: [], missingWords: response.missingWords });
    return response;
  }

  return { findings, showProblems, checkContent };
}
