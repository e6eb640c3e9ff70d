import { useState } from 'react';

import { EmptyState, Screen, SegmentedControl } from '@/components/ui';
import { errorReportSchema, type ReportStatus } from '@/domain/reports/errorReport';
import { useDocumentPages } from '@/hooks/data/useDocumentPages';
import { useDictionary } from '@/hooks/useDictionary';

import { reportListDictionary } from '../i18n/reports';
import { shellDictionary } from '../i18n/shell';
import { PagedView } from '../PagedView';
import { ReportCard } from './ReportCard';

const PAGE_SIZE = 20;
const STATUSES: ReportStatus[] = ['open', 'resolved'];

export function ReportsScreen() {
  const strings = useDictionary(reportListDictionary);
  const { reports: title } = useDictionary(shellDictionary);
  const [status, setStatus] = useState<ReportStatus>('open');
  const pages = useDocumentPages(
    {
      collectionPath: 'errorReports',
      filters: [['status', '==', status]],
      orderBy: ['createdAt', 'desc'],
      limit: PAGE_SIZE,
    },
    errorReportSchema,
  );
  const options = STATUSES.map((value) => ({ value, label: strings.statuses[value] }));
  const emptyState = (
    <EmptyState
      illustration="inbox-tray"
      title={strings.emptyTitles[status]}
      message={strings.emptyMessage}
    />
  );

  return (
    <Screen header="large" title={title} width="wide">
      <SegmentedControl label={strings.statusFilter} options={options} value={status} onChange={setStatus} />
      <PagedView pages={pages} emptyState={emptyState}>
        {(reports) => reports.map((report) => <ReportCard key={report.id} report={report} />)}
      </PagedView>
    </Screen>
  );
}
