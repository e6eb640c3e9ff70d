import { useQueryClient } from '@tanstack/react-query';
import type { UseFormReturn } from 'react-hook-form';

import { useDialog, useToast } from '@/components/ui';
import { getErrorCode } from '@/domain/AppError';
import type { ContentItem } from '@/domain/publishing/contentItem';
import type { ContentProblem } from '@/domain/publishing/contentProblem';
import { publishContentCallable, withdrawContentCallable } from '@/domain/publishing/publishingCallables';
import { useDictionary } from '@/hooks/useDictionary';
import { useServices } from '@/hooks/useRuntime';
import { invalidateCollection } from '@/services/cache/cacheUpdates';

import { contentDictionary } from '../i18n/content';
import type { EditorValues } from './drafts';
import { formatTaipeiDateTime } from './taipeiDateTime';
import type { BuiltContent } from './useContentCheck';
import { readContentItem, type OpenedContent } from './useOpenedContent';

/** Each action asks first, and resolves to whether it took effect. */
export function usePublishing(
  form: UseFormReturn<EditorValues>,
  content: OpenedContent,
  showProblems: (problems: ContentProblem[]) => void,
) {
  const { kind, contentId } = content;
  const strings = useDictionary(contentDictionary);
  const { functions, database } = useServices();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const queryClient = useQueryClient();

  function announceItem({ status }: ContentItem): true {
    void invalidateCollection(queryClient, 'contentItems');
    showToast(strings.statuses[status], { tone: 'success' });
    return true;
  }

  async function sendContent(baseRevision: string | null): Promise<boolean> {
    try {
      const request = { kind: kind.name, contentId, baseRevision, ...form.getValues() };
      const response = await functions.call(publishContentCallable, request);
      if (response.status === 'saved') return announceItem(response.item);
      showProblems(response.problems);
      return false;
    } catch (error) {
      if (getErrorCode(error) !== 'conflict') throw error;
      const newerItem = await readContentItem(database, kind, contentId);
      const shouldOverwrite = await confirm({ ...strings.conflictDialog, isDestructive: true });
      return shouldOverwrite && sendContent(newerItem?.revision ?? null);
    }
  }

  async function publish({ publishAt, isDue, missingWords }: BuiltContent): Promise<boolean> {
    const time = strings.formatTaiwanTime(formatTaipeiDateTime(publishAt));
    const dialog = isDue
      ? {
          title: strings.confirmPublishTitle,
          message: strings.confirmPublishMessage,
          confirmLabel: strings.publish,
        }
      : {
          title: strings.confirmScheduleTitle,
          message: strings.confirmScheduleMessage(time),
          confirmLabel: strings.schedule,
        };
    const warning = missingWords.length > 0 ? `\n${strings.missingWordsWarning(missingWords.length)}` : '';
    return (
      (await confirm({ ...dialog, message: dialog.message + warning })) && sendContent(content.baseRevision)
    );
  }

  async function withdraw(itemId: string): Promise<boolean> {
    if (!(await confirm({ ...strings.withdrawDialog, isDestructive: true }))) return false;
    return announceItem(await functions.call(withdrawContentCallable, { itemId }));
  }

  return { publish, withdraw };
}
