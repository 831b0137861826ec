import { computeCheckDigit } from '@dentwright/domain/vin/vin.js';

const defineModel = (year, make, model, bodyStyle, vinPrefix) => ({
  year,
  make,
  model,
  bodyStyle,
  vinPrefix,
});

export const MODELS = {
  accord: defineModel(2021, 'Honda', 'Accord', 'sedan', '1HGCV1F30MA'),
  f150: defineModel(2023, 'Ford', 'F-150', 'pickup', '1FTFW1E80PF'),
  telluride: defineModel(2020, 'Kia', 'Telluride', 'suv', '5XYP34HC0LG'),
  camry: defineModel(2022, 'Toyota', 'Camry', 'sedan', '4T1G11AK0NU'),
  odyssey: defineModel(2019, 'Honda', 'Odyssey', 'van', '5FNRL6H70KB'),
};

const COLORS = ['Blue', 'White', 'Black', 'Silver', 'Red', 'Gray'];

/** Returns the vehicle fields of an estimate. Each `serialNumber` gives another valid VIN. */
export function buildSampleVehicle({ vinPrefix, ...model }, serialNumber) {
  const vin = `${vinPrefix}${String(serialNumber).padStart(6, '0')}`;
  return {
    ...model,
    color: COLORS[serialNumber % COLORS.length],
    vin: `${vin.slice(0, 8)}${computeCheckDigit(vin)}${vin.slice(9)}`,
  };
}
