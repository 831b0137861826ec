import { View } from 'react-native';
import { createThemedStyles } from './theme/createThemedStyles.js';

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  divider: { height: sizes.hairline, backgroundColor: colors.divider },
}));
