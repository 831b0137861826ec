import {
  businessFieldSchemas,
  DEFAULT_TIME_ZONE,
  settingsFieldSchemas,
} from '@dentwright/domain/settings/settingsKind.js';
import { z } from 'zod';

const { logoDataUri, timeZone, taxRatePct } = settingsFieldSchemas;

export const businessFormSchema = z.object({
  ...businessFieldSchemas,
  logoDataUri,
  timeZone,
  taxRatePct,
});

const EMPTY_VALUES = {
  businessName: '',
  address: '',
  phone: '',
  email: '',
  registrationNumber: '',
  terms: '',
  logoDataUri: null,
  timeZone: DEFAULT_TIME_ZONE,
  taxRatePct: 0,
};

export function getFormValues(settings) {
  return Object.fromEntries(
    Object.entries(EMPTY_VALUES).map(([name, emptyValue]) => [name, settings[name] ?? emptyValue]),
  );
}
