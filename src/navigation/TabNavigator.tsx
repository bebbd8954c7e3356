import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { Fragment } from 'react';
import { useLanguage } from '../hooks/useLanguage';
import { t } from '../i18n';
import { ChatsScreen } from '../screens/ChatsScreen';
import { ContactsScreen } from '../screens/ContactsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { VaultScreen } from '../screens/VaultScreen';
import type { IconComponent } from '../ui';
import { CoveredQueryScope } from './CoveredQueryScope';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParamList } from './routes/types';

const Tab = createBottomTabNavigator<TabParamList>();

function getTabOptions(
  title: string,
  Icon: IconComponent,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, color, size }) => (
      <Icon color={color} size={size} strokeWidth={focused ? 2.3 : 1.9} />
    ),
  };
}

/**
 * A change of language mounts the tabs again, because their rows are memoised. Settings only renders again, and so
 * keeps its scroll position and focus. No stack screen is open then: a change in the system's settings restarts the UI.
 */
export function TabNavigator() {
  const language = useLanguage();
  return (
    <Tab.Navigator
      layout={({ children }) => (
        <CoveredQueryScope updateTime="idle">{children}</CoveredQueryScope>
      )}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <Fragment key={route.name === 'Settings' ? route.key : language}>
          {children}
        </Fragment>
      )}
      tabBar={props => <FloatingTabBar {...props} />}
    >
      <Tab.Screen
        name="Chats"
        component={ChatsScreen}
        options={getTabOptions(t('app.chatsTab'), MessageCircle)}
      />
      <Tab.Screen
        name="Contacts"
        component={ContactsScreen}
        options={getTabOptions(t('app.contactsTab'), Users)}
      />
      <Tab.Screen
        name="Vault"
        component={VaultScreen}
        options={getTabOptions(t('app.vaultTab'), Images)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={getTabOptions(t('app.settingsTab'), Settings)}
      />
    </Tab.Navigator>
  );
}
