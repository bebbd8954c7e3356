import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState, Screen, type ButtonProps } from '../../ui';

interface RecoveryPageProps {
  title: string;
  body: string;
  action: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function RecoveryPage(props: RecoveryPageProps) {
  return (
    <Screen testID="recovery-screen">
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon={TriangleAlert} {...props} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
