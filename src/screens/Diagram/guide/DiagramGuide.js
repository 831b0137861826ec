import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Overlay } from '../../../components/Overlay.js';
import { selectLocalFlag, setLocalFlag } from '../../../redux/flags/flagsSlice.js';
import { getGestureHelp } from './gestureHelp.js';
import { GuideCard } from './GuideCard.js';
import { Spotlight } from './Spotlight.js';

const SEEN_FLAG = 'diagramGuideSeen';

const CIRCLES_STEP = {
  title: 'Each circle is a panel',
  message: 'Its color shows how bad the damage is.',
  showsLegend: true,
};

// Each step points at a circle near the top, which is in view even where the diagram scrolls.
function listSteps(entryMode) {
  const { tap, hold } = getGestureHelp(entryMode);
  return [
    {
      ...CIRCLES_STEP,
      panelKey: 'cowl',
      otherPanelKeys: ['front_bumper', 'hood', 'l_fender', 'r_fender'],
    },
    { ...tap, panelKey: 'hood', otherPanelKeys: [], gesture: 'tap' },
    { ...hold, panelKey: 'r_fender', otherPanelKeys: [], gesture: 'hold' },
  ];
}

/** The first-run guide. Render it inside the view that `layout` describes. */
export function DiagramGuide({ layout, entryMode, toolRef }) {
  const dispatch = useDispatch();
  const isSeen = useSelector((state) => selectLocalFlag(state, SEEN_FLAG));
  const anchorRef = useRef(null);
  const [origin, setOrigin] = useState(null);
  const [toolFrame, setToolFrame] = useState(null);
  const [stepIndex, setStepIndex] = useState(0);

  useEffect(() => {
    if (isSeen) return;
    anchorRef.current.measureInWindow((x, y) => setOrigin({ x, y }));
    toolRef.current?.measureInWindow((x, y, width, height) =>
      setToolFrame({ x, y, width, height }),
    );
  }, [isSeen, layout, toolRef]);

  const steps = listSteps(entryMode);
  const step = steps[stepIndex];
  const isLastStep = stepIndex === steps.length - 1;
  const finishGuide = () => {
    dispatch(setLocalFlag({ name: SEEN_FLAG, value: true }));
  };

  function locateCircle(panelKey) {
    const { left, top, width } = layout.targets[panelKey];
    const radius = width / 2;
    return { x: origin.x + left + radius, y: origin.y + top + radius, radius };
  }

  return (
    <View ref={anchorRef} collapsable={false} style={styles.anchor}>
      {origin && (
        <Overlay
          visible={!isSeen}
          label="Diagram guide"
          fullScreen
          dimmed={false}
          onClose={finishGuide}
        >
          <Spotlight
            circles={[step.panelKey, ...step.otherPanelKeys].map(locateCircle)}
            gesture={step.gesture}
            rectangle={step.gesture === 'tap' ? toolFrame : null}
          />
          <GuideCard
            step={step}
            progress={`${stepIndex + 1} of ${steps.length}`}
            target={locateCircle(step.panelKey)}
            nextLabel={isLastStep ? 'Got it' : 'Next'}
            onNext={isLastStep ? finishGuide : () => setStepIndex(stepIndex + 1)}
            onSkip={isLastStep ? null : finishGuide}
          />
        </Overlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ anchor: { position: 'absolute', top: 0, left: 0 } });
