import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useAppSelector } from '../hooks/useAppSelector';
import { appText } from '../i18n/app';
import { EmptyState, Screen } from '../ui';

/** Shown before Lock while stored data is migrated, so it shows none of that data. */
export function MigrationScreen() {
  const progress = useAppSelector(
    state => state.session.migrationProgress ?? 0,
  );
  return (
    <Screen testID="migration-screen">
      <EmptyState
        icon={DatabaseZap}
        title={appText.migrationTitle}
        body={appText.formatMigrationBody(Math.floor(progress * 100))}
      />
    </Screen>
  );
}
