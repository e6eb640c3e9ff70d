import { Linking, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { MediaImage } from '@/components/MediaImage';
import { Icon, ProgressBar, Stack, Text, Touchable, useToast } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/layout';
import { getFileExtension } from '@/domain/publishing/mediaField';
import { useDictionary } from '@/hooks/useDictionary';
import { useServices } from '@/hooks/useRuntime';

import { formDictionary } from '../i18n/form';
import { useUploadManager } from '../uploads/UploadManager';

interface FileStatusProps {
  mediaKey: string;
  label: string;
  isImage: boolean;
}

/** The progress of a field's upload, then a link to its file. */
export function FileStatus({ mediaKey, label, isImage }: FileStatusProps) {
  const strings = useDictionary(formDictionary);
  const { mediaStore } = useServices();
  const { showError } = useToast();
  const upload = useStore(useUploadManager().store, (uploads) => uploads[mediaKey]);

  if (upload?.status === 'failed') {
    return (
      <Text variant="caption" color="error" role="alert" style={styles.fill}>
        {strings.uploadFailed}
      </Text>
    );
  }
  if (upload?.status === 'uploading') {
    const progressText = strings.uploading(Math.floor(upload.fraction * 100));
    return (
      <Stack gap="xs" flex={1}>
        <Text variant="caption" color="mutedText" numberOfLines={1}>
          {progressText}
        </Text>
        <ProgressBar value={upload.fraction} label={`${label} ${progressText}`} />
      </Stack>
    );
  }

  const openFile = () =>
    void mediaStore
      .getUrl(mediaKey)
      .then((url) => Linking.openURL(url))
      .catch(showError);
  return (
    <Touchable role="link" aria-label={strings.openFile(label)} onPress={openFile} style={styles.link}>
      {isImage ? (
        <MediaImage mediaKey={mediaKey} style={styles.image} />
      ) : (
        <Icon name="checkmark-circle" color="success" />
      )}
      <Text variant="secondary" numberOfLines={1} style={styles.fill}>
        {upload?.fileName ?? strings.uploaded(getFileExtension(mediaKey).toUpperCase())}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  link: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  image: { width: 36, height: 36, borderRadius: radii.small },
});
