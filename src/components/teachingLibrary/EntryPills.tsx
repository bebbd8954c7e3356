import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import type { EntryView } from '../../services/features/teachingLibrary/teachingLibrary';
import { StatusPill } from '../../ui';

export function EntryPills({ entry }: { entry: EntryView }) {
  return (
    <>
      {entry.isOutdated && (
        <StatusPill
          tone="danger"
          label={t('teachingLibrary.outdated')}
          isMultiline
          style={styles.pill}
        />
      )}
      {!entry.isAccepted && (
        <StatusPill
          tone="warning"
          label={
            entry.canAccept
              ? t('teachingLibrary.needsReview')
              : t('teachingLibrary.proposed')
          }
          style={styles.pill}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ pill: { alignSelf: 'flex-start' } });
