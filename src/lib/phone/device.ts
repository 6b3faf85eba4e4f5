import type { Device } from '../../types/device';
import { DateInput } from './DateInput';
import { documents } from './documents';
import { lock } from './lock';
import { createPortableDevice } from './portableDevice';
import { secrets } from './secrets';

export function createPhoneDevice(): Device {
  return { ...createPortableDevice(), secrets, documents, lock, DateInput };
}
