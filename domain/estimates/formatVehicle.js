/** Returns the name of a vehicle, such as "2021 Honda Accord". */
export function formatVehicle({ year, make, model }) {
  return [year, make, model].filter(Boolean).join(' ');
}
