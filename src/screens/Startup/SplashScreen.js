import { ActivityIndicator, View } from 'react-native';
import { LogoMark } from '../../components/LogoMark.js';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';
import { useTheme } from '../../components/theme/useTheme.js';

export function SplashScreen() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label="Opening Dentwright" style={styles.screen}>
      <LogoMark />
      <ActivityIndicator aria-hidden color={colors.onBarMuted} style={styles.spinner} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.bar },
  // Out of the flow, so that the logo stays where the launch screen drew it.
  spinner: { position: 'absolute', bottom: '25%' },
}));
