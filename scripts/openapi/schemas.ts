import { toJsonSchema, toJsonSchemaDefs } from '@valibot/to-json-schema';
import type * as v from 'valibot';
import * as accounts from '../../src/types/accounts';
import * as dashboard from '../../src/types/dashboard';
import * as journal from '../../src/types/journal';
import * as reports from '../../src/types/reports';
import * as selfService from '../../src/types/selfService';
import * as session from '../../src/types/session';
import * as statistics from '../../src/types/statistics';
import * as wire from '../../src/types/wire';

/** OpenAPI 3.1's own dialect. */
const target = 'draft-2020-12';

/** Each exported `FooSchema` is the component `Foo`. Sorted, since loaders differ in the order of a module's exports. */
const NAMED_SCHEMAS = [accounts, dashboard, journal, reports, selfService, session, statistics, wire]
  .flatMap((exported): [string, unknown][] => Object.entries(exported))
  .filter(([name]) => name.endsWith('Schema'))
  .map(([name, schema]) => [name.replace(/Schema$/, ''), schema as v.GenericSchema] as const)
  .sort(([a], [b]) => (a < b ? -1 : 1));

const pathTo = (name: string) => `#/components/schemas/${name}`;

export function componentSchemas() {
  return toJsonSchemaDefs(Object.fromEntries(NAMED_SCHEMAS), {
    target,
    overrideRef: ({ referenceId }) => pathTo(referenceId),
  });
}

export function describeSchema(schema: v.GenericSchema): object {
  const named = NAMED_SCHEMAS.find(([, candidate]) => candidate === schema);
  return named ? { $ref: pathTo(named[0]) } : { ...toJsonSchema(schema, { target }), $schema: undefined };
}
