import { Children } from 'react';
import { View } from 'react-native';
import { Row } from './Row.js';
import { useFontScale } from './theme/useFontScale.js';

const MIN_FIELD_WIDTH = 120;

/** Fields side by side, which stack when large text would cut their labels or values. */
export function FieldRow({ children }) {
  const cellStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * useFontScale() };
  return (
    <Row wrap gap="md" align="flex-start">
      {Children.map(children, (field) => field && <View style={cellStyle}>{field}</View>)}
    </Row>
  );
}
