// Leaves Intl as Hermes has it.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.NumberFormat.prototype.formatToParts;
delete Intl.DateTimeFormat.prototype.formatToParts;
