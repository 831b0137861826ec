import { LOGO_SVG } from '@dentwright/domain/brand/logoSvg.js';
import { SvgXml } from 'react-native-svg';
import { sizes } from './theme/tokens.js';

export function LogoMark({ size = sizes.thumbnail }) {
  return <SvgXml aria-hidden xml={LOGO_SVG} width={size} height={size} />;
}
