import { PDFDocument } from '@cantoo/pdf-lib';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlaintextCache, Platform } from '../../src/platform';
import { AppText, Button } from '../../src/ui';

const PAGE_COUNT = 3;

/** The app deletes the file when it next starts. */
async function writeSamplePdf(plaintextCache: PlaintextCache): Promise<string> {
  const document = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= PAGE_COUNT; pageNumber++) {
    document
      .addPage()
      .drawText(`Page ${pageNumber} of ${PAGE_COUNT}`, { x: 220, y: 420 });
  }
  const path = await plaintextCache.createFile('self-test.pdf');
  await plaintextCache.appendBytes(path, await document.save());
  return path;
}

/** Shows a document with numbered pages below the page that the viewer reports. */
export function PdfCheck({
  pdfRenderer,
  plaintextCache,
}: Pick<Platform, 'pdfRenderer' | 'plaintextCache'>) {
  const [path, setPath] = useState<string>();
  const [reportedPage, setReportedPage] = useState('no page');
  const [failure, setFailure] = useState<string>();

  return (
    <>
      <Button
        variant="secondary"
        label="Check the PDF viewer"
        isDisabled={path !== undefined}
        onPress={() =>
          writeSamplePdf(plaintextCache).then(setPath, (error: unknown) =>
            setFailure(String(error)),
          )
        }
      />
      {failure && <AppText tone="danger">{failure}</AppText>}
      {path && (
        <>
          <AppText tone="secondary">
            The viewer reports {reportedPage}. That must match the document as
            you scroll and pinch.
          </AppText>
          <View style={styles.frame}>
            <pdfRenderer.PdfView
              path={path}
              onPageChange={(pageIndex, pageCount) =>
                setReportedPage(`page ${pageIndex + 1} of ${pageCount}`)
              }
              onError={() => setFailure(`PdfView failed: path=${path}`)}
            />
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ frame: { height: 320 } });
