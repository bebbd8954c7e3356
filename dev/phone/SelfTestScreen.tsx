import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Button, Screen } from '../../src/ui';
import type { ContractContext } from '../contracts';
import { CameraCheck } from './CameraCheck';
import { PdfCheck } from './PdfCheck';
import { runContracts, type CaseResult } from './runContracts';

interface SelfTestScreenProps {
  readonly context: ContractContext;
  readonly onClose: () => void;
}

export function SelfTestScreen({ context, onClose }: SelfTestScreenProps) {
  const [results, setResults] = useState<readonly CaseResult[]>([]);
  const [isRunning, setIsRunning] = useState(false);
  const failedResults = results.filter(result => result.failure !== null);
  const passedResults = results.filter(result => result.failure === null);

  async function runCases(isInteractive: boolean) {
    setResults([]);
    setIsRunning(true);
    await runContracts(context, isInteractive, result =>
      setResults(previous => [...previous, result]),
    );
    setIsRunning(false);
  }

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText role="heading" variant="formTitle">
          Self-test
        </AppText>
        <AppText tone="secondary">Server: {context.serverUrl}</AppText>
        <Button
          label="Run automatic checks"
          isLoading={isRunning}
          onPress={() => runCases(false)}
        />
        <Button
          variant="secondary"
          label="Run guided checks"
          isDisabled={isRunning}
          onPress={() => runCases(true)}
        />
        <CameraCheck camera={context.camera} imageCodec={context.imageCodec} />
        <Button variant="text" label="Back to Wardline" onPress={onClose} />
        {results.length > 0 && (
          <AppText weight="700" aria-live="polite">
            {passedResults.length} passed, {failedResults.length} failed
          </AppText>
        )}
        {[...failedResults, ...passedResults].map(
          ({ title, durationMs, failure }) => (
            <View key={title}>
              <AppText>{title}</AppText>
              <AppText
                selectable
                tone={failure === null ? 'success' : 'danger'}
              >
                {failure === null
                  ? `Passed in ${durationMs} ms`
                  : `Failed. ${failure}`}
              </AppText>
            </View>
          ),
        )}
      </ScrollView>
      {/* Outside the ScrollView, which on Android would take the viewer's gestures. */}
      <View style={styles.content}>
        <PdfCheck
          pdfRenderer={context.pdfRenderer}
          plaintextCache={context.plaintextCache}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: 20, gap: 12 } });
