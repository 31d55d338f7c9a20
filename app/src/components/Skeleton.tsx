import { range } from 'es-toolkit';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, type DimensionValue, View } from 'react-native';

import { useReducedMotion } from '../hooks/useReducedMotion';
import { useColors } from '../theme/ThemeProvider';
import { radii, spacing } from '../theme/tokens';
import { RowFrame, RowGroup } from './RowGroup';
import { Row, Stack } from './Stack';

const PULSE_DURATION_MS = 800;

function Pulse({ children }: { children: ReactNode }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (isMotionReduced) return;
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const animation = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);
  return (
    <Animated.View accessible aria-busy aria-label="Loading" testID="skeleton" style={{ opacity }}>
      {children}
    </Animated.View>
  );
}

interface BlockProps {
  width?: DimensionValue;
  height: number;
}

function Block({ width, height }: BlockProps): ReactElement {
  const backgroundColor = useColors().border;
  const borderRadius = Math.min(height * 0.3, radii.card);
  return <View style={{ width, height, borderRadius, backgroundColor }} />;
}

/** A placeholder in the shape of one card or line. */
export function Skeleton(props: BlockProps): ReactElement {
  return (
    <Pulse>
      <Block {...props} />
    </Pulse>
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <Pulse>
      <RowGroup>
        {range(rowCount).map((index) => (
          <RowFrame key={index}>
            <Row gap={spacing.md}>
              <Block width={40} height={40} />
              <Stack fills gap={spacing.sm}>
                <Block width={index % 2 === 0 ? '70%' : '55%'} height={13} />
                <Block width="38%" height={11} />
              </Stack>
            </Row>
          </RowFrame>
        ))}
      </RowGroup>
    </Pulse>
  );
}

export function ScreenSkeleton(): ReactElement {
  return (
    <Stack>
      <Skeleton height={140} />
      <ListSkeleton rowCount={4} />
    </Stack>
  );
}
