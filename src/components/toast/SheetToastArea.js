import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme/tokens.js';

const MIN_HEIGHT_FOR_TOAST = 2 * sizes.row;

/** The part of the window above a sheet, where a toast covers none of the sheet's controls. */
export function SheetToastArea({ sheetHeight, onResize, onRoomChange, children }) {
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top, marginBottom: sheetHeight + insets.bottom + spacing.md };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.area]}
      onLayout={() => onResize()}
    >
      <View
        style={[styles.area, margins]}
        onLayout={({ nativeEvent }) =>
          onRoomChange(nativeEvent.layout.height >= MIN_HEIGHT_FOR_TOAST)
        }
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, pointerEvents: 'box-none' } });
