import { deepStrictEqual, ok } from 'node:assert';
import { createWorldWithoutEntries } from '../../../dev/demo/companies';
import { ENDPOINTS } from '../../../src/services/endpoints';
import { Failure } from '../../../src/types/errors';
import { TODAY } from '../../contract/harness';
import { copyOf } from '../../fake/exchange';
import { createFakeSystem } from '../../fake/fakeSystem';
import { pass, settle } from '../clock';
import { createPhone, submitAsColleague } from '../phone';
import { createModel } from './model';
import { createUser } from './user';

const { users, companies } = createWorldWithoutEntries(TODAY);
const SMALL_WORLD = {
  users,
  companies: companies.map((books) => ({
    ...books,
    accounts: books.accounts
      .filter(({ code }) => ['1101', '4102'].includes(code))
      .map((a) => ({ ...a, parentId: null })),
    leaveBalances: books.leaveBalances.map((balance) => ({ ...balance, entitledDays: 1000 })),
    leaveRequests: [],
    payslips: [],
    loans: [],
  })),
};

/** Plays one sequence, and throws at the first step after which something is doubled, lost or leaked. */
export async function play(server, steps) {
  const fake = createFakeSystem(copyOf(SMALL_WORLD), { ...server, pageSize: 3 });
  const phone = createPhone({ connect: fake.connect, serverAddress: 'https://books.example' });
  const model = createModel(fake, phone);
  const crashes = [];
  let identifier = 'manager';
  let mishap = null;
  let shown = { screens: [] };

  function prepare({ fault, afterSteps, status, onlyWrites, afterRequests }) {
    if (fault === 'kill') return phone.process.killAfter(afterSteps);
    let passed = 0;
    const isWrite = () => ENDPOINTS[fake.calls.at(-1).name].method !== 'GET';
    fake.faults[fault]('*', { status, when: () => (!onlyWrites || isWrite()) && passed++ >= afterRequests });
  }

  /** The step's mishap is set only now, so that it strikes the request and not the typing before it. */
  function launch(request) {
    if (mishap) prepare(mishap);
    request().catch((error) => error instanceof Failure || crashes.push(error));
  }

  async function recover() {
    fake.faults.clear();
    fake.setReachable(true);
    await settle();
  }

  const user = createUser({ fake, phone, model, launch });
  const acts = {
    ...user,
    expireToken: fake.expireAccessTokens,
    expireSession: () => [fake.expireAccessTokens(), fake.revokeRefreshTokens()],
    goOffline: () => fake.setReachable(false),
    reconnect: () => recover().then(() => launch(() => pass(15_000))),
    foreground: () => launch(async () => phone.leaveAndReturn()),
    restart: phone.restart,

    switchCompany() {
      const other = phone.state.profile.memberships.find(({ companyId }) => companyId !== phone.state.companyId);
      if (other) phone.runtime.session.switchCompany(other.companyId);
    },

    colleagueSubmits: () => submitAsColleague(fake),

    async colleagueRejects() {
      const entry = fake.books('sa').entries.find(({ status }) => status === 'pending');
      if (entry) await fake.as('u-mixed').rejectEntry('sa', entry.id, 'No');
    },

    handOver() {
      identifier = identifier === 'manager' ? 'approver' : 'manager';
      return phone.runtime.session.askToSignIn();
    },

    async signOut() {
      model.giveUpDrafts();
      await phone.runtime.session.signOut();
      await acts.handOver();
    },
  };

  /** The server's check for overlaps would hide a doubled request, so none stays open. */
  const rejectAllLeave = () =>
    fake.world.companies.forEach((books) => books.leaveRequests.forEach((request) => (request.status = 'rejected')));

  /** After a kill or the end of a session, the user gets back to their screens. */
  async function comeBack() {
    await settle();
    if (phone.process.isKilled()) void phone.restart();
    else if (!phone.desk) await recover().then(() => void phone.signIn(identifier));
    else if (!phone.state.companyId) phone.runtime.session.switchCompany('sa');
    else if (shown.desk === phone.desk && shown.companyId === phone.state.companyId) return;
    else {
      shown.screens.forEach((screen) => screen.close());
      shown = { ...phone.state, screens: ['entries', 'leave'].map((topic) => phone.watch(topic)) };
    }
    await comeBack();
  }

  function check() {
    if (crashes.length > 0) throw crashes[0];
    const { userId, companyId, employeeId } = phone.member;
    phone.state.profile.memberships.forEach(model.check);

    const [entries, leave] = shown.screens.map((screen) => screen.frames.splice(0).flat());
    const owners = phone.desk.figures.client.getQueriesData({}).map(([[owner]]) => owner);
    const leaked = [
      ...[userId, ...owners].filter((id) => id !== `u-${identifier}`),
      ...entries.filter((entry) => entry.companyId !== companyId),
      ...leave.filter((request) => request.employeeId !== employeeId),
      ...phone.drafts.filter((draft) => !phone.desk.memberOf(draft.companyId)),
    ];
    deepStrictEqual(leaked, []);
  }

  async function take(act) {
    await Promise.race([act(), settle()]);
    await comeBack();
    rejectAllLeave();
    check();
  }

  try {
    await take(phone.restart);
    for (const step of steps) {
      mishap = step.mishap;
      await take(() => acts[step.act](step));
      // A kill that was still to come must not strike in the middle of a keystroke, which may rightly be lost.
      if (mishap?.fault === 'kill') await take(phone.restart);
      mishap = null;
      if (step.thenWaits) await take(() => pass(15_000));
    }

    // With no draft left, the count is of the server's records alone.
    for (let turn = 0; turn < 2; turn++) {
      for (const act of [acts.reconnect, acts.handOver]) await take(act);
      for (const { companyId } of phone.state.profile.memberships) {
        await take(() => phone.runtime.session.switchCompany(companyId));
        await take(user.finishEverything);
      }
      ok(phone.desk.countUnsent() === 0, 'A draft could not be sent');
    }
  } finally {
    phone.kill();
    jest.clearAllTimers();
  }
}
