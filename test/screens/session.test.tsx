import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, BackHandler, I18nManager } from 'react-native';
import { find, launch, press, signIn, type } from './harness';

function moveApp(state: string) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.calls.findLast(([event]) => event === 'change');
  return act(async () => listener(state));
}

test('Sign-in offers autofill, names what is wrong, and keeps what was typed', async () => {
  launch();
  await signIn(' accountant ', '');
  await screen.findByText('Enter your password.');
  await signIn(' accountant ', 'guess');
  await screen.findByText('The email, username or password is wrong.');
  expect(screen.getByLabelText('Password').props).toMatchObject({
    value: 'guess',
    secureTextEntry: true,
    autoComplete: 'current-password',
  });

  await signIn(' accountant ');
  expect(await screen.findAllByRole('tab')).toHaveLength(5);
});

test('an employee lands on Me in their own language, right to left, with no tab bar', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
  launch();
  await signIn('employee');
  await screen.findByText('٢٢ يومًا');
  expect(screen.queryAllByRole('tab')).toEqual([]);
  expect(screen.root).toHaveStyle({ direction: 'rtl' });
  expect(forceRTL).toHaveBeenLastCalledWith(true);

  await press(/الإعدادات/);
  await press('123', 'radio');
  await press('رجوع');
  await screen.findByText('22 يومًا');
});

test('someone with no employee record is told why Me holds only Settings', async () => {
  const { fake } = launch();
  await signIn('auditor');
  await press('Me', 'tab');
  await screen.findByText(/no employee record/);
  await find(/Settings/);
  expect(fake.calls.map(({ name }) => name)).not.toContain('listPayslips');
});

test('a build with no address asks once, takes only HTTPS, and lets it be changed', async () => {
  const { connect, restart } = launch({}, { serverAddress: null });
  await type('Server address', 'http://erp.example.com');
  await press('Continue');
  await screen.findByText(/only over HTTPS/);
  await type('Server address', ' ERP.example.com/api/ ');
  await press('Continue');
  await screen.findByText('erp.example.com');

  restart();
  await press('Change server');
  await type('Server address', 'books.example.com');
  await press('Continue');
  await signIn('accountant');
  await find(/Net income/);
  expect(new Set(connect.mock.calls.map(([link]) => link.address))).toEqual(new Set(['https://books.example.com']));
});

test('the back button closes a sheet', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  launch();
  await signIn('accountant');
  await press('Switch company');
  await screen.findByText('Your companies');
  await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(screen.queryByText('Your companies')).toBeNull();
});

test('figures are covered whenever the app is away, and refreshed on its return', async () => {
  const { fake } = launch();
  const dashboardReads = () => fake.calls.filter(({ name }) => name === 'getDashboard');
  await signIn('accountant');
  await find(/Net income/);
  await moveApp('inactive');
  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
  expect(screen.queryByText('Net income')).toBeNull();

  await moveApp('background');
  await moveApp('active');
  await find(/Net income/);
  await waitFor(() => expect(dashboardReads()).toHaveLength(2));
});

test('the lock asks after a minute away and at start, and not before', async () => {
  let aheadMs = 0;
  const lock = { authenticate: jest.fn(async () => 'passed'), setCaptureBlocked: jest.fn(async () => undefined) };
  const { restart } = launch({ lock, now: () => new Date(Date.now() + aheadMs) });
  async function stayAway(seconds: number) {
    await moveApp('background');
    aheadMs += seconds * 1000;
    await moveApp('active');
  }

  await signIn('accountant');
  await press('Your profile');
  await press('App lock', 'switch');
  await waitFor(() => expect(lock.setCaptureBlocked).toHaveBeenCalledWith(true));

  lock.authenticate.mockResolvedValue('failed');
  await stayAway(10);
  expect(screen.queryByText('Safi is locked')).toBeNull();
  await stayAway(60);
  await screen.findByText('Safi is locked');
  expect(screen.queryByText('Sara Al-Harbi')).toBeNull();

  restart();
  await screen.findByText('Safi is locked');
  lock.authenticate.mockResolvedValue('passed');
  await press('Unlock');
  await find(/Net income/);
});
