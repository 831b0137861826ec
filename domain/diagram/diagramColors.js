/** The color roles of the drawings on a light ground: documents and the app's light theme. */
export const LIGHT_DIAGRAM_COLORS = {
  none: 'none',
  body: '#FFFFFF',
  outline: '#3D4A61',
  contour: '#AAB4C5',
  glass: '#B7C8E2',
  lamp: '#E1EAF8',
  trim: '#8995A9',
  recess: '#DCE1EA',
  tire: '#2F3B50',
  rim: '#C9D0DC',
  label: '#475467',
};
