import { screen } from '@testing-library/react-native';
import { find, launch, press, signIn } from './harness';

test("a payslip whose lines do not add up shows the server's net pay, and says so", async () => {
  const { fake } = launch();
  for (const payslip of fake.books('sa').payslips)
    Object.assign(payslip, { earnings: [{ label: 'Basic', amountMinor: 900_000 }], deductions: [], netMinor: 850_000 });
  await signIn('accountant');
  await press('Me', 'tab');
  await press(/Payslips/);
  await press(/Net pay/);
  expect(await screen.findByText(/The lines add up to .SAR\s9,000\.00/)).toBeOnTheScreen();
  expect(screen.getByText(/SAR\s8,500\.00/)).toBeOnTheScreen();
});

test("a loan's schedule marks what is paid and what is next", async () => {
  launch();
  await signIn('mixed');
  await press(/Gulf Pearl/);
  await press(/Loans/);
  expect(await find(/Next instalment/)).toHaveTextContent(
    /Remaining.KWD\s33\.334.*Principal.KWD\s100\.000.*Next instalment.KWD\s33\.334/,
  );
  await press(/Next instalment/);
  await screen.findByText('Next');
  expect(screen.getAllByText('Paid')).toHaveLength(2);
  expect(screen.getByText(/Last instalment/)).toBeOnTheScreen();
});

test('an error never looks like an empty list', async () => {
  const { fake } = launch();
  await signIn('founder');
  await press('Me', 'tab');
  await press(/Loans/);
  await screen.findByText(/would appear here/);
  fake.faults.fail('listLoans', { status: 500 });
  await press('Refresh');
  await find('Retry');
  expect(screen.queryByText('No loans')).toBeNull();
});
