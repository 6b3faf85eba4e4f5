import { createWorldWithoutEntries } from '../../dev/demo/companies';
import { ENDPOINTS } from '../../src/services/endpoints';
import { connectOverHttp } from '../../src/services/httpSystem';
import { failureOf, startFake, TODAY } from '../contract/harness';
import { stopTheClock } from './clock';
import { createPhone, submitAsColleague } from './phone';

const phones = [];
beforeEach(() => void stopTheClock());
afterEach(() => {
  phones.splice(0).forEach((phone) => phone.kill());
  jest.useRealTimers();
});

/** A server that ignores idempotency keys, unless a test says otherwise. */
export const startServer = (options) =>
  startFake({
    world: createWorldWithoutEntries(TODAY),
    honoursIdempotencyKeys: false,
    now: () => new Date(),
    ...options,
  });

export async function startPhone(serverAddress, device) {
  const phone = createPhone({ connect: connectOverHttp, serverAddress, device });
  phones.push(phone);
  await phone.restart();
  return phone;
}

/** A phone that is signed in over HTTP, and what a test needs to look at the server. */
export async function stage(identifier = 'accountant', { device, ...options } = {}) {
  const { fake, server } = await startServer(options);
  const phone = await startPhone(server.apiUrl, device);
  await phone.signIn(identifier);

  const callsTo = (wanted) => fake.calls.filter(({ name }) => name === wanted);
  return {
    fake,
    phone,
    device: phone.device,
    callsTo,
    keysOf: (name) => callsTo(name).map(({ args }) => args.at(-1)),
    writes: () =>
      fake.calls
        .map(({ name }) => name)
        .filter((name) => ENDPOINTS[name].method !== 'GET' && !ENDPOINTS[name].isPublic),
    /** The server's entries, oldest first, each as "status total". */
    books: (companyId = 'sa') => fake.books(companyId).entries.map((entry) => `${entry.status} ${entry.totalMinor}`),
    colleaguesEntry: () => submitAsColleague(fake),

    /** Submits a draft, and loses the request or the reply of one step. */
    async submitInDoubt(fault, endpoint = 'createEntry', draft = phone.begin(), form = draft.form) {
      fake.faults[fault](endpoint);
      await expectFailure(phone.submit(draft, { form }), 'unconfirmed');
      return phone.desk.entryDrafts.find(draft.id);
    },
  };
}

export const expectFailure = async (call, kind) => expect((await failureOf(call)).kind).toBe(kind);
