import { View } from 'react-native';
import { LogoMark } from '../../components/LogoMark.js';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';

export function SplashScreen() {
  return (
    <View accessible role="progressbar" aria-label="Opening Dentwright" style={useStyles().screen}>
      <LogoMark />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.bar },
}));
