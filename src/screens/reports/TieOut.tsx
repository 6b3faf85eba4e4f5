import { memo } from 'react';
import { Callout } from '../../components/Callout';
import { useWorkspace } from '../../context/WorkspaceContext';
import { tieOutGap } from '../../domain/reportChecks';
import { useWording } from '../../hooks/app';
import { describeTieOut } from '../../i18n/reportWords';
import type { Report } from '../../types/reports';

export const TieOut = memo(function TieOut({ report }: { report: Report }) {
  const message = describeTieOut(report, useWorkspace().company, useWording());
  return <Callout tone={tieOutGap(report) > 0 ? 'danger' : 'success'} message={message} />;
});
