import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryScope } from '../components/app/QueryScope';
import { CodeEntryScreen } from '../screens/CodeEntryScreen';
import { CountryPickerScreen } from '../screens/CountryPickerScreen';
import { DeviceChoiceScreen } from '../screens/DeviceChoiceScreen';
import { PhoneEntryScreen } from '../screens/PhoneEntryScreen';
import { PinSetupScreen } from '../screens/PinSetupScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { TransferTargetScreen } from '../screens/TransferTargetScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { OverlayProvider } from '../ui';
import type { OnboardingStackParamList } from './routes/types';
import { STACK_OPTIONS } from './screenOptions';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator<OnboardingStackParamList>();

interface OnboardingNavigatorProps {
  phase: 'signedOut' | 'deviceChoice' | 'profileSetup' | 'pinSetup';
}

export function OnboardingNavigator({ phase }: OnboardingNavigatorProps) {
  return (
    <QueryScope>
      <OverlayProvider>
        <ThemedNavigationContainer>
          <Stack.Navigator screenOptions={STACK_OPTIONS}>
            {phase === 'signedOut' && (
              <>
                <Stack.Screen name="Welcome" component={WelcomeScreen} />
                <Stack.Screen name="PhoneEntry" component={PhoneEntryScreen} />
                <Stack.Screen
                  name="CountryPicker"
                  component={CountryPickerScreen}
                />
                <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
              </>
            )}
            {phase === 'deviceChoice' && (
              <>
                <Stack.Screen
                  name="DeviceChoice"
                  component={DeviceChoiceScreen}
                />
                <Stack.Screen
                  name="TransferTarget"
                  component={TransferTargetScreen}
                />
              </>
            )}
            {phase === 'profileSetup' && (
              <Stack.Screen
                name="ProfileSetup"
                component={ProfileSetupScreen}
              />
            )}
            {phase === 'pinSetup' && (
              <Stack.Screen name="PinSetup" component={PinSetupScreen} />
            )}
          </Stack.Navigator>
        </ThemedNavigationContainer>
      </OverlayProvider>
    </QueryScope>
  );
}
