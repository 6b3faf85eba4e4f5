import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { memo, useState } from 'react';
import { ChoiceRow } from '../../components/ChoiceRow';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { useWorkspace } from '../../context/WorkspaceContext';
import { reportCsv } from '../../documents/reportCsv';
import { reportPage } from '../../documents/reportPage';
import { reportTable, type ReportView } from '../../documents/reportTable';
import { useWording } from '../../hooks/app';
import { useDocuments } from '../../hooks/useDocuments';
import { Sheet } from '../../modals/Sheet';

const JOBS = [
  ['print', Printer],
  ['pdf', FileDown],
  ['csv', FileSpreadsheet],
] as const;

export const ExportButton = memo(function ExportButton(view: ReportView) {
  const wording = useWording();
  const { t } = wording;
  const { company } = useWorkspace();
  const [isOpen, setOpen] = useState(false);

  const exporting = useDocuments(async (job: (typeof JOBS)[number][0], documents) => {
    setOpen(false);
    const table = reportTable(view, company, wording);
    if (job === 'csv') return documents.shareCsv(reportCsv(table, wording));
    const page = reportPage(table, await documents.loadFonts(), wording);
    return job === 'print' ? documents.print(page) : documents.sharePdf(page);
  });

  return (
    <>
      <IconButton
        icon={Share}
        label={t('documents.export')}
        disabled={exporting.isRunning}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('documents.export')} onClose={() => setOpen(false)}>
          {JOBS.map(([job, icon]) => (
            <ChoiceRow
              key={job}
              leading={<IconTile icon={icon} />}
              title={t(`documents.jobs.${job}`)}
              onPress={() => exporting.run(job)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
});
