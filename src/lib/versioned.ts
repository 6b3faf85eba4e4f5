import * as v from 'valibot';
import { FORMAT_VERSION } from '../types/stored';

export const packStored = (data: unknown): string => JSON.stringify({ version: FORMAT_VERSION, data });

/** Throws on anything but today's format. Migrations from earlier versions belong here. */
export function unpackStored<Data>(schema: v.GenericSchema<unknown, Data>, text: string): Data {
  const { data } = v.parse(v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() }), JSON.parse(text));
  return v.parse(schema, data);
}
