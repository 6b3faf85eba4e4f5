import Banknote from 'lucide-react-native/icons/banknote';
import FileDown from 'lucide-react-native/icons/file-down';
import Printer from 'lucide-react-native/icons/printer';
import { ActionButton } from '../../components/ActionButton';
import { Amount } from '../../components/Amount';
import { ButtonRow } from '../../components/ButtonRow';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Figure } from '../../components/Figure';
import { Later } from '../../components/Later';
import { useWorkspace } from '../../context/WorkspaceContext';
import { payslipPage } from '../../documents/payslipPage';
import { disagreeingNet, PAY_SIDES, payTotals } from '../../domain/payslips';
import { useToday, useWording } from '../../hooks/app';
import { usePayslip } from '../../hooks/selfService';
import { useDocuments } from '../../hooks/useDocuments';
import type { ScreenProps } from '../../navigation/routes';
import { DetailPage } from '../../templates/DetailPage';
import { Loaded } from '../../templates/ReadStates';
import type { Payslip } from '../../types/selfService';
import { PayChanges } from './PayChanges';

type Props = { payslip: Payslip };

export function PayslipScreen({ route }: ScreenProps<'Payslip'>) {
  const { t, format } = useWording();
  const read = usePayslip(route.params.id);
  return (
    <DetailPage
      heading={{
        eyebrow: t('payslips.one'),
        title: read.data ? format.month(read.data.periodMonth) : t('payslips.title'),
      }}
      actions={read.data && <PaperButtons payslip={read.data} />}
    >
      <Loaded read={read}>{(payslip) => <PayslipCards payslip={payslip} />}</Loaded>
    </DetailPage>
  );
}

function PayslipCards({ payslip }: Props) {
  const { t, format } = useWording();
  const { company } = useWorkspace();
  const totals = payTotals([payslip]);
  const linesAddUpTo = disagreeingNet(payslip);

  return (
    <>
      <Card>
        <Figure icon={Banknote} tone="success" label={t('payslips.net')} minor={totals.net} />
      </Card>
      {linesAddUpTo !== null && (
        <Callout tone="warning" message={t('payslips.disagrees', { sum: format.amount(linesAddUpTo, company) })} />
      )}
      {PAY_SIDES.map((side) => (
        <Card key={side} flush title={t(`payslips.${side}`)}>
          {payslip[side].map((line, index) => (
            <Fact key={index} ruled label={format.label(line)}>
              <Amount minor={line.amountMinor} bold={false} />
            </Fact>
          ))}
          <Fact ruled isTotal label={t(`payslips.totals.${side}`)}>
            <Amount minor={totals[side]} />
          </Fact>
        </Card>
      ))}
      <Later>
        <PayChanges payslip={payslip} />
      </Later>
    </>
  );
}

function PaperButtons({ payslip }: Props) {
  const wording = useWording();
  const { company, profile } = useWorkspace();
  const today = useToday();

  const { run, isRunning, input } = useDocuments(async (job: 'print' | 'sharePdf', documents) =>
    documents[job](
      payslipPage({ payslip, company, employee: profile.user, today }, await documents.loadFonts(), wording),
    ),
  );

  return (
    <ButtonRow>
      <ActionButton
        kind="secondary"
        icon={Printer}
        label={wording.t('documents.jobs.print')}
        disabled={isRunning}
        isBusy={isRunning && input === 'print'}
        onPress={() => run('print')}
      />
      <ActionButton
        icon={FileDown}
        label={wording.t('payslips.saveAsPdf')}
        disabled={isRunning}
        isBusy={isRunning && input === 'sharePdf'}
        onPress={() => run('sharePdf')}
      />
    </ButtonRow>
  );
}
