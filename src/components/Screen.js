import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Bar } from './Bar.js';
import { ScrollArea } from './scrolling/ScrollArea.js';
import { createThemedStyles } from './theme/createThemedStyles.js';
import { TitleBar } from './TitleBar.js';
import { ToastHost } from './toast/ToastHost.js';

/**
 * The frame of every screen: safe-area insets, title bar, keyboard avoidance, scrolling and footer.
 * Pass `scroll={false}` when the content is a list or must fill the screen. `toolbar` docks
 * above the footer, where toasts do not cover it. `fullWidth` lets a picture fill a tablet.
 */
export function Screen({
  headerContent,
  toolbar,
  footer,
  footerTone = 'plain',
  scroll = true,
  padded = true,
  fullWidth = false,
  children,
  ...titleBarProps
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const contentStyle = [!fullWidth && styles.column, padded && styles.padded];

  // An edge-to-edge Android window is not resized for the keyboard, so both platforms need padding.
  // The keyboard covers the bottom inset, hence the negative offset.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View style={[styles.bar, sideInsets, { paddingTop: insets.top }]}>
        <Bar style={styles.column}>
          {titleBarProps.title != null && <TitleBar {...titleBarProps} />}
          {headerContent && <View style={styles.headerContent}>{headerContent}</View>}
        </Bar>
      </View>

      <View style={[styles.fill, sideInsets]}>
        {scroll ? (
          <ScrollArea style={styles.fill} contentStyle={contentStyle}>
            {children}
          </ScrollArea>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        <ToastHost />
      </View>

      {toolbar && (
        <View style={[styles.toolbar, styles.divided, sideInsets]}>
          <Bar style={[styles.column, styles.toolbarContent]}>{toolbar}</Bar>
        </View>
      )}

      <View
        style={[
          footerTone === 'bar' ? styles.bar : footer && !toolbar && styles.divided,
          sideInsets,
          { paddingBottom: insets.bottom },
        ]}
      >
        {footer && <Bar style={[styles.column, styles.footer]}>{footer}</Bar>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  bar: { backgroundColor: colors.bar },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  padded: { padding: spacing.md, gap: spacing.md },
  headerContent: { paddingHorizontal: spacing.md, paddingBottom: spacing.md, gap: spacing.sm },
  divided: { borderTopWidth: sizes.hairline, borderTopColor: colors.divider },
  toolbar: { backgroundColor: colors.card },
  toolbarContent: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, gap: spacing.sm },
  footer: { padding: spacing.md, gap: spacing.sm },
}));
