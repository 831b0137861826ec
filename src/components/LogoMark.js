import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { sizes } from './theme/tokens.js';
import { useTheme } from './theme/useTheme.js';

/** The lines of a PDR reflection board, bending around a dent. */
export function LogoMark({ size = sizes.thumbnail }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={colors.brand} />
      <G fill="none" stroke={colors.onAction} strokeWidth={6} strokeLinecap="round">
        <Path d="M16 32h8c11 0 13-9 24-9s13 9 24 9h8" />
        <Path d="M16 48h12M68 48h12" />
        <Path d="M16 64h8c11 0 13 9 24 9s13-9 24-9h8" />
      </G>
      <Circle cx={48} cy={48} r={11} fill={colors.onAction} />
    </Svg>
  );
}
