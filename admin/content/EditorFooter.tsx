import { Button, Row, Stack, Text } from '@/components/ui';
import type { ContentItem } from '@/domain/publishing/contentItem';
import { useDictionary } from '@/hooks/useDictionary';

import { contentDictionary } from '../i18n/content';
import type { ContentEditorState } from './useContentEditor';

export function EditorFooter({ editor, item }: { editor: ContentEditorState; item: ContentItem | null }) {
  const strings = useDictionary(contentDictionary);
  const { draftStatus, isUploading, findings, runningAction, runAction } = editor;
  const problemCount = findings.problems.length;
  const draftText = { unchanged: '', saved: strings.draftSaved, failed: strings.draftFailed }[draftStatus];

  const getActionProps = (name: Parameters<typeof runAction>[0]) => ({
    label: strings[name],
    isLoading: runningAction === name,
    disabled: isUploading || (runningAction !== null && runningAction !== name),
    onPress: () => runAction(name),
  });

  return (
    <Row wrap justify="flex-end">
      <Stack gap="none" aria-live="polite" style={{ flexGrow: 1, flexShrink: 1 }}>
        {problemCount > 0 && (
          <Text variant="secondary" font="bold" color="error">
            {strings.fixProblems(problemCount)}
          </Text>
        )}
        <Text variant="secondary" color={draftStatus === 'failed' ? 'error' : 'mutedText'}>
          {isUploading ? strings.uploadsPending : draftText}
        </Text>
      </Stack>
      {draftStatus !== 'unchanged' && <Button variant="text" size="small" {...getActionProps('discard')} />}
      {item && item.status !== 'withdrawn' && (
        <Button variant="text" size="small" {...getActionProps('withdraw')} />
      )}
      <Row>
        {editor.preview ? (
          <Button
            variant="secondary"
            icon="create-outline"
            label={strings.edit}
            onPress={editor.closePreview}
          />
        ) : (
          <Button variant="secondary" icon="eye-outline" {...getActionProps('preview')} />
        )}
        <Button icon="cloud-upload-outline" {...getActionProps('publish')} />
      </Row>
    </Row>
  );
}
