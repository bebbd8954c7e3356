import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BiometricSetupScreen } from '../screens/BiometricSetupScreen';
import { BlockedPeopleScreen } from '../screens/BlockedPeopleScreen';
import { ChangePinScreen } from '../screens/ChangePinScreen';
import { ColleagueProfileScreen } from '../screens/ColleagueProfileScreen';
import { ConversationScreen } from '../screens/ConversationScreen';
import { EditProfileScreen } from '../screens/EditProfileScreen';
import { NewChatScreen } from '../screens/NewChatScreen';
import { RedeemInviteScreen } from '../screens/RedeemInviteScreen';
import { ServerPrivacyScreen } from '../screens/ServerPrivacyScreen';
import { TabNavigator } from './TabNavigator';
import type { MainStackParamList } from './types';

const Stack = createNativeStackNavigator<MainStackParamList>();

/** No route uses a modal presentation: on iOS it opens above the lock screen. */
export function MainNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="NewChat" component={NewChatScreen} />
      <Stack.Screen
        name="ColleagueProfile"
        component={ColleagueProfileScreen}
      />
      <Stack.Screen name="RedeemInvite" component={RedeemInviteScreen} />
      <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
      <Stack.Screen
        name="Conversation"
        component={ConversationScreen}
        // From iOS 26, a swipe right anywhere goes back by default, which would take the swipe that replies.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="ChangePin" component={ChangePinScreen} />
      <Stack.Screen name="BiometricSetup" component={BiometricSetupScreen} />
      <Stack.Screen name="ServerPrivacy" component={ServerPrivacyScreen} />
    </Stack.Navigator>
  );
}
