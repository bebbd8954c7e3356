import { StyleSheet, View } from 'react-native';
import { formatFileSize } from '../../i18n/formatFileSize';
import type { AttachmentRef } from '../../services/messaging/attachments/attachmentRef';
import { pressScales, sizes, spacing } from '../../theme';
import { AppText, PressableScale, SelectionMark } from '../../ui';
import { formatCaseLabel } from '../caseLabels/caseLabel';
import { DocumentButton } from '../documents/DocumentButton';
import { DocumentLabel } from '../documents/DocumentLabel';
import { useDocumentState } from '../documents/useDocumentState';
import { usePhotoDetails } from '../photos/usePhotoDetails';
import type { VaultSelection } from './useVaultSelection';

interface DocumentRowProps {
  documentRef: AttachmentRef;
  selection?: VaultSelection;
}

export function DocumentRow({ documentRef, selection }: DocumentRowProps) {
  const document = useDocumentState(documentRef);
  const details = usePhotoDetails(documentRef);
  if (!document || !details) {
    return null;
  }
  return (
    <View style={styles.row} testID="vault-document">
      {selection ? (
        <PressableScale
          role="checkbox"
          aria-checked={selection.isSelected(documentRef)}
          pressedScale={pressScales.card}
          onPress={() =>
            selection.toggleItem({ ...documentRef, kind: 'document' })
          }
          style={styles.checkbox}
        >
          <View style={styles.label}>
            <DocumentLabel
              fileName={document.fileName}
              statusText={formatFileSize(document.byteCount)}
            />
          </View>
          <SelectionMark isChecked={selection.isSelected(documentRef)} />
        </PressableScale>
      ) : (
        <DocumentButton messageRef={documentRef} />
      )}
      <View style={styles.details}>
        {details.caseName && (
          <AppText variant="caption" weight="600">
            {formatCaseLabel(details.caseName)}
          </AppText>
        )}
        <AppText variant="caption" tone="secondary">
          {[details.senderName, details.time].join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.listMargin, paddingTop: spacing.md },
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  details: { marginStart: sizes.touchTarget + spacing.md },
});
