import { DENT_SIZES } from '../panels/panels.js';

/** A matrix row is an array of prices with one element per bracket, in this order. */
export const MATRIX_BRACKETS = [
  { key: '1', min: 1, max: 1 },
  { key: '2-5', min: 2, max: 5 },
  { key: '6-10', min: 6, max: 10 },
  { key: '11-20', min: 11, max: 20 },
  { key: '21-35', min: 21, max: 35 },
  { key: '36-50', min: 36, max: 50 },
  { key: '51+', min: 51, max: null },
];

export const MATRIX_SIZES = [...DENT_SIZES, 'hail'];
