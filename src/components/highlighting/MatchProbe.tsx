import { type ComponentRef, useContext, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { findMatchRanges } from '../../services/features/search/textMatching';
import { AppText, type AppTextProps } from '../../ui';
import { SearchMatchContext } from './SearchMatchScope';

/**
 * Nested text has no layout on iOS and Android, so an invisible copy of `text` up to its first match is measured
 * instead.
 */
export function MatchProbe({
  text,
  ...textProps
}: Omit<AppTextProps, 'children'> & { text: string }) {
  const { terms, measureMatch } = useContext(SearchMatchContext);
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const matchRange = measureMatch && findMatchRanges(text, terms)[0];
  return (
    matchRange && (
      <View
        ref={viewRef}
        aria-hidden
        onLayout={() => viewRef.current && measureMatch(viewRef.current)}
        style={styles.probe}
      >
        <AppText {...textProps}>{text.slice(0, matchRange[1] + 1)}</AppText>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  probe: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    opacity: 0,
    pointerEvents: 'none',
  },
});
