import { writeFileSync } from 'node:fs';
import { relative } from 'node:path';
import { OPENAPI_FILE, renderOpenApi } from './document';

writeFileSync(OPENAPI_FILE, renderOpenApi());
console.log(`Wrote ${relative('', OPENAPI_FILE)}`);
