import { roleCan } from '../../src/config/roles';
import { dayOf } from '../../src/domain/days';
import { rangeOf } from '../../src/domain/periods';
import type { CompanySystem } from '../../src/services/companySystem';
import { ENDPOINTS, type EndpointName } from '../../src/services/endpoints';
import { connectOverHttp } from '../../src/services/httpSystem';
import { DASHBOARD_PERIODS } from '../../src/types/dashboard';
import { ENTRY_STATUSES } from '../../src/types/journal';
import type { Company, Credentials, Feature } from '../../src/types/session';
import { OPERATION_NAMES, OPERATIONS } from '../openapi/operations';
import { failed, FITS, skipped, type Verdict, type Verdicts } from './verdicts';

/** An endpoint that is tried several ways keeps its weightiest outcome. */
const WEIGHTS = { skipped: 0, fits: 1, fails: 2 };

function createProbe() {
  const verdicts: Verdicts = new Map();

  function record(name: EndpointName, verdict: Verdict): void {
    const earlier = verdicts.get(name);
    if (!earlier || WEIGHTS[verdict.outcome] > WEIGHTS[earlier.outcome]) verdicts.set(name, verdict);
    else if (verdict.outcome === 'fails') earlier.notes = [...new Set([...earlier.notes, ...verdict.notes])];
  }

  async function read<Reply>(name: EndpointName, call: () => Promise<Reply>): Promise<Reply | undefined> {
    try {
      const reply = await call();
      record(name, FITS);
      return reply;
    } catch (error) {
      record(name, failed(error));
      return undefined;
    }
  }

  async function readFirst(
    name: EndpointName,
    list: { id: string }[] | undefined,
    call: (id: string) => Promise<unknown>,
  ) {
    const first = list?.[0];
    if (first) await read(name, () => call(first.id));
    else record(name, skipped(list ? 'its list is empty' : 'its list could not be read'));
  }

  return { verdicts, record, read, readFirst };
}

type Check = ReturnType<typeof createProbe> & { system: CompanySystem; has(feature: Feature): boolean };

async function checkJournal({ system, has, read, readFirst }: Check, { id: companyId }: Company): Promise<void> {
  // Each status has its own nulls: a draft has no number, and only a rejected entry has a reason.
  for (const status of [undefined, ...ENTRY_STATUSES]) {
    const page = await read('listEntries', () => system.listEntries(companyId, { status }));
    await readFirst('getEntry', page?.items, (id) => system.getEntry(companyId, id));
    const cursor = page?.nextCursor;
    if (cursor && !status) await read('listEntries', () => system.listEntries(companyId, {}, cursor));
  }
  if (has('entry-search')) await read('listEntries', () => system.listEntries(companyId, { q: '1' }));
}

async function checkFigures({ system, has, record, read, readFirst }: Check, company: Company): Promise<void> {
  const companyId = company.id;
  const today = dayOf(new Date());
  const thisYear = rangeOf('thisYear', today, company.fiscalYearStartMonth);

  const accounts = await read('listAccounts', () => system.listAccounts(companyId));
  const postable = accounts?.filter(({ isPostable }) => isPostable);
  // An account with a balance has ledger lines to check.
  postable?.sort((a, b) => Math.abs(b.balanceMinor) - Math.abs(a.balanceMinor));
  await readFirst('getAccount', accounts, (id) => system.getAccount(companyId, id));
  if (has('account-ledger'))
    await readFirst('getLedger', postable, (id) => system.getLedger(companyId, id, { to: today }));
  else record('getLedger', skipped('the server does not list account-ledger'));

  for (const period of DASHBOARD_PERIODS) await read('getDashboard', () => system.getDashboard(companyId, period));
  await read('getTrialBalance', () => system.getTrialBalance(companyId, today));
  await read('getBalanceSheet', () => system.getBalanceSheet(companyId, today));
  for (const range of [thisYear, { to: today }]) {
    await read('getIncomeStatement', () => system.getIncomeStatement(companyId, range));
    await read('getCashFlow', () => system.getCashFlow(companyId, range));
  }
  await read('getStatistics', () => system.getStatistics(companyId));
}

async function checkSelfService({ system, read, readFirst }: Check, { id: companyId }: Company): Promise<void> {
  const payslips = await read('listPayslips', () => system.listPayslips(companyId));
  await readFirst('getPayslip', payslips, (id) => system.getPayslip(companyId, id));
  await read('listLeaveBalances', () => system.listLeaveBalances(companyId));
  await read('listLeaveRequests', () => system.listLeaveRequests(companyId));
  const loans = await read('listLoans', () => system.listLoans(companyId));
  await readFirst('getLoan', loans, (id) => system.getLoan(companyId, id));
}

function whyUntried(name: EndpointName, isSignedIn: boolean): string {
  if (ENDPOINTS[name].method !== 'GET') return 'not a read';
  if (!isSignedIn) return 'sign-in failed';
  return OPERATIONS[name].tag === 'Self-service'
    ? 'this user has no employeeId'
    : 'this user is not an accountant or an approver';
}

/** Signs in with the app's own client, and after that only reads. Gives a verdict on every endpoint. */
export async function checkServer(address: string, credentials: Credentials): Promise<Verdicts> {
  const probe = createProbe();
  const connect = (accessToken: string) =>
    connectOverHttp({
      address,
      language: () => 'en',
      withToken: (call) => call(accessToken),
      reportAnswered: () => undefined,
    });

  const session = await probe.read('signIn', () => connect('').signIn(credentials));
  if (session) {
    const has = (feature: Feature) => session.features?.includes(feature) ?? false;
    const check = { ...probe, has, system: connect(session.accessToken) };
    const inFinance = session.memberships.find(({ role }) => roleCan(role, 'readBooks'));
    const onPayroll = session.memberships.find(({ employeeId }) => employeeId);
    if (inFinance) await checkJournal(check, inFinance.company);
    if (inFinance) await checkFigures(check, inFinance.company);
    if (onPayroll) await checkSelfService(check, onPayroll.company);
  }

  return new Map(
    OPERATION_NAMES.map((name) => [name, probe.verdicts.get(name) ?? skipped(whyUntried(name, !!session))]),
  );
}
