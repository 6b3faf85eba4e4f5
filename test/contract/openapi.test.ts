import { readFileSync } from 'node:fs';
import { OPENAPI_FILE, renderOpenApi } from '../../scripts/openapi/document';
import { ENDPOINTS } from '../../src/services/endpoints';
import { FEATURES } from '../../src/types/session';

const text = renderOpenApi();
const document: unknown = JSON.parse(text);
const valuesOf = (key: string) =>
  new Set([...text.matchAll(new RegExp(`"${key}": "(.*?)"`, 'g'))].map(([, value = '']) => value));

test('docs/openapi.json is up to date (if not: npm run openapi)', () => {
  expect(JSON.parse(readFileSync(OPENAPI_FILE, 'utf8'))).toEqual(document);
});

test('it has every endpoint, and marks every optional feature', () => {
  expect(valuesOf('operationId')).toEqual(new Set(Object.keys(ENDPOINTS)));
  expect(valuesOf('x-feature')).toEqual(new Set(FEATURES));
});

test('every reference leads to a component', () => {
  const references = valuesOf('\\$ref');
  expect(references).toContain('#/components/schemas/Minor');
  for (const reference of references) expect(document).toHaveProperty(reference.split('/').slice(1));
});
