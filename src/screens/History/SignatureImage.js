import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';
import { useTheme } from '../../components/theme/useTheme.js';

export function SignatureImage({ signature: { path, width, height } }) {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  return (
    <View accessible role="img" aria-label="Signature" style={styles.frame}>
      <Svg width="100%" height={sizes.thumbnail} viewBox={`0 0 ${width} ${height}`}>
        <Path d={path} fill={colors.text} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ frame: { padding: spacing.md } }));
