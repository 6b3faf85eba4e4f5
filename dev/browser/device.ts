import { createPortableDevice } from '../../src/lib/phone/portableDevice';
import type { Device } from '../../src/types/device';
import { DateInput } from './DateInput';
import { documents } from './documents';
import { lock } from './lock';
import { secrets } from './secrets';

/** The real device, with stand-ins for the four parts that only a phone has. */
export function createBrowserDevice(): Device {
  return { ...createPortableDevice(), secrets, documents, lock, DateInput };
}
