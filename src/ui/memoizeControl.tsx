import { type FunctionComponent, memo } from 'react';
import { useStableCallback } from './useStableCallback';

/** Like `memo`, but a new `onPress` alone renders nothing. A press calls the last committed `onPress`. */
export function memoizeControl<Props extends { onPress: () => void }>(
  Control: FunctionComponent<Props>,
): FunctionComponent<Props> {
  const MemoizedControl = memo(Control);
  return function StableControl(props) {
    const onPress = useStableCallback(props.onPress);
    return <MemoizedControl {...props} onPress={onPress} />;
  };
}
