import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';
import type { PdfViewProps } from '../documents';

/** In dp, at the maximum zoom. */
const MAX_PAGE_WIDTH = 2400;

/**
 * The library fits pages to the view only when it loads them, which a change of `maxZoom` repeats, so that they fit
 * after a rotation too. A new `key` would not work: on iOS, a view gets no events if its predecessor still exists.
 */
export function PdfView({ path, onPageChange, onError }: PdfViewProps) {
  const [viewWidth, setViewWidth] = useState(0);
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
    >
      {viewWidth > 0 && (
        <PdfRendererView
          source={`file://${path}`}
          maxZoom={MAX_PAGE_WIDTH / viewWidth}
          onPageChange={onPageChange}
          onError={onError}
          style={styles.pages}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  pages: { backgroundColor: 'transparent' },
});
