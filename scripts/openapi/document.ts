import { join } from 'node:path';
import type * as v from 'valibot';
import type { Endpoint } from '../../src/lib/http';
import { ENDPOINTS, NoContentSchema, type EndpointName } from '../../src/services/endpoints';
import type { Feature } from '../../src/types/session';
import { ErrorBodySchema } from '../../src/types/wire';
import { OPERATION_NAMES, OPERATIONS, TAGS } from './operations';
import { PARAMETERS, type Parameter } from './parameters';
import { componentSchemas, describeSchema } from './schemas';

export const OPENAPI_FILE = join(__dirname, '../../docs/openapi.json');

const INFO = {
  title: 'The company system that Safi talks to',
  version: '1.0.0',
  description:
    'Written by `npm run openapi` from the schemas that the app validates replies with. Money is an integer of minor ' +
    'units, ranges include both ends, and unknown fields are ignored. Parts marked `x-feature` are optional.',
};

const ERRORS = [
  { status: 401, name: 'Unauthorized', description: 'The token is bad or expired, or the credentials are wrong.' },
  { status: 403, name: 'Forbidden', description: "The user's role in this company does not allow it." },
  { status: 404, name: 'Gone', description: 'There is no such record.' },
  { status: 409, name: 'Conflict', description: "The record's status has changed." },
  { status: 422, name: 'Refused', description: 'A rule refuses it. The app shows the message as it is.' },
  { status: 429, name: 'TooManyRequests', description: 'The client should slow down.', mayAskToWait: true },
  { status: 503, name: 'Unavailable', description: 'The server is down for now.', mayAskToWait: true },
];

const RETRY_AFTER = { 'Retry-After': { description: 'Seconds, or an HTTP date.', schema: { type: 'string' } } };

const jsonOf = (schema: v.GenericSchema) => ({ content: { 'application/json': { schema: describeSchema(schema) } } });

function describedAs(description: string | undefined, feature: Feature | undefined) {
  const condition = feature && `Optional: the app uses it only when \`features\` lists \`${feature}\`.`;
  return { description: [description, condition].filter(Boolean).join(' ') || undefined, 'x-feature': feature };
}

function describeParameter({ schema, description, feature, ...place }: Parameter) {
  return { ...place, ...describedAs(description, feature), schema: describeSchema(schema) };
}

function describeOperation(name: EndpointName) {
  const { path, reply, isPublic }: Endpoint = ENDPOINTS[name];
  const { tag, summary, description, feature, body, parameters = [], refusals = [] } = OPERATIONS[name];
  const hasId = path.includes('{id}');
  const isDataCall = tag !== 'Sign-in';
  const parameterNames = [
    hasId && 'id',
    isDataCall && !path.startsWith('/companies/') && 'companyId',
    ...parameters,
    'language',
  ];
  const statuses = [401, isDataCall && 403, hasId && 404, ...refusals, 429, 503];
  const errors = ERRORS.filter(({ status }) => statuses.includes(status));

  return {
    operationId: name,
    tags: [tag],
    summary,
    ...describedAs(description, feature),
    security: isPublic ? [] : undefined,
    parameters: parameterNames.filter(Boolean).map((parameter) => ({ $ref: `#/components/parameters/${parameter}` })),
    requestBody: body && { required: true, ...jsonOf(body) },
    responses: {
      ...(reply === NoContentSchema
        ? { 204: { description: 'Done.' } }
        : { 200: { description: 'Done.', ...jsonOf(reply) } }),
      ...Object.fromEntries(errors.map((error) => [error.status, { $ref: `#/components/responses/${error.name}` }])),
    },
  };
}

function describePaths() {
  const paths: Record<string, object> = {};
  for (const name of OPERATION_NAMES) {
    const { method, path } = ENDPOINTS[name];
    paths[path] = { ...paths[path], [method.toLowerCase()]: describeOperation(name) };
  }
  return paths;
}

export function renderOpenApi(): string {
  const parameters = Object.entries(PARAMETERS).map(([name, parameter]) => [name, describeParameter(parameter)]);
  const responses = ERRORS.map(({ name, description, mayAskToWait }) => [
    name,
    { description, headers: mayAskToWait && RETRY_AFTER, ...jsonOf(ErrorBodySchema) },
  ]);
  const document = {
    openapi: '3.1.0',
    info: INFO,
    servers: [{ url: 'https://{address}', variables: { address: { default: 'erp.example.com/api' } } }],
    security: [{ accessToken: [] }],
    tags: Object.entries(TAGS).map(([name, description]) => ({ name, description })),
    paths: describePaths(),
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      parameters: Object.fromEntries(parameters),
      responses: Object.fromEntries(responses),
      schemas: componentSchemas(),
    },
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}
