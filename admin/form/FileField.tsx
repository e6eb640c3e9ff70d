import { useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton, Text } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/layout';
import { checkMediaFile, findMediaField } from '@/domain/publishing/mediaField';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useLanguage } from '@/hooks/useLanguage';

import { formDictionary } from '../i18n/form';
import { pickFile } from '../uploads/browserFiles';
import { useUploadManager } from '../uploads/UploadManager';
import { FileStatus } from './FileStatus';
import { useField } from './formContext';
import { FieldFrame } from './layout';
import type { FieldProps } from './textFields';

interface FileFieldProps extends FieldProps {
  isOptional?: boolean;
  onFileAccepted?: (file: File) => void;
}

/** The field takes the storage key as the upload starts, so its item may be closed or moved meanwhile. */
export function FileField({ name, isOptional, onFileAccepted, ...labels }: FileFieldProps) {
  const styles = useStyles();
  const strings = useDictionary(formDictionary);
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const uploadManager = useUploadManager();
  const { path, value: mediaKey, setValue, error } = useField<string | null>(name);
  const [pickError, setPickError] = useState<string>();
  const [isStarting, setIsStarting] = useState(false);
  const format = findMediaField(path);
  if (!format) throw new Error(`The field "${path.join('.')}" is not a media field.`);
  const extensions = Object.keys(format.contentTypes);

  const chooseFile = async () => {
    const file = await pickFile(extensions);
    if (!file) return;
    const refusal = checkMediaFile(format, file.name, file.size);
    setPickError(refusal?.[language]);
    if (refusal) return;
    setIsStarting(true);
    try {
      replaceKey(await uploadManager.startUpload(path, file));
      onFileAccepted?.(file);
    } catch (uploadError) {
      setPickError(getErrorMessage(uploadError));
    }
    setIsStarting(false);
  };

  function replaceKey(nextKey: string | null) {
    if (mediaKey) uploadManager.cancelUpload(mediaKey);
    setValue(nextKey);
  }

  return (
    <FieldFrame {...labels} error={pickError ?? error}>
      <View
        style={[styles.box, !mediaKey && styles.empty, (pickError ?? error) !== undefined && styles.invalid]}
      >
        {mediaKey ? (
          <FileStatus mediaKey={mediaKey} label={labels.label} isImage={extensions.includes('png')} />
        ) : (
          <Text variant="caption" color="mutedText" style={styles.formats}>
            {extensions.join(' / ').toUpperCase()}
          </Text>
        )}
        <Button
          variant="text"
          size="small"
          label={mediaKey ? strings.replaceFile : strings.chooseFile}
          isLoading={isStarting}
          onPress={() => void chooseFile()}
        />
        {isOptional && mediaKey && (
          <IconButton
            variant="plain"
            color="mutedText"
            icon="close"
            label={strings.remove(labels.label)}
            onPress={() => replaceKey(null)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.option,
    backgroundColor: colors.card,
  },
  empty: { borderStyle: 'dashed', borderColor: colors.mutedText },
  invalid: { borderColor: colors.error },
  formats: { flex: 1, paddingLeft: spacing.sm },
}));
