import { useEffect, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import { Notice, Screen, Stack } from '@/components/ui';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';

import { FindingsContext } from '../form/formContext';
import { contentDictionary } from '../i18n/content';
import { UploadManagerContext } from '../uploads/UploadManager';
import { EditorFooter } from './EditorFooter';
import { PublicationSection } from './PublicationSection';
import { StatusBadge } from './StatusBadge';
import { useContentEditor } from './useContentEditor';
import type { OpenedContent } from './useOpenedContent';

export function ContentEditor({ content, onClose }: { content: OpenedContent; onClose: () => void }) {
  const { kind, item } = content;
  const strings = useDictionary(contentDictionary);
  const language = useLanguage();
  const editor = useContentEditor(content, onClose);
  const { findings, preview, runningAction } = editor;
  const bodyRef = useRef<HTMLDivElement>(null);
  const scrollRef = useRef<ScrollView>(null);
  const hasProblems = findings.problems.length > 0;

  useEffect(() => {
    if (runningAction !== null || !hasProblems) return;
    bodyRef.current?.querySelector('[role="alert"]')?.scrollIntoView({ block: 'center' });
  }, [runningAction, hasProblems]);

  useEffect(() => {
    if (preview) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [preview]);

  return (
    <Screen
      scrollRef={scrollRef}
      title={item?.title ?? kind.label[language]}
      subtitle={preview ? strings.preview : strings.edit}
      width="wide"
      onBack={preview ? editor.closePreview : onClose}
      headerTrailing={<StatusBadge status={item?.status ?? 'draft'} />}
      footer={<EditorFooter editor={editor} item={item} />}
    >
      {preview && <kind.Preview documents={preview.documents} />}
      {/* The form stays mounted behind the preview, which keeps its open items open. */}
      <div ref={bodyRef} hidden={preview !== null}>
        <Stack gap="lg">
          {content.draft && <Notice message={strings.draftRestored} />}
          {findings.problems
            .filter(({ path }) => path.length === 0 || path[0] === 'id')
            .map(({ message }) => (
              <Notice key={message.en} tone="error" message={message[language]} />
            ))}
          <FormProvider {...editor.form}>
            <UploadManagerContext value={editor.uploadManager}>
              <FindingsContext value={findings}>
                <kind.Form />
                <PublicationSection kind={kind} />
              </FindingsContext>
            </UploadManagerContext>
          </FormProvider>
        </Stack>
      </div>
    </Screen>
  );
}
