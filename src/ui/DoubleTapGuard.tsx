import {
  createContext,
  type ReactNode,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../theme';

/** Longer than the double-tap timeouts of iOS and Android. */
const GUARD_DURATION_MS = 400;
/** The guarded square is one touch target wide, so the centre of a neighbouring control lies outside it. */
const GUARD_RADIUS = sizes.touchTarget / 2;

interface PagePoint {
  readonly pageX: number;
  readonly pageY: number;
}

interface TapGuard {
  isPointGuarded(point: PagePoint): boolean;
  guardPoint(point: PagePoint): void;
}

export const TapGuardContext = createContext<TapGuard | null>(null);

/**
 * Makes a double tap act once. After a press, a transparent view covers that point for `GUARD_DURATION_MS`, so the
 * second tap reaches neither the same control with a new meaning nor whatever has moved there.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const [coveredPoint, setCoveredPoint] = useState<PagePoint | null>(null);
  // A tap that the platform dispatched before the view was mounted is rejected by its coordinates.
  const guardedPoint = useRef<PagePoint | null>(null);

  const tapGuard = useMemo((): TapGuard => {
    function setPoint(point: PagePoint | null): void {
      guardedPoint.current = point;
      setCoveredPoint(point);
    }
    return {
      isPointGuarded: ({ pageX, pageY }) =>
        !!guardedPoint.current &&
        Math.abs(pageX - guardedPoint.current.pageX) < GUARD_RADIUS &&
        Math.abs(pageY - guardedPoint.current.pageY) < GUARD_RADIUS,
      guardPoint(point) {
        setPoint(point);
        setTimeout(
          () => guardedPoint.current === point && setPoint(null),
          GUARD_DURATION_MS,
        );
      },
    };
  }, []);

  return (
    <TapGuardContext value={tapGuard}>
      {children}
      {coveredPoint && (
        <View
          collapsable={false}
          style={[
            styles.cover,
            {
              left: coveredPoint.pageX - GUARD_RADIUS,
              top: coveredPoint.pageY - GUARD_RADIUS,
            },
          ]}
        />
      )}
    </TapGuardContext>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    width: 2 * GUARD_RADIUS,
    height: 2 * GUARD_RADIUS,
  },
});
