import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { snapToStep, stepLevel } from '../../domain/levelScale';
import { clampNumber } from '../../domain/numbers';
import { useServices } from '../../hooks/useServices';
import IconButton from '../IconButton';
import Row from '../layout/Row';
import DialFace from './DialFace';
import { getDragStartTurn, getTurnAtPoint, unwrapTurn } from './dialGeometry';

const MAX_DIAL_SIZE = 256;
const CENTER_RADIUS_FRACTION = 0.3;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A circular drag control from 0 to `scale.maximum`. `children` is shown at its centre. */
export default function LevelDial({ value, valueText, scale, packageQty, onChange, children }) {
  const { haptics } = useServices().device;
  const { width } = useWindowDimensions();
  // Several gesture events can arrive between two renders, so a drag does not rely on `value`.
  const dragRef = useRef(null);
  const { step, maximum } = scale;
  const size = Math.min(MAX_DIAL_SIZE, width - 2 * (SPACING.md + MIN_TOUCH_SIZE));
  const fraction = clampNumber(value / maximum, 0, 1);

  function changeValue(nextValue, previousValue) {
    if (nextValue === previousValue) return;
    haptics.playTick();
    onChange(nextValue);
  }

  function stepValue(direction) {
    changeValue(stepLevel({ value, step, direction }), value);
  }

  function getTouchTurn({ x, y }) {
    return getTurnAtPoint({ x: x - size / 2, y: y - size / 2 });
  }

  function dragToTurn(turn, previousValue) {
    dragRef.current = { turn, value: snapToStep(clampNumber(turn, 0, 1) * maximum, step) };
    changeValue(dragRef.current.value, previousValue);
  }

  function beginDrag({ x, y }) {
    dragRef.current = null;
    // On Android, a touch that just misses the input at the centre reaches this gesture.
    if (Math.hypot(x - size / 2, y - size / 2) < CENTER_RADIUS_FRACTION * size) return;
    dragToTurn(getDragStartTurn(getTouchTurn({ x, y }), fraction), value);
  }

  function updateDrag(event) {
    const drag = dragRef.current;
    if (drag) dragToTurn(unwrapTurn(getTouchTurn(event), drag.turn), drag.value);
  }

  const panGesture = usePanGesture({
    testID: 'level-dial',
    disableReanimated: true,
    minDistance: 0,
    onBegin: beginDrag,
    onUpdate: updateDrag,
  });

  return (
    <Row gap="none" isJustified>
      <IconButton isTinted icon="remove" label="Less" onPress={() => stepValue(-1)} />
      <View>
        <GestureDetector gesture={panGesture}>
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label="Level"
            aria-valuetext={valueText}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              stepValue(nativeEvent.actionName === 'increment' ? 1 : -1)
            }
            collapsable={false}
          >
            <DialFace size={size} fraction={fraction} packageFraction={packageQty / maximum} />
          </View>
        </GestureDetector>
        <View style={styles.center}>{children}</View>
      </View>
      <IconButton isTinted icon="add" label="More" onPress={() => stepValue(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  center: { position: 'absolute', inset: '22%', justifyContent: 'center' },
});
