import BellRing from 'lucide-react-native/icons/bell-ring';
import { ScrollView, StyleSheet } from 'react-native';
import { useAlertRestriction } from '../components/notifications/useAlertRestriction';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import { EmptyState, Screen } from '../ui';

/** The last step of onboarding. It gives the reason for each system prompt in turn. */
export function AlertSetupScreen() {
  const { notifications } = useSession();
  const restriction = useAlertRestriction();
  return (
    <Screen testID="alert-setup-screen">
      <ScrollView contentContainerStyle={styles.content}>
        {restriction && (
          <EmptyState
            icon={BellRing}
            title={restriction.title}
            body={restriction.reason}
            action={restriction.action}
            secondaryAction={{
              label: t('notifications.skipSetup'),
              onPress: notifications.completeSetup,
            }}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
