import { useIsFocused } from '@react-navigation/native';
import { useReducer } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { MessageCaseLabel } from '../components/caseLabels/MessageCaseLabel';
import { DocumentButton } from '../components/documents/DocumentButton';
import {
  DocumentFaultState,
  DocumentPages,
} from '../components/documents/DocumentPages';
import { useDocumentState } from '../components/documents/useDocumentState';
import { OutOfDateMark } from '../components/gaps/OutOfDateMark';
import { PhotoHeader } from '../components/photos/PhotoHeader';
import { PhotoPage } from '../components/photos/PhotoPage';
import { usePhotoDetails } from '../components/photos/usePhotoDetails';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { spacing } from '../theme';
import { AppText } from '../ui';

export function DocumentViewerScreen({
  navigation,
  route,
}: MainScreenProps<'DocumentViewer'>) {
  const { documentRef } = route.params;
  const document = useDocumentState(documentRef);
  const details = usePhotoDetails(documentRef);
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const [loadCount, reloadPages] = useReducer((count: number) => count + 1, 0);

  // Opening marks the whole message as read, also from the vault, so the caption is not truncated.
  const caption = !!document?.caption && (
    <ScrollView
      persistentScrollbar
      tabIndex={0}
      style={isLandscape ? styles.headerCaption : styles.footerCaption}
    >
      <AppText variant="secondary">{document.caption}</AppText>
    </ScrollView>
  );

  function renderContent() {
    if (!document) {
      return <DocumentFaultState fault="not_stored" />;
    }
    if (!document.isStored) {
      return (
        <View style={styles.download}>
          <DocumentButton messageRef={documentRef} />
        </View>
      );
    }
    return (
      isFocused && (
        <DocumentPages
          key={`${documentRef.messageId}/${loadCount}`}
          documentRef={documentRef}
          onReload={reloadPages}
        />
      )
    );
  }

  return (
    <PhotoPage testID="document-viewer-screen">
      <PhotoHeader
        title={document?.fileName ?? t('documents.document')}
        subtitle={
          details
            ? t('documents.viewer.origin', {
                senderName: details.senderName,
                time: details.time,
              })
            : undefined
        }
        onClose={navigation.goBack}
      >
        {isLandscape && caption}
      </PhotoHeader>
      <MessageCaseLabel messageRef={documentRef} style={styles.label} />
      {details?.isOutOfDate && <OutOfDateMark style={styles.label} />}
      {renderContent()}
      {!isLandscape && caption}
    </PhotoPage>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: spacing.listMargin,
    paddingBottom: spacing.sm,
  },
  headerCaption: { flex: 1, maxHeight: 48 },
  footerCaption: {
    flexGrow: 0,
    maxHeight: '20%',
    marginHorizontal: spacing.listMargin,
    marginVertical: spacing.sm,
  },
  download: { flex: 1, justifyContent: 'center', padding: spacing.xl },
});
