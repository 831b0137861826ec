import { View } from 'react-native';
import { createThemedStyles } from './theme/createThemedStyles.js';

/** `fraction` runs from 0 to 1. `label` is spoken, not shown. */
export function ProgressBar({ label, fraction }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  track: {
    height: sizes.progressBar,
    backgroundColor: colors.divider,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  fill: { height: '100%', backgroundColor: colors.action, borderRadius: radii.pill },
}));
