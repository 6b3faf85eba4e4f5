import { format } from 'date-fns/format';
import { dateOf, firstDayOf, lastDayOf, monthOf, shiftMonth } from '../../src/domain/days';
import type { Day, Month } from '../../src/types/wire';
import { sumOf } from '../../test/fake/balances';
import { bilingual } from '../../test/fake/wording';
import type { Daybook, Posting } from './daybook';
import { HOUSING_SHARE, instalmentsDueIn, TRANSPORT_SHARE } from './payslips';
import { inTurn } from './random';

type Period = {
  month: Month;
  /** Months since the books were opened. */
  age: number;
  /** 1 is January. */
  calendarMonth: number;
  title: string;
  lastDay: Day;
  /** A day of this month, or of one or two months later. */
  on(day: number, monthsLater?: 0 | 1 | 2): Day;
};

const MONTHS_OF_TRADE = 24;
const MONTHLY_GROWTH = 0.009;
/** From January: a quiet summer, and a rush to spend budgets at the year's end. */
const SEASONS = [1, 0.97, 0.95, 1, 1.02, 0.96, 0.9, 0.94, 1.06, 1.05, 1.06, 1.11];
const LOAN_MONTHS = 84;
const LOAN_MONTHLY_RATE = 0.005;
const YEARLY_INSURANCE = 54_000;

function periodOf(month: Month, age: number): Period {
  const months = [month, shiftMonth(month, 1), shiftMonth(month, 2)];
  return {
    month,
    age,
    calendarMonth: Number(month.slice(5)),
    title: format(dateOf(firstDayOf(month)), 'MMMM yyyy'),
    lastDay: lastDayOf(month),
    on: (day, monthsLater = 0) => `${months[monthsLater]}-${String(day).padStart(2, '0')}`,
  };
}

function writeOpening({ write, exactly, country }: Daybook, { on }: Period): void {
  const [receivables, payables] = [exactly(520_000), exactly(640_000)];
  write(on(1), bilingual('Opening balances', 'الأرصدة الافتتاحية'), [
    ['1101', exactly(12_000)],
    ['1102', exactly(760_000)],
    ['1103', exactly(20_000)],
    ['1121', receivables],
    ['1130', exactly(380_000)],
    ['1201', exactly(540_000)],
    ['1202', exactly(610_000)],
    ['1203', exactly(90_000)],
    ['1209', -exactly(210_000)],
    ['2101', -payables],
    ['2201', -exactly(country.bankLoan)],
    ['2202', -exactly(95_000)],
    ['3101', -exactly(750_000)],
    ['3102', -exactly(150_000)],
    ['3103'],
  ]);
  write(on(9), bilingual('Opening receivables collected', 'تحصيل أرصدة العملاء الافتتاحية'), [
    ['1102', receivables],
    ['1121'],
  ]);
  for (const date of [on(20), on(20, 1)]) {
    write(date, bilingual('Opening payables settled', 'سداد من أرصدة الموردين الافتتاحية'), [
      ['2101', payables / 2],
      ['1102'],
    ]);
  }
}

/** Pays what the months before left owing, so it runs before the month's other entries are written. */
function writeSettlements({ write, balanceOf, country }: Daybook, { on, calendarMonth }: Period): void {
  const payOff = (...codes: string[]): Posting[] => [
    ...codes.map((code): Posting => [code, -balanceOf(code)]),
    ['1102'],
  ];
  const insurer = country.socialInsurance.name;

  write(on(8), 'Utility bills paid', payOff('2102'));
  write(on(12), bilingual(`${insurer.en} contributions paid`, `سداد اشتراكات ${insurer.ar}`), payOff('2104'));
  if (calendarMonth % 3 === 1) {
    write(on(26), bilingual('Quarterly VAT return', 'سداد إقرار ضريبة القيمة المضافة'), payOff('2105', '1123'));
  }
  if (calendarMonth === 4) write(on(24), bilingual('Zakat paid', 'سداد الزكاة'), payOff('2106'));
}

/** Customers pay after one month, and suppliers are paid after two. */
function writeSalesAndPurchases(daybook: Daybook, { on, age, calendarMonth, title }: Period): void {
  const { write, about, exactly, vatOn, purchase, country } = daybook;
  const demand = (1 + MONTHLY_GROWTH) ** age * inTurn(SEASONS, calendarMonth - 1);
  let costOfGoodsSold = 0;

  const invoice = (debtor: string, revenue: string, net: number): Posting[] => [
    [debtor],
    [revenue, -net],
    ['2105', -vatOn(net)],
  ];
  const receipt = (net: number): Posting[] => [['1102', net + vatOn(net)], ['1121']];
  function goodsSold(debtor: string, revenue: string, net: number): Posting[] {
    const cost = Math.round(net * country.costShare);
    costOfGoodsSold += cost;
    return [...invoice(debtor, revenue, net), ['5101', cost], ['1130', -cost]];
  }

  const fees = exactly(52_000 + 500 * age);
  write(on(1), `Service contracts billed for ${title}`, invoice('1121', '4103', fees));
  write(on(21), bilingual('Service contract fees collected', 'تحصيل رسوم عقود الصيانة'), receipt(fees));

  [3, 10, 17, 24].forEach((day, week) => {
    const serial = age * 4 + week;
    const { en, ar } = inTurn(country.customers, serial);
    const net = about(105_000 * demand);
    const number = 4100 + serial;
    write(
      on(day),
      bilingual(`Invoice ${number}, ${en}`, `فاتورة مبيعات ${number}، ${ar}`),
      goodsSold('1121', '4101', net),
    );
    write(on(day + 2, 1), bilingual(`Receipt from ${en}`, `تحصيل من ${ar}`), receipt(net));
  });
  for (const day of [14, 28]) {
    write(
      on(day),
      bilingual('Showroom card sales', 'مبيعات المعرض عبر نقاط البيع'),
      goodsSold('1102', '4102', about(58_000 * demand)),
    );
  }
  if (age % 3 === 1)
    write(on(19), bilingual('Showroom returns', 'مردودات مبيعات المعرض'), goodsSold('1102', '4104', -about(4500)));

  [4, 16].forEach((day, half) => {
    const { en, ar } = inTurn(country.suppliers, age * 2 + half);
    const net = Math.round(costOfGoodsSold * (half ? 0.46 : 0.55));
    write(on(day), bilingual(`Stock bought from ${en}`, `شراء بضاعة من ${ar}`), purchase('1130', net, '2101'));
    write(on(day + 2, 2), bilingual(`Payment to ${en}`, `سداد مستحقات ${ar}`), [['2101', net + vatOn(net)], ['1102']]);
  });
}

function writePayroll({ write, about, exactly, books, country }: Daybook, period: Period): void {
  const { on, age, month, title, lastDay } = period;
  const { employeeRate, employerRate } = country.socialInsurance;
  const basic = exactly(98_000 + 3000 * Math.floor(age / 6));
  const [housing, transport, overtime] = [
    Math.round(basic * HOUSING_SHARE),
    Math.round(basic * TRANSPORT_SHARE),
    about(4800),
  ];
  const withheld = Math.round((basic + housing) * employeeRate);
  const employerShare = Math.round((basic + housing) * employerRate);
  const repaid = instalmentsDueIn(month, books.loans);
  const netPay = basic + housing + transport + overtime - withheld - repaid;

  write(on(26), 'Transfer to the payroll account', [['1103', netPay], ['1102']]);
  write(on(27), `Payroll for ${title}`, [
    ['5201', basic],
    ['5202', housing],
    ['5203', transport],
    ['5204', overtime],
    ['5205', employerShare],
    ['2104', -withheld - employerShare],
    ['1122', -repaid],
    ['2103'],
  ]);
  write(lastDay, bilingual('Salaries paid', 'صرف الرواتب عبر نظام حماية الأجور'), [['2103', netPay], ['1103']]);
  // Half a month's wage for each year of service.
  write(lastDay, `End-of-service accrual for ${title}`, [['5206', Math.round((basic + housing) / 24)], ['2202']]);

  // A loan is paid out in the month before its first instalment.
  const lent = books.loans.filter((loan) => loan.instalments[0]?.dueDate.startsWith(monthOf(on(1, 1))));
  write(on(15), bilingual('Employee loans paid out', 'صرف سلف الموظفين'), [
    ['1122', sumOf(lent, (loan) => loan.principalMinor)],
    ['1102'],
  ]);
}

function writeOverheads({ write, about, exactly, purchase, country }: Daybook, period: Period): void {
  const { on, age, title, lastDay } = period;
  const [supplies, fuel] = [about(900), about(2600)];

  write(on(1), `Office rent for ${title}`, purchase('5301', exactly(25_000)));
  write(on(7), 'Online advertising', purchase('5305', about(7500)));
  write(on(22), bilingual('Delivery charges', 'أجور شحن وتوصيل'), purchase('5102', about(6200)));
  write(on(23), bilingual('Petty cash expenses', 'تسوية العهدة النقدية'), [
    ['5304', supplies],
    ['5306', fuel],
    ['1101'],
  ]);
  write(on(25), bilingual('Petty cash topped up', 'استعاضة العهدة النقدية'), [['1101', supplies + fuel], ['1102']]);
  write(lastDay, `Utilities accrued for ${title}`, [['5302', about(3900)], ['5303', about(1700)], ['2102']]);
  write(lastDay, `Depreciation for ${title}`, [['5310', exactly(12_500 + 400 * Math.floor(age / 8))], ['1209']]);
  write(lastDay, `Medical insurance for ${title}`, [['5207', exactly(YEARLY_INSURANCE / 12)], ['1140']]);
  if (country.paysZakat)
    write(lastDay, bilingual('Zakat accrued', 'إثبات مخصص الزكاة'), [['5403', exactly(3200)], ['2106']]);

  if (age % 12 === 0) write(on(2), 'Medical insurance policy renewed', purchase('1140', exactly(YEARLY_INSURANCE)));
  if (age % 12 === 3) write(on(18), 'Annual audit fee', purchase('5307', exactly(28_000)));
  if (age % 8 === 7) write(on(11), 'Laptops for the sales team', purchase('1203', about(19_000)));
  if (age % 6 === 2)
    write(on(13), bilingual('Licences renewed', 'تجديد الرخص والاشتراكات الحكومية'), [['5308', about(6500)], ['1102']]);
  if (age % 6 === 4)
    write(on(20), bilingual('Insurance claim received', 'تعويض من شركة التأمين'), [['1102', about(3000)], ['4201']]);
  // Last month stands out, which gives the insights something to find.
  if (age === MONTHS_OF_TRADE - 1) write(on(15), 'Trade fair stand', purchase('5305', exactly(14_000)));
}

function writeFinancing({ write, about, exactly, balanceOf, country }: Daybook, period: Period): void {
  const { on, calendarMonth, lastDay } = period;
  write(on(5), bilingual('Bank loan instalment', 'سداد قسط القرض البنكي'), [
    ['2201', exactly(country.bankLoan / LOAN_MONTHS)],
    ['5402', Math.round(-balanceOf('2201') * LOAN_MONTHLY_RATE)],
    ['1102'],
  ]);
  write(lastDay, 'Bank and card charges', [['5401', about(1100)], ['1102']]);
  if (calendarMonth % 3 === 0) {
    write(on(20), bilingual('Dividend to the partners', 'توزيع أرباح على الشركاء'), [
      ['3104', exactly(country.dividend)],
      ['1102'],
    ]);
  }
}

/** Two years of a wholesaler's life, to the end of this month. Some receipts and payments fall later still. */
export function writeTrade(daybook: Daybook, today: Day): void {
  for (let age = 0; age <= MONTHS_OF_TRADE; age++) {
    const period = periodOf(shiftMonth(monthOf(today), age - MONTHS_OF_TRADE), age);
    if (age === 0) writeOpening(daybook, period);
    for (const writePart of [writeSettlements, writeSalesAndPurchases, writePayroll, writeOverheads, writeFinancing]) {
      writePart(daybook, period);
    }
  }
}
