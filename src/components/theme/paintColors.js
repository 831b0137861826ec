/** Swatches of vehicle paint, most common first. They are the same in light and dark. */
export const PAINT_COLORS = {
  White: '#FFFFFF',
  Black: '#15171C',
  Gray: '#6B7280',
  Silver: '#C5CAD3',
  Blue: '#1F4FA8',
  Red: '#A81E2B',
  Green: '#2C5E43',
  Brown: '#6B4630',
  Beige: '#DCCBA8',
  Orange: '#D9671E',
  Gold: '#B8963E',
  Yellow: '#EBCB2F',
};
