import X from 'lucide-react-native/icons/x';
import { memo, useCallback, useEffect, useReducer, useRef, useState } from 'react';
import { View } from 'react-native';
import ActionSheet, { ScrollView as SheetScrollView } from 'react-native-actions-sheet';
import { Bar } from './Bar.js';
import { IconButton } from './IconButton.js';
import { ModalLayer } from './layers/ModalLayer.js';
import { useModalLifecycle } from './layers/useModalLifecycle.js';
import { useRetainedContent } from './layers/useRetainedContent.js';
import { ScrollArea } from './scrolling/ScrollArea.js';
import { SheetToastArea } from './toast/SheetToastArea.js';
import { Text } from './Text.js';
import { createThemedStyles } from './theme/createThemedStyles.js';
import { useTheme } from './theme/useTheme.js';
import { ToastHost } from './toast/ToastHost.js';
import { useLatestRef } from './useLatestRef.js';

/**
 * A bottom sheet controlled by `visible`. `onClose` reports the user's request to close it;
 * `onClosed` runs once it has left the screen, when a system picker or share sheet can open.
 */
export function Sheet({ visible, onClose, onClosed, ...contentProps }) {
  const sheetRef = useRef(null);
  const { phase, layer, finishClosing } = useModalLifecycle({ visible, onClosed });
  const retainedProps = useRetainedContent(visible, contentProps);
  // The library's swipe gesture keeps the `onRequestClose` of its first render.
  const onCloseRef = useLatestRef(onClose);

  useEffect(() => {
    if (phase === 'open') sheetRef.current.show();
    if (phase === 'closing') sheetRef.current.hide();
  }, [phase]);

  // Returning false stops the library from closing the sheet itself: only `visible` does that.
  const handleCloseRequest = useCallback(() => {
    onCloseRef.current();
    return false;
  }, [onCloseRef]);

  if (phase === 'closed') return null;
  return (
    <ModalLayer layer={layer}>
      <SheetFrame
        sheetRef={sheetRef}
        isInert={!visible}
        contentProps={retainedProps}
        onRequestClose={handleCloseRequest}
        onClosed={finishClosing}
      />
    </ModalLayer>
  );
}

// Both parts are memoized, so that closing does not delay the screen that the user's choice changes.
const SheetFrame = memo(function SheetFrame({
  sheetRef,
  isInert,
  contentProps,
  onRequestClose,
  onClosed,
}) {
  const styles = useStyles();
  const { colors, opacities } = useTheme();
  const [contentHeight, setContentHeight] = useState(0);
  const [hasRoomAbove, setHasRoomAbove] = useState(true);
  // The library repositions a sheet only when the sheet's own size changes. Alternating one point
  // of padding makes it do so after a rotation or a split-screen resize too.
  const [resizePadding, toggleResizePadding] = useReducer((padding) => 1 - padding, 1);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      onRequestClose={onRequestClose}
      onClose={onClosed}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={opacities.scrim}
      backdropProps={{ accessible: false, tabIndex: -1 }}
      containerStyle={styles.container}
      indicatorStyle={styles.indicator}
      ExtraOverlayComponent={
        <SheetToastArea
          sheetHeight={contentHeight}
          onResize={toggleResizePadding}
          onRoomChange={setHasRoomAbove}
        >
          {hasRoomAbove && <ToastHost />}
        </SheetToastArea>
      }
    >
      <View
        style={[styles.shrink, isInert && styles.inert, { paddingBottom: resizePadding }]}
        onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
        onAccessibilityEscape={onRequestClose}
      >
        <SheetContent {...contentProps} onClose={onRequestClose} showsToasts={!hasRoomAbove} />
      </View>
    </ActionSheet>
  );
});

const SheetContent = memo(function SheetContent({
  title,
  subtitle,
  actions,
  footer,
  onClose,
  showsToasts,
  children,
}) {
  const styles = useStyles();
  return (
    <>
      <Bar style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="title" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="secondary" color="textMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
        <IconButton icon={X} label="Close" onPress={onClose} />
      </Bar>
      <View style={styles.shrink}>
        <ScrollArea component={SheetScrollView} style={styles.shrink} contentStyle={styles.body}>
          {children}
        </ScrollArea>
        {showsToasts && <ToastHost />}
      </View>
      {footer && <Bar style={styles.footer}>{footer}</Bar>}
    </>
  );
});

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  container: {
    maxWidth: sizes.maxContentWidth,
    backgroundColor: colors.sheet,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  indicator: {
    width: sizes.badge,
    height: spacing.xs,
    marginTop: spacing.sm,
    marginBottom: 0,
    backgroundColor: colors.outline,
  },
  shrink: { flexShrink: 1 },
  inert: { pointerEvents: 'none' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  titles: { flex: 1, paddingVertical: spacing.xs },
  body: { padding: spacing.md, paddingTop: spacing.xs, gap: spacing.md },
  footer: {
    padding: spacing.md,
    gap: spacing.sm,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.divider,
  },
}));
