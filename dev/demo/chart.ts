import type { AccountType } from '../../src/types/accounts';
import type { StoredAccount } from '../../test/fake/world';
import type { Country } from './countries';

type Row = [code: string, name: string, nameAr: string];

const CASH_GROUP = '110';
const CURRENT_GROUPS = ['11', '21'];
const VAT_CODES = ['1123', '2105'];
const ZAKAT_CODES = ['2106', '5403'];

/** An account's parent is the one with the longest code that its own starts with. */
const rowsByType = (insurer: string): Record<AccountType, Row[]> => ({
  asset: [
    ['1', 'Assets', 'الأصول'],
    ['11', 'Current assets', 'الأصول المتداولة'],
    ['110', 'Cash and cash equivalents', 'النقدية وما في حكمها'],
    ['1101', 'Cash on hand', 'النقدية في الصندوق'],
    ['1102', 'Main bank account', 'الحساب البنكي الرئيسي'],
    ['1103', 'Payroll bank account', 'حساب الرواتب البنكي'],
    ['112', 'Receivables', 'الذمم المدينة'],
    ['1121', 'Trade receivables', 'العملاء'],
    ['1122', 'Employee loans', 'سلف الموظفين'],
    ['1123', 'Input VAT', 'ضريبة القيمة المضافة على المشتريات'],
    ['1130', 'Inventory', 'المخزون'],
    ['1140', 'Prepaid insurance', 'تأمين مدفوع مقدمًا'],
    ['12', 'Property and equipment', 'الممتلكات والمعدات'],
    ['1201', 'Vehicles', 'السيارات'],
    ['1202', 'Furniture and fittings', 'الأثاث والتجهيزات'],
    ['1203', 'Computers', 'أجهزة الحاسب'],
    ['1209', 'Accumulated depreciation', 'مجمع الإهلاك'],
  ],
  liability: [
    ['2', 'Liabilities', 'الالتزامات'],
    ['21', 'Current liabilities', 'الالتزامات المتداولة'],
    ['2101', 'Trade payables', 'الموردون'],
    ['2102', 'Accrued expenses', 'مصروفات مستحقة'],
    ['2103', 'Salaries payable', 'رواتب مستحقة'],
    ['2104', `${insurer} payable`, 'التأمينات الاجتماعية المستحقة'],
    ['2105', 'Output VAT', 'ضريبة القيمة المضافة على المبيعات'],
    ['2106', 'Zakat provision', 'مخصص الزكاة'],
    ['2107', 'Customer advances', 'دفعات مقدمة من العملاء'],
    ['22', 'Long-term liabilities', 'الالتزامات طويلة الأجل'],
    ['2201', 'Bank loan', 'قرض بنكي'],
    ['2202', 'End-of-service provision', 'مخصص مكافأة نهاية الخدمة'],
  ],
  equity: [
    ['3', 'Equity', 'حقوق الملكية'],
    ['3101', 'Share capital', 'رأس المال'],
    ['3102', 'Statutory reserve', 'الاحتياطي النظامي'],
    ['3103', 'Retained earnings', 'الأرباح المبقاة'],
    ['3104', 'Dividends paid', 'توزيعات الأرباح'],
  ],
  revenue: [
    ['4', 'Revenue', 'الإيرادات'],
    ['41', 'Operating revenue', 'إيرادات النشاط'],
    ['4101', 'Wholesale sales', 'مبيعات الجملة'],
    ['4102', 'Showroom sales', 'مبيعات المعرض'],
    ['4103', 'Service contracts', 'إيرادات عقود الصيانة'],
    ['4104', 'Sales returns', 'مردودات المبيعات'],
    ['4201', 'Other income', 'إيرادات أخرى'],
  ],
  expense: [
    ['5', 'Expenses', 'المصروفات'],
    ['51', 'Cost of sales', 'تكلفة المبيعات'],
    ['5101', 'Cost of goods sold', 'تكلفة البضاعة المباعة'],
    ['5102', 'Freight and delivery', 'الشحن والتوصيل'],
    ['52', 'Staff costs', 'تكاليف الموظفين'],
    ['5201', 'Basic salaries', 'الرواتب الأساسية'],
    ['5202', 'Housing allowance', 'بدل السكن'],
    ['5203', 'Transport allowance', 'بدل النقل'],
    ['5204', 'Overtime', 'العمل الإضافي'],
    ['5205', `${insurer} employer share`, 'حصة المنشأة في التأمينات الاجتماعية'],
    ['5206', 'End-of-service benefits', 'مكافأة نهاية الخدمة'],
    ['5207', 'Medical insurance', 'التأمين الطبي'],
    ['53', 'General and administrative', 'المصروفات العمومية والإدارية'],
    ['5301', 'Office rent', 'إيجار المكتب'],
    ['5302', 'Electricity and water', 'الكهرباء والمياه'],
    ['5303', 'Telephone and internet', 'الهاتف والإنترنت'],
    ['5304', 'Office supplies', 'القرطاسية والمطبوعات'],
    ['5305', 'Marketing', 'التسويق والإعلان'],
    ['5306', 'Fuel and repairs', 'الوقود والصيانة'],
    ['5307', 'Professional fees', 'أتعاب مهنية'],
    ['5308', 'Government fees', 'رسوم حكومية'],
    ['5309', 'Travel', 'السفر والانتداب'],
    ['5310', 'Depreciation', 'الإهلاك'],
    ['54', 'Finance and other costs', 'تكاليف التمويل ومصروفات أخرى'],
    ['5401', 'Bank charges', 'رسوم بنكية'],
    ['5402', 'Finance costs', 'تكاليف التمويل'],
    ['5403', 'Zakat', 'الزكاة'],
  ],
});

export const accountIdOf = (companyId: string, code: string): string => `${companyId}-${code}`;

export function createChart(companyId: string, { socialInsurance, vatRate, paysZakat }: Country): StoredAccount[] {
  const unusedCodes = [...(vatRate ? [] : VAT_CODES), ...(paysZakat ? [] : ZAKAT_CODES)];

  return Object.entries(rowsByType(socialInsurance.name.en)).flatMap(([type, allRows]) => {
    const rows = allRows.filter(([code]) => !unusedCodes.includes(code));
    return rows.map(([code, name, nameAr], index) => {
      const parent = rows.slice(0, index).findLast(([above]) => code.startsWith(above));
      const isPostable = !rows[index + 1]?.[0].startsWith(code);
      return {
        id: accountIdOf(companyId, code),
        code,
        name,
        nameAr,
        type: type as AccountType,
        parentId: parent ? accountIdOf(companyId, parent[0]) : null,
        isPostable,
        isCash: isPostable && code.startsWith(CASH_GROUP),
        isCurrent: CURRENT_GROUPS.some((group) => code.startsWith(group)),
      };
    });
  });
}
