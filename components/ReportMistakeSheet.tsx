import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import {
  Button,
  Card,
  Notice,
  OptionCard,
  Sheet,
  Stack,
  Text,
  TextField,
  useDialog,
  useToast,
} from '@/components/ui';
import { reportsDictionary } from '@/constants/i18n/reports';
import { getErrorCode } from '@/domain/AppError';
import {
  createErrorReportCallable,
  MAX_COMMENT_LENGTH,
  MAX_EXCERPT_LENGTH,
  REASONS_BY_TARGET_TYPE,
  type ReportReason,
  type ReportTarget,
} from '@/domain/reports/errorReport';
import { useDictionary } from '@/hooks/useDictionary';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServices } from '@/hooks/useRuntime';

export interface ReportSubject {
  target: ReportTarget;
  /** The sentence, question or feedback on the screen. */
  excerpt: string;
}

export function ReportMistakeSheet({ subject, onClose }: { subject: ReportSubject; onClose: () => void }) {
  const strings = useDictionary(reportsDictionary);
  const { functions } = useServices();
  const { showToast } = useToast();
  const { confirm } = useDialog();
  const getErrorMessage = useErrorMessage();
  const [requestId] = useState(randomUUID);
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [comment, setComment] = useState('');
  const { target } = subject;
  const excerpt = subject.excerpt.slice(0, MAX_EXCERPT_LENGTH);
  const isCommentTooLong = comment.trim().length > MAX_COMMENT_LENGTH;

  const { mutate, isPending, error } = useMutation({
    mutationFn: (chosenReason: ReportReason) =>
      functions.call(createErrorReportCallable, {
        requestId,
        target,
        excerpt,
        reason: chosenReason,
        comment,
      }),
    networkMode: 'always',
    onSuccess() {
      onClose();
      showToast(strings.sent, { tone: 'success' });
    },
  });

  async function requestClose() {
    if (comment.trim() === '' || (await confirm({ ...strings.discardDialog, isDestructive: true })))
      onClose();
  }

  const footer = (
    <>
      {error && (
        <Notice
          tone="error"
          message={getErrorCode(error) === 'rateLimited' ? strings.limitReached : getErrorMessage(error)}
        />
      )}
      <Button
        label={strings.send}
        disabled={reason === null || isCommentTooLong}
        isLoading={isPending}
        onPress={() => reason && mutate(reason)}
      />
    </>
  );

  return (
    <Sheet isVisible title={strings.title} onClose={() => void requestClose()} footer={footer}>
      {excerpt !== '' && (
        <Card>
          <Text variant="secondary" numberOfLines={4}>
            {excerpt}
          </Text>
          <Text variant="caption" color="mutedText">
            {strings.excerptNote}
          </Text>
        </Card>
      )}
      <Stack gap="sm" role="radiogroup" aria-label={strings.reasonQuestion}>
        {REASONS_BY_TARGET_TYPE[target.type].map((option) => (
          <OptionCard
            key={option}
            label={strings.reasons[option]}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </Stack>
      <TextField
        label={strings.comment}
        multiline
        value={comment}
        onChangeText={setComment}
        error={isCommentTooLong ? strings.commentTooLong(MAX_COMMENT_LENGTH) : undefined}
      />
    </Sheet>
  );
}
