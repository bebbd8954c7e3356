import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BlockedPeopleScreen } from '../screens/BlockedPeopleScreen';
import { ColleagueProfileScreen } from '../screens/ColleagueProfileScreen';
import { ConversationScreen } from '../screens/ConversationScreen';
import { NewChatScreen } from '../screens/NewChatScreen';
import { RedeemInviteScreen } from '../screens/RedeemInviteScreen';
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
    </Stack.Navigator>
  );
}
