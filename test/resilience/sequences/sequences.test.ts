import fc from 'fast-check';
import { stopTheClock } from '../clock';
import { play } from './play';

const SEQUENCES = Number(process.env.SEQUENCES ?? 200);
const SEED = Number(process.env.SEED ?? 20270107);

const weighted = (weights) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)));

const mishap = fc.oneof(
  { weight: 1, arbitrary: fc.record({ fault: fc.constant('kill'), afterSteps: fc.nat(24) }) },
  {
    weight: 4,
    arbitrary: fc.record({
      fault: weighted({ dropReply: 4, dropRequest: 3, hold: 2, fail: 2 }),
      status: fc.constantFrom(500, 422, 429),
      onlyWrites: fc.constantFrom(true, true, true, false),
      afterRequests: fc.constantFrom(0, 0, 0, 1, 1, 2),
    }),
  },
);

const step = fc.record({
  act: weighted({
    create: 9,
    retry: 5,
    reopen: 4,
    editDraft: 6,
    correct: 3,
    submit: 2,
    approve: 2,
    reject: 2,
    colleagueSubmits: 2,
    colleagueRejects: 3,
    requestLeave: 4,
    switchCompany: 1,
    expireToken: 1,
    expireSession: 1,
    goOffline: 1,
    reconnect: 4,
    foreground: 1,
    restart: 1,
    handOver: 1,
    signOut: 1,
  }),
  // So few values that most entries have a twin.
  memo: weighted({ Rent: 3, Fuel: 1 }),
  amount: weighted({ 1: 3, 2: 1 }),
  button: weighted({ submit: 3, save: 3, back: 1 }),
  pick: fc.nat(5),
  mishap: fc.option(mishap, { freq: 2 }),
  thenWaits: fc.boolean(),
});

const server = fc.record({ optionalParts: fc.boolean(), honoursIdempotencyKeys: fc.constantFrom(false, false, true) });

beforeEach(() => void stopTheClock());
afterEach(() => void jest.useRealTimers());

test(
  `nothing is doubled, lost or leaked in ${SEQUENCES} random sequences`,
  () =>
    fc.assert(fc.asyncProperty(server, fc.array(step, { maxLength: 60, size: 'max' }), play), {
      numRuns: SEQUENCES,
      seed: SEED,
      unbiased: true,
      includeErrorInReport: true,
    }),
  120_000 + SEQUENCES * 500,
);
