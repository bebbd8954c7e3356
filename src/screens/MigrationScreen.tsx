import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useAppSelector } from '../hooks/useAppSelector';
import { t } from '../i18n';
import { CompactTextScope, EmptyState, Screen } from '../ui';

/** Shown before Lock while stored data is migrated, so it shows none of that data. */
export function MigrationScreen() {
  const progress = useAppSelector(
    state => state.session.migrationProgress ?? 0,
  );
  return (
    <Screen testID="migration-screen">
      <CompactTextScope>
        <EmptyState
          icon={DatabaseZap}
          title={t('app.migrationTitle')}
          body={t('app.migrationBody', {
            percentage: Math.floor(progress * 100),
          })}
        />
      </CompactTextScope>
    </Screen>
  );
}
