import { z } from 'zod';

import { nameSchema } from '../../utils/textSchemas';
import type { RecordFormat } from '../storage/recordFormat';

/** The applicator's details, which each log copies at Start. */
export const profileSchema = z.object({
  applicatorName: nameSchema,
  licenseNumber: nameSchema,
  equipment: nameSchema,
  nozzle: nameSchema,
});

export type Profile = z.infer<typeof profileSchema>;

export const PROFILE_FIELD_NAMES = profileSchema.keyof().options;

export const PROFILE_FORMAT: RecordFormat<Profile> = {
  name: 'profile',
  version: 1,
  schema: profileSchema,
};

export const EMPTY_PROFILE: Profile = {
  applicatorName: '',
  licenseNumber: '',
  equipment: '',
  nozzle: '',
};

export function isProfileEmpty(profile: Profile): boolean {
  return PROFILE_FIELD_NAMES.every((name) => profile[name] === '');
}
