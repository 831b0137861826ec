import { sizes } from '../../src/components/theme/tokens.js';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Dentwright/Images.xcassets';

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [1, 2, 3];
// Xcode derives every smaller app icon from this size.
const IOS_ICON_EDGE_PIXELS = 1024;
// The size of the logo on SplashScreen, which replaces the launch screen.
const LAUNCH_LOGO_EDGE = sizes.thumbnail;

const ANDROID_IMAGES = [
  { type: 'mipmap', name: 'ic_launcher', background: 'tile', edgeDp: 48, logoDp: 44 },
  { type: 'mipmap', name: 'ic_launcher_round', background: 'circle', edgeDp: 48, logoDp: 44 },
  { type: 'mipmap', name: 'ic_launcher_foreground', background: 'none', edgeDp: 108, logoDp: 66 },
  {
    type: 'drawable',
    name: 'launch_logo',
    background: 'tile',
    edgeDp: 288,
    logoDp: LAUNCH_LOGO_EDGE,
  },
];

// The App Store rejects a default icon that has an alpha channel.
const IOS_ICONS = [
  { name: 'AppIcon', background: 'square', isOpaque: true },
  { name: 'AppIcon-dark', background: 'none' },
  { name: 'AppIcon-tinted', background: 'black', isOpaque: true },
];

/** Every image of the native projects: its `path`, `isOpaque`, and the options of `drawIcon`. */
export const ICON_IMAGES = [
  ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) =>
    ANDROID_IMAGES.map(({ type, name, background, edgeDp, logoDp }) => ({
      path: `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`,
      background,
      edgePixels: edgeDp * scale,
      logoFraction: logoDp / edgeDp,
    })),
  ),
  ...IOS_ICONS.map(({ name, ...options }) => ({
    path: `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/${name}.png`,
    edgePixels: IOS_ICON_EDGE_PIXELS,
    ...options,
  })),
  ...IOS_SCALES.map((scale) => ({
    path: `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    background: 'tile',
    edgePixels: LAUNCH_LOGO_EDGE * scale,
  })),
];
