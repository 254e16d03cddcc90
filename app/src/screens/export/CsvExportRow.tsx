import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { buildCsvFile } from '../../export/csv';
import type { ExportResults } from '../../export/exportResults';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ActionRow } from '../../list-items/ActionRow';
import { useShowSnackbar } from '../../modals/SnackbarHost';
import { useRuntime } from '../../store/hooks';
import { getText } from '../../translations/getText';

export function CsvExportRow({ results }: { results: ExportResults }): ReactElement {
  const { files } = useRuntime().services;
  const showSnackbar = useShowSnackbar();
  const [exportCsv, isExporting] = useAsyncAction(async () => {
    try {
      await files.shareTextFile(buildCsvFile(results));
    } catch {
      showSnackbar({ message: getText('export.csv.failed') });
    }
  });
  return (
    <Card>
      <ActionRow
        icon="table-arrow-right"
        title={getText('export.csv.action')}
        subtitle={getText(`export.csv.hint.${results.source}`)}
        isLoading={isExporting}
        onPress={exportCsv}
      />
    </Card>
  );
}
