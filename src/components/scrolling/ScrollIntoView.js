import { useContext, useRef } from 'react';
import { View } from 'react-native';
import { FieldScrollContext } from './FieldScrollContext.js';

/** Scrolls the enclosing screen or sheet to its children when they appear. */
export function ScrollIntoView({ isEnabled = true, children }) {
  const fieldScroll = useContext(FieldScrollContext);
  const viewRef = useRef(null);
  return (
    <View
      ref={viewRef}
      collapsable={false}
      onLayout={() => isEnabled && fieldScroll?.revealField(viewRef)}
    >
      {children}
    </View>
  );
}
