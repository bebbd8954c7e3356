import {
  countCodePoints,
  MAX_TEXT_LENGTH,
  trimInput,
} from '@wardline/protocol';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import {
  KeyboardAvoidingView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { t } from '../../i18n';
import { createThemedStyles } from '../../theme';
import {
  AttachmentSheet,
  Button,
  type ButtonProps,
  IconButton,
  InertView,
  InlineError,
  TextField,
} from '../../ui';
import { MessageCaseLabel } from '../caseLabels/MessageCaseLabel';
import { ConsentCheckbox } from './ConsentCheckbox';
import { DraftStrip } from './DraftStrip';
import { formatPhotoPosition } from './formatPhotoPosition';
import { JpegImage } from './JpegImage';
import { LongPhotoNotice } from './LongPhotoNotice';
import { PhotoHeader } from './PhotoHeader';
import { createPhotoSourceTiles } from './photoSourceTiles';
import type { PhotoDrafts } from './usePhotoDrafts';

/** Send appears where the previous step had a button, and the second press of a double tap must not skip the review. */
const SUBMIT_DELAY_MS = 500;

interface PhotoReviewProps {
  flow: PhotoDrafts;
  title: string;
  /** When undefined, there is no caption field. */
  caption: string | undefined;
  submitAction: ButtonProps;
  /** Shown above the submit button. */
  notices: ReactNode;
  onChangeCaption: (caption: string) => void;
  onClose: () => void;
}

export function PhotoReview({
  flow,
  title,
  caption,
  submitAction,
  notices,
  onChangeCaption,
  onClose,
}: PhotoReviewProps) {
  const styles = useStyles();
  const { drafts, selectedIndex, errorText } = flow;
  const selectedDraft = drafts[selectedIndex];
  const vaultRef = selectedDraft && flow.getVaultRef(selectedDraft);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const excessLength =
    countCodePoints(trimInput(caption ?? '')) - MAX_TEXT_LENGTH;
  const [hasJustOpened, setHasJustOpened] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setHasJustOpened(false), SUBMIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <InertView isInert={!!submitAction.isLoading} style={styles.fill}>
      <PhotoHeader
        title={title}
        subtitle={t('photoReview.reminder')}
        onClose={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        style={styles.fill}
      >
        <View style={styles.fill} onTouchEnd={Keyboard.dismiss}>
          <JpegImage
            jpeg={selectedDraft?.photo.jpeg ?? null}
            resizeMode="contain"
            label={formatPhotoPosition(selectedIndex, drafts.length)}
          />
        </View>
        <View style={styles.footer}>
          {vaultRef && (
            <MessageCaseLabel
              messageRef={vaultRef}
              formatText={caseLabel =>
                t('photoReview.sourceCase', { caseLabel })
              }
            />
          )}
          {!isKeyboardVisible && <LongPhotoNotice flow={flow} />}
          {!isKeyboardVisible && drafts.length > 1 && (
            <DraftStrip
              drafts={drafts}
              selectedIndex={selectedIndex}
              onSelect={flow.setSelectedIndex}
            />
          )}
          {!isKeyboardVisible && (
            <View style={styles.actions}>
              <Button
                variant="secondary"
                size="medium"
                icon={PenLine}
                label={t('photoReview.edit')}
                onPress={() => flow.setStep('editor')}
                style={styles.fill}
              />
              <IconButton
                variant="viewer"
                icon={ImagePlus}
                label={t('photoReview.addPhoto')}
                isDisabled={flow.remainingCount <= 0}
                onPress={() => setIsSheetOpen(true)}
              />
              {drafts.length > 1 && (
                <IconButton
                  variant="viewer"
                  icon={Trash}
                  label={t('photoReview.removePhoto')}
                  onPress={flow.removeSelectedDraft}
                />
              )}
            </View>
          )}
          {!isKeyboardVisible && <ConsentCheckbox flow={flow} />}
          {caption !== undefined && (
            <TextField
              label={t('photoReview.caption')}
              value={caption}
              onChangeText={onChangeCaption}
              multiline
              error={
                excessLength > 0
                  ? t('composer.tooLong', {
                      count: excessLength,
                      limit: MAX_TEXT_LENGTH,
                    })
                  : null
              }
              inputStyle={styles.captionInput}
            />
          )}
          {notices}
          <InlineError text={errorText} />
          <Button
            {...submitAction}
            isDisabled={hasJustOpened || excessLength > 0}
          />
        </View>
      </KeyboardAvoidingView>
      <AttachmentSheet
        isOpen={isSheetOpen}
        tiles={createPhotoSourceTiles(flow.openSource)}
        onClose={() => setIsSheetOpen(false)}
      />
    </InertView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  fill: { flex: 1 },
  footer: { gap: spacing.sm, padding: spacing.md },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  captionInput: { minHeight: 52, maxHeight: 96, fieldSizing: 'content' },
}));
