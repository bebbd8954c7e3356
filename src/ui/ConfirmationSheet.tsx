import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconComponent } from './iconComponent';
import { IconTile } from './IconTile';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

export interface ConfirmationOptions {
  title: string;
  body?: string;
  /** Shown in a notice above the buttons. */
  warning?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Selects the larger layout, which starts with an icon tile. */
  icon?: IconComponent;
}

interface ConfirmationSheetProps {
  options: ConfirmationOptions;
  onResult: (isConfirmed: boolean) => void;
  onDidClose: () => void;
}

/** Must stay memoised: OverlayProvider renders it, and each of its renders updates OverlayProvider's layers. */
export const ConfirmationSheet = memo(function ConfirmationSheet({
  options,
  onResult,
  onDidClose,
}: ConfirmationSheetProps) {
  const {
    title,
    body,
    warning,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    isDestructive,
    icon,
  } = options;
  const [isOpen, setIsOpen] = useState(true);

  function closeWithResult(isConfirmed: boolean) {
    setIsOpen(false);
    onResult(isConfirmed);
  }

  return (
    <Sheet
      isOpen={isOpen}
      label={title}
      isPadded
      onClose={() => closeWithResult(false)}
      onDidClose={onDidClose}
    >
      {icon && (
        <View style={styles.tile}>
          <IconTile
            icon={icon}
            size={64}
            color={isDestructive ? 'red' : 'accent'}
          />
        </View>
      )}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={icon ? 'title' : 'headline'}
          align="center"
        >
          {title}
        </AppText>
        {body ? (
          <AppText
            variant="secondary"
            tone="secondary"
            align="center"
            style={styles.body}
          >
            {body}
          </AppText>
        ) : null}
      </View>
      {warning ? <Notice tone="warning" text={warning} /> : null}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => closeWithResult(true)}
        />
        <Button
          label={cancelLabel}
          variant="secondary"
          onPress={() => closeWithResult(false)}
        />
      </View>
    </Sheet>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', paddingTop: spacing.xs },
  text: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  body: { lineHeight: 20 },
  buttons: { gap: 10, paddingTop: spacing.sm },
});
