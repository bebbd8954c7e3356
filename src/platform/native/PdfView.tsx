import { StyleSheet } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';
import type { PdfViewProps } from '../documents';

export function PdfView({ path, onPageChange, onError }: PdfViewProps) {
  return (
    <PdfRendererView
      source={`file://${path}`}
      onPageChange={onPageChange}
      onError={onError}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({ view: { backgroundColor: 'transparent' } });
