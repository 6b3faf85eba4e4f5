import common from './common.json';
import journal from './journal.json';
import reports from './reports.json';
import selfService from './selfService.json';
import session from './session.json';

export const en = { ...common, ...journal, ...reports, ...selfService, ...session };
