import {
  createYearSchema,
  estimateFieldSchemas,
} from '@dentwright/domain/estimates/estimateSchemas.js';
import { pickFields } from '@dentwright/domain/sync/pickFields.js';
import { z } from 'zod';

const EMPTY_VALUES = {
  workType: null,
  priceListId: null,
  customerId: null,
  customerName: '',
  customerPhone: '',
  vin: '',
  year: null,
  make: '',
  model: '',
  bodyStyle: null,
  color: '',
  plate: '',
  notes: '',
  stockNumber: '',
  roNumber: '',
  poNumber: '',
  odometer: '',
};

const FIELD_NAMES = Object.keys(EMPTY_VALUES);

export function createEstimateFormSchema(now) {
  return z.object({
    ...pickFields(estimateFieldSchemas, FIELD_NAMES),
    year: createYearSchema(now),
    savesCustomer: z.boolean(),
  });
}

/** Gives every form field a value, from a whole or partial `estimate`. */
export function toEstimateFormValues(estimate) {
  return { ...EMPTY_VALUES, ...pickFields(estimate, FIELD_NAMES), savesCustomer: false };
}
