import { QueryObserver } from '@tanstack/react-query';
import { DEMO_PASSWORD } from '../../dev/demo/logins';
import { checkForm, formOf } from '../../src/domain/entryForm';
import { listAllEntries } from '../../src/services/allEntries';
import { keyOf } from '../../src/stores/figures';
import { createRuntime } from '../../src/stores/runtime';
import { sale, TODAY } from '../contract/harness';
import { createMemoryDevice, createProcess } from '../support/memoryDevice';

const READS = {
  dashboard: { details: ['mtd'], fetch: (system, companyId) => system.getDashboard(companyId, 'mtd') },
  entries: { details: ['all', {}], fetch: (system, companyId) => listAllEntries(system, companyId, {}) },
  payslips: { details: [], fetch: (system, companyId) => system.listPayslips(companyId) },
  leave: { details: ['requests'], fetch: (system, companyId) => system.listLeaveRequests(companyId) },
};

export function formFor({ memo = 'Cash sale', amount = '100', date = TODAY, companyId = 'sa' } = {}) {
  const lines = [
    { accountId: `${companyId}-1101`, description: '', debit: amount, credit: '' },
    { accountId: `${companyId}-4102`, description: '', debit: '', credit: amount },
  ];
  return { date, memo, lines };
}

export function leaveFor({ day = '2027-01-11', reason = 'Dentist', companyId = 'sa' } = {}) {
  return { leaveTypeId: `${companyId}-annual`, startDate: day, endDate: day, halfDay: false, reason };
}

export async function submitAsColleague(fake) {
  const colleague = fake.as('u-auditor');
  return colleague.submitEntry('sa', (await colleague.createEntry('sa', sale(), '')).id);
}

/** The app on a phone, driven in the way that its screens drive it. */
export function createPhone({ connect, serverAddress, device = createMemoryDevice() }) {
  const phone = {
    device,
    process: null,
    runtime: null,
    get state() {
      return phone.runtime.session.getState();
    },
    get desk() {
      return phone.state.desk;
    },
    get member() {
      return phone.desk?.memberOf(phone.state.companyId);
    },
    get drafts() {
      return phone.desk.entryDrafts.getState().items;
    },
    get isOnline() {
      return phone.desk.connection.getState().isOnline;
    },

    kill() {
      phone.process?.killAfter(0);
      // Only for its timers: whatever else it does is cut off.
      void phone.runtime?.session.stop();
    },

    restart() {
      phone.kill();
      phone.process = createProcess();
      const { guard } = phone.process;
      phone.runtime = createRuntime({
        device: { ...device, storage: guard(device.storage), secrets: guard(device.secrets) },
        serverAddress,
        connect: (link) => guard(connect(link)),
      });
      return phone.runtime.start();
    },

    signIn: (identifier, password = DEMO_PASSWORD) =>
      phone.runtime.session.signIn(phone.runtime.serverAddress(), { identifier, password }),

    leaveAndReturn: () => ['inactive', 'background', 'active'].forEach(phone.runtime.notePresence),

    /** A screen that stays open. `frames` is all that it was ever given to draw. */
    watch(topic, { details, fetch } = READS[topic]) {
      const { desk, member } = phone;
      const observer = new QueryObserver(desk.figures.client, {
        queryKey: keyOf(member, topic, ...details),
        queryFn: () => fetch(desk.system, member.companyId),
      });
      const frames = [];
      const close = observer.subscribe(({ data }) => data && frames.push(data));
      const now = () => observer.getCurrentResult();
      return { frames, close, now, fetched: () => observer.refetch({ cancelRefetch: false }) };
    },

    /** Opens a screen, waits for its request to end, and leaves it. */
    async see(topic, read) {
      const { figures } = phone.desk;
      const screen = phone.watch(topic, read);
      const result = await screen.fetched();
      screen.close();
      await figures.saveNow();
      return result;
    },

    begin: (form = formFor()) => phone.desk.entryOutbox.begin(phone.member.companyId, form),

    edit: ({ id, status, ...entry }) =>
      phone.desk.entryOutbox.begin(entry.companyId, formOf(entry, phone.member.company, 'en'), { id, status }),

    type: (draft, form = draft.form, change) => phone.desk.entryOutbox.keep(draft, form, change),

    /** Save draft with no connection. */
    queue: (draft, form) => phone.type(draft, form, { isQueued: true }),

    async send(draft, { form = draft.form, ...options }) {
      const { desk, member } = phone;
      const release = desk.entryOutbox.hold(draft.id);
      try {
        await phone.type(draft, form, { isQueued: !options.submit });
        return await desk.entryOutbox.send(member, draft, checkForm(form, { currency: member.company }).input, options);
      } finally {
        release();
      }
    },
    save: (draft = phone.begin(), options) => phone.send(draft, { ...options, submit: false }),
    submit: (draft = phone.begin(), options) => phone.send(draft, { ...options, submit: true }),

    decide: (entry, action) => phone.desk.decide(phone.member, entry, { action, reason: 'Wrong account' }),
    requestLeave: (form = leaveFor(), mayResend = false) => phone.desk.leaveOutbox.send(phone.member, form, mayResend),
    withdraw: ({ id }) => phone.desk.leaveOutbox.withdraw(phone.member, id),
  };
  return phone;
}
