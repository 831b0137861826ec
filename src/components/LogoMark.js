import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { sizes } from './theme/tokens.js';
import { useTheme } from './theme/useTheme.js';

/** A panel in the shape of a D, with a dent that catches the light. */
export function LogoMark({ size = sizes.thumbnail }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={colors.brand} />
      <Path
        d="M27 19h20a29 29 0 0 1 0 58H27a4 4 0 0 1-4-4V23a4 4 0 0 1 4-4z"
        fill={colors.onAction}
      />
      <Circle cx={48} cy={48} r={15} fill={colors.brand} />
      <Path
        d="M56.5 48a8.5 8.5 0 0 1-8.5 8.5"
        fill="none"
        stroke={colors.onAction}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
