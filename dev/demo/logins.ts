export const DEMO_PASSWORD = 'safi-demo';

export const DEMO_LOGINS: { identifier: string; label: { en: string; ar: string } }[] = [
  { identifier: 'accountant', label: { en: 'Accountant', ar: 'محاسب' } },
  { identifier: 'approver', label: { en: 'Approver', ar: 'مسؤول اعتماد' } },
  { identifier: 'employee', label: { en: 'Employee', ar: 'موظف' } },
  { identifier: 'manager', label: { en: 'Two companies', ar: 'شركتان' } },
  { identifier: 'mixed', label: { en: 'Mixed roles', ar: 'أدوار مختلفة' } },
  { identifier: 'auditor', label: { en: 'Auditor', ar: 'مراجع حسابات' } },
  { identifier: 'founder', label: { en: 'New company', ar: 'شركة جديدة' } },
  { identifier: 'nobody', label: { en: 'No company', ar: 'بلا شركة' } },
];
