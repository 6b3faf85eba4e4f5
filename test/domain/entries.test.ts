import { isSameContent, isUnchanged, reverseLines, reviewNotes, searchEntries } from '../../src/domain/entries';
import { actionsOn, needsAnotherApprover } from '../../src/domain/entryActions';
import { balancingOffer, checkForm, emptyLine, formOf } from '../../src/domain/entryForm';
import { isBlank, isTooLong } from '../../src/domain/text';
import { KWD, SAR } from '../support/samples';

const debit = (amount: string) => ({ ...emptyLine(), accountId: 'rent', debit: amount });
const credit = (amount: string) => ({ ...emptyLine(), accountId: 'bank', credit: amount });
const form = (...lines) => ({ date: '2027-01-07', memo: ' Rent ', lines });
const check = (...lines) => checkForm(form(...lines), { currency: SAR });

describe('an entry form', () => {
  test('0.10 and 0.20 balance 0.30', () => {
    expect(check(debit('0.10'), debit('0.20'), credit('0.30')).obstacle).toBeNull();
  });

  test.each([
    ['1.001', '1.000'],
    ['1.000', '1.001'],
  ])('KWD %s does not balance %s, but can be a draft', (left, right) => {
    const { obstacle, input } = checkForm(form(debit(left), credit(right)), { currency: KWD });
    expect(obstacle).toEqual({ kind: 'unbalanced' });
    expect(input?.lines).toHaveLength(2);
  });

  test('a wholly empty line is ignored', () => {
    const { obstacle, input } = check(debit('5'), { ...emptyLine(), description: '  ' }, credit('٥'));
    expect(obstacle).toBeNull();
    expect(input).toMatchObject({ memo: 'Rent', lines: [{ debitMinor: 500 }, { creditMinor: 500 }] });
  });

  test.each([
    ['badAmount', debit('1.234')],
    ['bothSides', { ...debit('5'), credit: '5' }],
    ['noAccount', { ...debit('5'), accountId: '' }],
    ['noAmount', debit('0')],
    ['longDescription', { ...debit('5'), description: 'x'.repeat(1001) }],
  ])('%s names its line, and nothing is sent', (kind, line) => {
    const { obstacle, input } = check(credit('5'), emptyLine(), line);
    expect({ obstacle, input }).toEqual({ obstacle: { kind, line: 3 }, input: null });
  });

  test('an account that is not postable is flagged', () => {
    expect(
      checkForm(form(debit('5'), credit('5')), { currency: SAR, isPostable: (id) => id !== 'bank' }).obstacle,
    ).toEqual({ kind: 'notPostable', line: 2 });
  });

  test('the limits hold exactly', () => {
    const debits = (count: number) => Array.from({ length: count }, () => debit('1'));
    expect(check(debit('5')).obstacle?.kind).toBe('tooFewLines');
    expect(check(...debits(499), credit('499')).obstacle).toBeNull();
    expect(check(...debits(500), credit('500')).obstacle?.kind).toBe('tooManyLines');
    const largest = '9999999999999.99';
    expect(check(debit(largest), credit(largest)).obstacle).toBeNull();
    expect(check(debit(largest), debit('0.01'), credit(largest), credit('0.01')).obstacle?.kind).toBe('totalTooLarge');
    expect([isTooLong('😀'.repeat(1000)), isTooLong('م'.repeat(1001))]).toEqual([false, true]);
  });

  test('the last line without an amount is offered what would balance', () => {
    const typed = form(debit('100'), credit('130'), emptyLine());
    expect(balancingOffer(typed, checkForm(typed, { currency: SAR }))).toEqual({
      index: 2,
      side: 'debit',
      amountMinor: 3000n,
    });
  });

  test('nothing is offered while an amount cannot be read', () => {
    const typed = form(debit('100'), credit('1,2,3'), emptyLine());
    expect(balancingOffer(typed, checkForm(typed, { currency: SAR }))).toBeNull();
  });

  test.each(['en', 'ar'] as const)('an entry opened for editing in %s is the same entry', (locale) => {
    const { input } = checkForm(form(debit('1234'), credit('1.234')), { currency: KWD });
    expect(checkForm(formOf(input, KWD, locale), { currency: KWD }).input).toEqual(input);
  });
});

test('a reason of only spaces or direction marks is empty', () => {
  expect([isBlank(' \n\u200F '), isBlank(' لا ')]).toEqual([true, false]);
});

describe('who may do what', () => {
  test.each([
    ['approver', 'pending', 'other', {}, ['approve', 'reject', 'duplicate']],
    ['approver', 'pending', 'me', {}, ['duplicate']],
    ['accountant', 'pending', 'other', {}, ['duplicate']],
    ['accountant', 'draft', 'me', {}, ['submit', 'edit', 'delete', 'duplicate']],
    ['accountant', 'draft', 'me', { hasUnsentEdits: true }, ['edit', 'delete', 'duplicate']],
    ['approver', 'draft', 'other', {}, ['duplicate']],
    ['accountant', 'rejected', 'me', {}, ['edit', 'duplicate']],
    ['accountant', 'rejected', 'me', { isReplaced: true }, ['duplicate']],
    ['accountant', 'posted', 'other', {}, ['duplicate', 'reverse']],
    ['employee', 'draft', 'me', {}, []],
  ] as const)('an %s, on a %s entry by %s %j: %j', (role, status, createdBy, local, actions) => {
    expect(actionsOn({ status, createdBy }, { userId: 'me', role }, local)).toEqual(actions);
  });

  test('only an approver is told that their own entry needs another', () => {
    const own = { status: 'pending', createdBy: 'me' } as const;
    expect(
      (['approver', 'accountant'] as const).map((role) => needsAnotherApprover(own, { userId: 'me', role })),
    ).toEqual([true, false]);
  });
});

describe('an entry', () => {
  const entry = {
    ...check(debit('5'), credit('5')).input,
    id: 'a',
    number: 'JE-0012',
    status: 'pending',
    totalMinor: 500,
    updatedAt: '2027-01-07T12:00:00Z',
    events: [{ action: 'created', at: new Date(2027, 0, 7, 12).toISOString() }],
  };
  const notesOn = (change, sameDay = []) => reviewNotes({ ...entry, ...change }, sameDay, '2027-01-07');

  test('draws a note only for what is unusual', () => {
    expect(notesOn({ date: '2026-12-08' }, [entry])).toEqual([]);
    expect(notesOn({ date: '2026-12-07' })).toEqual([{ kind: 'backdated', days: 31 }]);
    expect(notesOn({ date: '2027-01-08' })).toEqual([{ kind: 'future' }]);
    expect(notesOn({ lines: entry.lines.map((line) => ({ ...line, accountId: 'bank' })) })).toEqual([
      { kind: 'bothSides', accountId: 'bank' },
    ]);
  });

  test('names its live twin before a rejected one', () => {
    const others = [
      { ...entry, id: 'b', status: 'rejected' },
      { ...entry, id: 'c', totalMinor: 501 },
      { ...entry, id: 'd' },
    ];
    expect(notesOn({}, [entry, ...others])).toMatchObject([{ kind: 'twin', twin: { id: 'd' } }]);
  });

  test('reversed, has each amount on the other side', () => {
    const lines = reverseLines(entry.lines);
    expect(lines).toMatchObject([
      { accountId: 'rent', debitMinor: 0, creditMinor: 500 },
      { accountId: 'bank', debitMinor: 500, creditMinor: 0 },
    ]);
    expect(isSameContent(entry, { ...entry, lines })).toBe(false);
  });

  test('has changed where its lines have, whatever its time says', () => {
    expect(isUnchanged(entry, { ...entry, updatedAt: '2027-01-07T15:00:00+03:00' })).toBe(true);
    expect(isUnchanged(entry, { ...entry, lines: reverseLines(entry.lines) })).toBe(false);
  });

  test('is found by its number in either digits, and by its memo', () => {
    expect(['٠٠١٢', 'je-0012', 'RENT', 'salary'].map((typed) => searchEntries([entry], typed).length)).toEqual([
      1, 1, 1, 0,
    ]);
  });
});
