import type { Currency } from '../../src/types/session';
import { bilingual } from '../../test/fake/wording';
import type { Bilingual } from '../../test/fake/world';

/** What differs between trading in one country and in the other. The demo's amounts are all written in riyals. */
export type Country = {
  unitsPerRiyal: number;
  vatRate: number;
  paysZakat: boolean;
  socialInsurance: { name: Bilingual; employeeRate: number; employerRate: number };
  /** What goods cost, as a share of their price. */
  costShare: number;
  /** The partners' profit share each quarter. */
  dividend: number;
  bankLoan: number;
  /** The Saudi office writes its trade in Arabic and its overheads in English. The Kuwaiti one writes only English. */
  writesArabic: boolean;
  /** By `MM-DD`. */
  nationalDays: Record<string, Bilingual>;
  customers: Bilingual[];
  suppliers: Bilingual[];
};

export const SAUDI_ARABIA: Country = {
  unitsPerRiyal: 1,
  vatRate: 0.15,
  paysZakat: true,
  socialInsurance: { name: bilingual('GOSI', 'التأمينات الاجتماعية'), employeeRate: 0.0975, employerRate: 0.1175 },
  costShare: 0.58,
  dividend: 90_000,
  bankLoan: 600_000,
  writesArabic: true,
  nationalDays: {
    '02-22': bilingual('Founding Day', 'يوم التأسيس'),
    '09-23': bilingual('National Day', 'اليوم الوطني'),
  },
  customers: [
    bilingual('Al Nakheel Contracting', 'شركة النخيل للمقاولات'),
    bilingual('Al Manar Schools', 'مدارس المنار الأهلية'),
    bilingual('Al Shifa Clinics', 'مجمع عيادات الشفاء'),
    bilingual('Tuwaiq Hotels', 'فنادق طويق'),
    bilingual('Al Ofuq Engineering', 'مكتب الأفق للاستشارات الهندسية'),
  ],
  suppliers: [
    bilingual('Najd Furniture Factory', 'مصنع نجد للأثاث'),
    bilingual('Al Sahel Electronics', 'مؤسسة الساحل للإلكترونيات'),
    bilingual('Al Bayan Paper', 'شركة البيان للورق'),
  ],
};

export const KUWAIT: Country = {
  unitsPerRiyal: 0.08,
  vatRate: 0,
  paysZakat: false,
  socialInsurance: { name: bilingual('PIFSS', 'التأمينات الاجتماعية'), employeeRate: 0.105, employerRate: 0.115 },
  costShare: 0.7,
  dividend: 0,
  bankLoan: 900_000,
  writesArabic: false,
  nationalDays: {
    '01-01': bilingual("New Year's Day", 'رأس السنة الميلادية'),
    '02-25': bilingual('National Day', 'العيد الوطني'),
    '02-26': bilingual('Liberation Day', 'عيد التحرير'),
  },
  customers: [
    bilingual('Failaka Marine', 'شركة فيلكا البحرية'),
    bilingual('Al Seef Towers', 'أبراج السيف'),
    bilingual('Salmiya Medical Centre', 'مركز السالمية الطبي'),
  ],
  suppliers: [bilingual('Shuwaikh Metalworks', 'مصنع الشويخ للمعادن'), bilingual('Al Boom Imports', 'البوم للاستيراد')],
};

/** An amount in riyals as minor units of a company's own currency. */
export function toMinor(riyals: number, { unitsPerRiyal }: Country, { currencyDecimals }: Currency): number {
  return Math.round(riyals * unitsPerRiyal * 10 ** currencyDecimals);
}
