import { MAX_AMOUNT_DIGITS, MAX_ENTRY_LINES, MAX_TEXT_LENGTH } from '../../src/config/limits';
import { localiseDigits } from '../../src/domain/digits';
import type { EntryEvent } from '../../src/types/journal';
import type { Day } from '../../src/types/wire';
import type { Bilingual, StoredEntry } from './world';

export const bilingual = (en: string, ar: string): Bilingual => ({ en, ar });

export const arabicDigits = (value: number | string): string => localiseDigits(String(value), 'ar').replace('.', '٫');

export const BACK_OFFICE_NAME = bilingual('Back office', 'الإدارة المالية');

export const MESSAGES = {
  wrongCredentials: bilingual('The username or password is wrong.', 'اسم المستخدم أو كلمة المرور غير صحيحة.'),
  sessionExpired: bilingual('The session has expired.', 'انتهت صلاحية الجلسة.'),
  notAMember: bilingual('You have no access to this company.', 'ليست لديك صلاحية الوصول إلى هذه الشركة.'),
  wrongRole: bilingual('This needs another role.', 'يتطلب هذا الإجراء صلاحية أخرى.'),
  notAnEmployee: bilingual('You have no employee record here.', 'ليس لديك ملف موظف في هذه الشركة.'),
  notFound: bilingual('The record was not found.', 'السجل غير موجود.'),
  invalidRequest: bilingual('The request is not valid.', 'الطلب غير صالح.'),
  failedOnDemand: bilingual('The server could not do this.', 'تعذّر على الخادم تنفيذ الطلب.'),
  keyReused: bilingual('This key was used for another request.', 'سبق استخدام هذا المفتاح في طلب آخر.'),
  invalidDate: bilingual('That date does not exist.', 'التاريخ غير صحيح.'),
  textTooLong: bilingual(
    `A text may have at most ${MAX_TEXT_LENGTH} characters.`,
    `يجب ألا يزيد النص على ${arabicDigits(MAX_TEXT_LENGTH)} حرف.`,
  ),

  notTheAuthor: bilingual('Only its author can change this entry.', 'لا يحق تعديل القيد إلا لمن أنشأه.'),
  ownEntry: bilingual('You cannot decide on your own entry.', 'لا يمكنك اعتماد قيد أنشأته أو رفضه.'),
  statusChanged: bilingual('The status has changed.', 'تغيّرت حالة السجل.'),
  closedPeriod: (through: Day) =>
    bilingual(
      `The period is closed. Choose a date after ${through}.`,
      `الفترة المحاسبية مقفلة. اختر تاريخًا بعد ${arabicDigits(through.replaceAll('-', '/'))}.`,
    ),
  unknownAccount: bilingual('An account is not in the chart.', 'أحد الحسابات غير موجود في دليل الحسابات.'),
  notPostable: (code: string) =>
    bilingual(`Account ${code} does not take postings.`, `الحساب ${arabicDigits(code)} لا يقبل الترحيل.`),
  invalidAmount: bilingual('An amount is not valid.', 'أحد المبالغ غير صالح.'),
  amountTooLarge: bilingual(
    `An amount may have at most ${MAX_AMOUNT_DIGITS} digits.`,
    `يجب ألا يزيد المبلغ على ${arabicDigits(MAX_AMOUNT_DIGITS)} رقمًا.`,
  ),
  tooManyLines: bilingual(
    `An entry may have at most ${MAX_ENTRY_LINES} lines.`,
    `يجب ألا يزيد القيد على ${arabicDigits(MAX_ENTRY_LINES)} سطر.`,
  ),
  oneSideOnly: bilingual('Each line needs either a debit or a credit.', 'يجب أن يكون كل سطر إما مدينًا وإما دائنًا.'),
  tooFewLines: bilingual('An entry needs at least two lines.', 'يجب أن يتضمن القيد سطرين على الأقل.'),
  unbalanced: bilingual('Debits and credits are not equal.', 'إجمالي المدين لا يساوي إجمالي الدائن.'),
  reasonRequired: bilingual('A rejection needs a reason.', 'يجب ذكر سبب الرفض.'),

  unknownLeaveType: bilingual('You have no balance of this leave type.', 'ليس لديك رصيد من هذا النوع من الإجازات.'),
  endBeforeStart: bilingual('The leave ends before it starts.', 'تاريخ نهاية الإجازة يسبق تاريخ بدايتها.'),
  halfDaySpan: bilingual('A half day starts and ends on one date.', 'إجازة نصف اليوم تبدأ وتنتهي في اليوم نفسه.'),
  noWorkingDays: bilingual('These dates hold no working day.', 'لا تتضمن الفترة المختارة أي يوم عمل.'),
  leaveOverlap: bilingual('You already have leave on these dates.', 'لديك طلب إجازة آخر في الفترة نفسها.'),
  overBalance: (asked: number, available: number) =>
    bilingual(
      `Your leave balance is not enough: ${asked} requested, ${available} available.`,
      `رصيد إجازاتك لا يكفي: الأيام المطلوبة ${arabicDigits(asked)}، والمتاحة ${arabicDigits(available)}.`,
    ),
};

const ARABIC_VERBS: Record<EntryEvent['action'], string> = {
  created: 'أُنشئ',
  submitted: 'أُرسل',
  approved: 'اعتُمد',
  rejected: 'رُفض',
  posted: 'رُحّل',
};

export function describeEvent({ number }: StoredEntry, action: EntryEvent['action']): Bilingual {
  if (action === 'created' || !number) return bilingual(`New entry ${action}`, `${ARABIC_VERBS[action]} قيد جديد`);
  return bilingual(`Entry ${number} ${action}`, `${ARABIC_VERBS[action]} القيد ${number}`);
}
