export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 6, md: 10, lg: 14, xl: 22, pill: 999 };

export const sizes = {
  touchTarget: 48,
  button: 52,
  row: 56,
  titleBar: 64,
  iconXs: 14,
  iconSm: 18,
  icon: 22,
  iconLg: 26,
  iconXl: 36,
  badge: 36,
  avatar: 40,
  thumbnail: 72,
  hairline: 1,
  border: 1.5,
  borderThick: 2,
  progressBar: 8,
  maxDialogWidth: 400,
  maxContentWidth: 640,
};

export const opacities = { pressed: 0.7, disabled: 0.45, scrim: 0.6 };

/** Each value is both a file name in assets/fonts (Android) and a PostScript name (iOS). */
export const fonts = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semibold: 'Barlow-SemiBold',
  bold: 'Barlow-Bold',
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 25 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 17 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 13,
    lineHeight: 17,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
};

export const MAX_FONT_SCALE = 2;

export const MAX_BAR_FONT_SCALE = 1.4;
