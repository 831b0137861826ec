import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useLatestRef } from '../../components/useLatestRef.js';
import { panBy, UNZOOMED, zoomBy } from './zoomTransform.js';

const DOUBLE_TAP_ZOOM_FACTOR = 2.5;
const MIN_SWIPE_DISTANCE = 60;

function createZoomController(onSwipeRef) {
  const values = {
    scale: new Animated.Value(1),
    x: new Animated.Value(0),
    y: new Animated.Value(0),
  };
  let transform = UNZOOMED;
  let frame = { width: 0, height: 0 };

  function setTransform(newTransform) {
    transform = newTransform;
    for (const [name, value] of Object.entries(values)) value.setValue(transform[name]);
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      setTransform(zoomBy(transform, { factor: scaleChange, focalX, focalY }, frame)),
    );
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setTransform(panBy(transform, { dx: changeX, dy: changeY }, frame)),
    );
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onEnd(({ translationX }, hasSucceeded) => {
      const isSwipe = hasSucceeded && Math.abs(translationX) >= MIN_SWIPE_DISTANCE;
      if (isSwipe && transform.scale === 1) onSwipeRef.current(-Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const zoom = { factor: DOUBLE_TAP_ZOOM_FACTOR, focalX: x, focalY: y };
      setTransform(transform.scale === 1 ? zoomBy(transform, zoom, frame) : UNZOOMED);
    });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, swipe, doubleTap),
    style: {
      transform: [{ translateX: values.x }, { translateY: values.y }, { scale: values.scale }],
    },
    handleLayout({ nativeEvent }) {
      frame = nativeEvent.layout;
    },
  };
}

/** Pinch or double-tap to zoom. Unzoomed, a swipe calls `onSwipe` with 1 (forward) or -1 (back). */
export function ZoomArea({ onSwipe, children }) {
  const onSwipeRef = useLatestRef(onSwipe);
  const [controller] = useState(() => createZoomController(onSwipeRef));

  return (
    <GestureDetector gesture={controller.gesture}>
      <View style={styles.frame} onLayout={controller.handleLayout}>
        <Animated.View style={[StyleSheet.absoluteFill, controller.style]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
