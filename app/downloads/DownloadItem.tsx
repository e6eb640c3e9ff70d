import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { IssueCover } from '@/app/magazine/IssueCover';
import { Badge, Card, IconButton, Row, Stack, Text, Touchable } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { downloadsDictionary } from '@/constants/i18n/downloads';
import { punctuationDictionary } from '@/constants/i18n/punctuation';
import { radii, spacing } from '@/constants/layout';
import { getDownloadId, type Download } from '@/domain/downloads/download';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';

import { formatFileSize } from './formatFileSize';

export function DownloadItem({
  download,
  onDelete,
}: {
  download: Download;
  onDelete: (downloadId: string) => void;
}) {
  const navigation = useNavigation();
  const strings = useDictionary(downloadsDictionary);
  const { levels } = useDictionary(commonDictionary);
  const { joinFacts } = useDictionary(punctuationDictionary);
  const { formatMonth } = useFormatters();
  const { isMedium } = useLayout();
  const downloadId = getDownloadId(download.mediaId, download.kind);
  const kindName = strings.kinds[download.kind];

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Pdf', { downloadId })} style={styles.target}>
        <IssueCover issue={download} width={isMedium ? 120 : 64} />
        <Stack gap="xs" flex={1}>
          <Row wrap>
            <Badge tone={download.kind === 'textbook' ? 'accent' : 'gold'} label={kindName} />
            <Text variant="caption" color="mutedText">
              {formatFileSize(download.bytes)}
            </Text>
          </Row>
          <Text variant="label">{download.title}</Text>
          <Text variant="caption" color="mutedText">
            {joinFacts(formatMonth(download.month), levels[download.level])}
          </Text>
        </Stack>
      </Touchable>
      <IconButton
        icon="trash-outline"
        variant="plain"
        color="mutedText"
        label={strings.deleteOne(`${download.title} ${kindName}`)}
        onPress={() => onDelete(downloadId)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, borderRadius: radii.small },
});
