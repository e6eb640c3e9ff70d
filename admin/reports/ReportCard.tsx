import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { View } from 'react-native';

import { Badge, Button, Card, Row, Stack, Text, useToast } from '@/components/ui';
import { reportsDictionary } from '@/constants/i18n/reports';
import { radii, spacing } from '@/constants/layout';
import { lessonSchema } from '@/domain/content/lesson';
import { contentItemSchema } from '@/domain/publishing/contentItem';
import {
  getReportedItemId,
  setErrorReportStatusCallable,
  type ErrorReport,
} from '@/domain/reports/errorReport';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDocument } from '@/hooks/data/useDocument';
import { useDictionary } from '@/hooks/useDictionary';
import { formatClock } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useRuntime';
import { invalidateCollection } from '@/services/cache/cacheUpdates';

import { formatTaipeiDateTime } from '../content/taipeiDateTime';
import { reportListDictionary } from '../i18n/reports';
import type { BackOfficeNavigator } from '../navigation/routes';

export function ReportCard({ report }: { report: ErrorReport }) {
  const { target } = report;
  const styles = useStyles();
  const strings = useDictionary(reportListDictionary);
  const { reasons } = useDictionary(reportsDictionary);
  const navigation = useNavigation<BackOfficeNavigator>();
  const { functions } = useServices();
  const { showError } = useToast();
  const queryClient = useQueryClient();
  const itemId = getReportedItemId(target);
  const item = useDocument(itemId && `contentItems/${itemId}`, contentItemSchema).data;
  const lesson = useDocument(
    target.type === 'lesson' ? `lessons/${target.lessonId}` : null,
    lessonSchema,
  ).data;
  const isOpen = report.status === 'open';

  const toggleStatus = useMutation({
    mutationFn: () =>
      functions.call(setErrorReportStatusCallable, {
        reportId: report.id,
        status: isOpen ? 'resolved' : 'open',
      }),
    onSuccess: () => invalidateCollection(queryClient, 'errorReports'),
    onError: (error) => showError(error),
  });

  function describePosition(): string {
    if (target.type === 'tutorFeedback') return strings.features[target.feature];
    if (target.type === 'question') return strings.questionNumber(target.itemId.replace(/^q/, ''));
    return formatClock(target.positionSec);
  }

  return (
    <Card role="article">
      <Stack gap="sm">
        <Row wrap>
          <Badge label={strings.targetTypes[target.type]} />
          <Text variant="label" style={styles.fill}>
            {reasons[report.reason]}
          </Text>
          <Text variant="caption" color="mutedText">
            {formatTaipeiDateTime(report.createdAt)}
          </Text>
        </Row>
        <Text variant="secondary" color="mutedText">
          {[item?.title, lesson?.title, describePosition()].filter(Boolean).join(' › ')}
        </Text>
        {report.excerpt !== '' && (
          <View style={styles.excerpt}>
            <Text variant="secondary" selectable>
              {report.excerpt}
            </Text>
          </View>
        )}
        {report.comment !== '' && <Text selectable>{report.comment}</Text>}
        <Row wrap justify="flex-end">
          {item && (
            <Button
              variant="text"
              size="small"
              label={strings.openContent}
              onPress={() =>
                navigation.navigate('ContentEditor', { kind: item.kind, contentId: item.contentId })
              }
            />
          )}
          <Button
            variant="tinted"
            size="small"
            icon={isOpen ? 'checkmark' : 'arrow-undo'}
            label={isOpen ? strings.resolve : strings.reopen}
            isLoading={toggleStatus.isPending}
            onPress={() => toggleStatus.mutate()}
          />
        </Row>
      </Stack>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flexGrow: 1 },
  excerpt: { padding: spacing.md, borderRadius: radii.small, backgroundColor: colors.neutralTint },
}));
