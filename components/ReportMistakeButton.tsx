import { useState } from 'react';

import { Button, IconButton } from '@/components/ui';
import { reportsDictionary } from '@/constants/i18n/reports';
import { useDictionary } from '@/hooks/useDictionary';

import { ReportMistakeSheet, type ReportSubject } from './ReportMistakeSheet';

interface ReportMistakeButtonProps {
  /** Called when the button is pressed, so that a playing video need not render it on every cue. */
  getSubject: () => ReportSubject;
  isIconOnly?: boolean;
}

export function ReportMistakeButton({ getSubject, isIconOnly = false }: ReportMistakeButtonProps) {
  const strings = useDictionary(reportsDictionary);
  const [subject, setSubject] = useState<ReportSubject | null>(null);
  const buttonProps = {
    icon: 'alert-circle-outline',
    label: strings.title,
    onPress: () => setSubject(getSubject()),
  } as const;

  return (
    <>
      {isIconOnly ? (
        <IconButton variant="plain" color="mutedText" {...buttonProps} />
      ) : (
        <Button variant="text" size="small" {...buttonProps} />
      )}
      {subject && <ReportMistakeSheet subject={subject} onClose={() => setSubject(null)} />}
    </>
  );
}
