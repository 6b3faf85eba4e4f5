import { act, fireEvent, screen } from '@testing-library/react-native';
import { find, launch, press, signIn, type } from './harness';

async function fillLine(line: number, code: string, side: string) {
  await press(`Line ${line} account`);
  await type('Search accounts', code);
  await press(new RegExp(code));
  await type(`Line ${line} ${side}`, '100');
}

test('two taps in one tick on Submit make one entry', async () => {
  const { fake } = launch();
  await signIn('accountant');
  await press('New entry');
  await fillLine(1, '5301', 'debit');
  await fillLine(2, '1102', 'credit');
  expect(screen.getByLabelText('Line 1 debit')).toHaveProp('inputMode', 'decimal');

  const submit = await find('Submit');
  await act(async () => [1, 2].forEach(() => fireEvent.press(submit)));
  await screen.findByText('Entry sent for approval');
  expect(fake.calls.map(({ name }) => name).filter((name) => /^(create|submit)/.test(name))).toEqual([
    'createEntry',
    'submitEntry',
  ]);
});

test('a screen that throws shows a recovery page, and its draft survives', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const DateInput = jest.fn(({ children }) => children);
  launch({ DateInput });
  await signIn('accountant');
  await press('New entry');
  await type('Memo', 'Still here');

  DateInput.mockImplementation(() => {
    throw new Error('Broken');
  });
  await press('Add line');
  await screen.findByText('This screen could not be shown');

  DateInput.mockImplementation(({ children }) => children);
  await press('Retry');
  expect(await screen.findByLabelText('Memo')).toHaveDisplayValue('Still here');
  log.mockRestore();
});

test('a draft that cannot be stored says so, and a memo past the limit is kept whole', async () => {
  const { device } = launch();
  await signIn('accountant');
  await press('New entry');
  device.storage.setItem = () => Promise.reject(new Error('Full'));
  await type('Memo', 'x'.repeat(1001));
  await screen.findByText(/could not be saved on the phone/);
  expect(screen.getByText('Keep this to 1,000 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Memo').props.value).toHaveLength(1001);
});

test('a dismissed rejection stays dismissed after a restart', async () => {
  const { restart } = launch();
  await signIn('accountant');
  await press('Dismiss');
  await find(/Net income/);
  restart();
  await press('Journal', 'tab');
  await find('Rejected');
  await press('Dashboard', 'tab');
  await screen.findByRole('button', { name: 'Refresh', busy: false });
  expect(screen.queryByText('Sent back to you')).toBeNull();
});
