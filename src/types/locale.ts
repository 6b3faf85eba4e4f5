export type Language = 'ar' | 'en';

/** A language with its digits. Plain `ar` writes ١٢٣. */
export type Locale = 'en' | 'ar' | 'ar-u-nu-latn';
