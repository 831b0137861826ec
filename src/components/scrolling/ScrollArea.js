import { useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens.js';
import { FieldScrollContext } from './FieldScrollContext.js';

/** A scroll view that keeps the focused field, with its label and error, above the keyboard. */
export function ScrollArea({ component: Scroller = ScrollView, style, contentStyle, children }) {
  const scrollerRef = useRef(null);
  const contentRef = useRef(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  const trackedFieldRef = useRef(null);

  const fieldScroll = useMemo(() => {
    function revealField(fieldRef) {
      fieldRef?.current?.measureLayout(contentRef.current, (left, top, width, height) => {
        const offset = getRevealOffset({ top, height }, viewportRef.current);
        if (offset !== viewportRef.current.top) scrollerRef.current?.scrollTo({ y: offset });
      });
    }
    function trackField(fieldRef) {
      trackedFieldRef.current = fieldRef;
      revealField(fieldRef);
    }
    function untrackField(fieldRef) {
      if (trackedFieldRef.current === fieldRef) trackedFieldRef.current = null;
    }
    return { revealField, trackField, untrackField };
  }, []);

  function handleLayout({ nativeEvent }) {
    viewportRef.current.height = nativeEvent.layout.height;
    fieldScroll.revealField(trackedFieldRef.current);
  }

  function handleScroll({ nativeEvent }) {
    viewportRef.current.top = nativeEvent.contentOffset.y;
  }

  return (
    <Scroller
      ref={scrollerRef}
      tabIndex={0}
      style={style}
      contentContainerStyle={styles.grow}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={handleScroll}
    >
      <View ref={contentRef} collapsable={false} style={[styles.grow, contentStyle]}>
        <FieldScrollContext value={fieldScroll}>{children}</FieldScrollContext>
      </View>
    </Scroller>
  );
}

/** The scroll offset nearest to `viewport.top` that shows `field`; its top wins if it is too tall. */
function getRevealOffset(field, viewport) {
  if (viewport.height === 0) return viewport.top;
  const minOffset = field.top + field.height + spacing.xl - viewport.height;
  const maxOffset = Math.max(0, field.top - spacing.sm);
  return Math.min(Math.max(viewport.top, minOffset), maxOffset);
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
