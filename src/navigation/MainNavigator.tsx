import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { AcknowledgementsScreen } from '../screens/AcknowledgementsScreen';
import { AddAdminsScreen } from '../screens/AddAdminsScreen';
import { AddMembersScreen } from '../screens/AddMembersScreen';
import { AlertSetupScreen } from '../screens/AlertSetupScreen';
import { ArchivedChatsScreen } from '../screens/ArchivedChatsScreen';
import { AvailabilityScreen } from '../screens/AvailabilityScreen';
import { BiometricSetupScreen } from '../screens/BiometricSetupScreen';
import { BlockedPeopleScreen } from '../screens/BlockedPeopleScreen';
import { CaseCorrectionScreen } from '../screens/CaseCorrectionScreen';
import { ChangePinScreen } from '../screens/ChangePinScreen';
import { ChatInfoScreen } from '../screens/ChatInfoScreen';
import { ChatPhotosScreen } from '../screens/ChatPhotosScreen';
import { ColleagueProfileScreen } from '../screens/ColleagueProfileScreen';
import { CommunityScreen } from '../screens/CommunityScreen';
import { ContentFormScreen } from '../screens/ContentFormScreen';
import { ConversationScreen } from '../screens/ConversationScreen';
import { DiscoverScreen } from '../screens/DiscoverScreen';
import { DocumentViewerScreen } from '../screens/DocumentViewerScreen';
import { EditListingScreen } from '../screens/EditListingScreen';
import { EditProfileScreen } from '../screens/EditProfileScreen';
import { ForwardScreen } from '../screens/ForwardScreen';
import { GroupCodesScreen } from '../screens/GroupCodesScreen';
import { GroupDescriptionScreen } from '../screens/GroupDescriptionScreen';
import { GroupMembersScreen } from '../screens/GroupMembersScreen';
import { JoinGroupScreen } from '../screens/JoinGroupScreen';
import { JoinRequestsScreen } from '../screens/JoinRequestsScreen';
import { HandoverScreen } from '../screens/HandoverScreen';
import { MessageInfoScreen } from '../screens/MessageInfoScreen';
import { NewCaseRecipientScreen } from '../screens/NewCaseRecipientScreen';
import { NewChatScreen } from '../screens/NewChatScreen';
import { NewCommunityScreen } from '../screens/NewCommunityScreen';
import { NewGroupCodeScreen } from '../screens/NewGroupCodeScreen';
import { NewGroupScreen } from '../screens/NewGroupScreen';
import { NewHandoverScreen } from '../screens/NewHandoverScreen';
import { NewTaskTimelineScreen } from '../screens/NewTaskTimelineScreen';
import { PhotoFlowScreen } from '../screens/PhotoFlowScreen';
import { PhotoRecipientScreen } from '../screens/PhotoRecipientScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { PlacementEndScreen } from '../screens/PlacementEndScreen';
import { RecordExportScreen } from '../screens/RecordExportScreen';
import { RedeemInviteScreen } from '../screens/RedeemInviteScreen';
import { RemoveMembersScreen } from '../screens/RemoveMembersScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { SafetyCodeScreen } from '../screens/SafetyCodeScreen';
import { SecondOpinionRecipientScreen } from '../screens/SecondOpinionRecipientScreen';
import { SecondOpinionReviewScreen } from '../screens/SecondOpinionReviewScreen';
import { ServerPrivacyScreen } from '../screens/ServerPrivacyScreen';
import { StorageScreen } from '../screens/StorageScreen';
import { TeachingCaseReviewScreen } from '../screens/TeachingCaseReviewScreen';
import { TeachingCaseScreen } from '../screens/TeachingCaseScreen';
import { TeachingLibraryScreen } from '../screens/TeachingLibraryScreen';
import { TeachingPhotoScreen } from '../screens/TeachingPhotoScreen';
import { TaskScreen } from '../screens/TaskScreen';
import { TasksScreen } from '../screens/TasksScreen';
import { TransferSourceScreen } from '../screens/TransferSourceScreen';
import type { MainStackParamList } from './routes/types';
import { CoveredQueryScope } from './CoveredQueryScope';
import { STACK_OPTIONS, VIEWER_OPTIONS } from './screenOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<MainStackParamList>();

/** No route uses a modal presentation: on iOS it opens above the lock screen. */
export function MainNavigator() {
  const isAlertSetupPending = useLiveQuery(
    ({ notifications }) => notifications.isSetupPending(),
    [],
  );
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {isAlertSetupPending ? (
        <Stack.Screen name="AlertSetup" component={AlertSetupScreen} />
      ) : (
        <Stack.Screen name="Tabs" component={TabNavigator} />
      )}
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
        layout={({ children }) => (
          <CoveredQueryScope updateTime="nextTask">
            {children}
          </CoveredQueryScope>
        )}
        // From iOS 26, a swipe right anywhere goes back by default, which would intercept the swipe that replies.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="NewGroup" component={NewGroupScreen} />
      <Stack.Screen name="ChatInfo" component={ChatInfoScreen} />
      <Stack.Screen name="MessageInfo" component={MessageInfoScreen} />
      <Stack.Screen name="GroupMembers" component={GroupMembersScreen} />
      <Stack.Screen name="AddMembers" component={AddMembersScreen} />
      <Stack.Screen name="RemoveMembers" component={RemoveMembersScreen} />
      <Stack.Screen name="AddAdmins" component={AddAdminsScreen} />
      <Stack.Screen
        name="GroupDescription"
        component={GroupDescriptionScreen}
      />
      <Stack.Screen name="GroupCodes" component={GroupCodesScreen} />
      <Stack.Screen name="NewGroupCode" component={NewGroupCodeScreen} />
      <Stack.Screen name="JoinGroup" component={JoinGroupScreen} />
      <Stack.Screen name="JoinRequests" component={JoinRequestsScreen} />
      <Stack.Screen name="PlacementEnd" component={PlacementEndScreen} />
      <Stack.Screen name="SafetyCode" component={SafetyCodeScreen} />
      <Stack.Screen name="Discover" component={DiscoverScreen} />
      <Stack.Screen name="Community" component={CommunityScreen} />
      <Stack.Screen name="NewCommunity" component={NewCommunityScreen} />
      <Stack.Screen name="EditListing" component={EditListingScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="TeachingLibrary" component={TeachingLibraryScreen} />
      <Stack.Screen name="TeachingCase" component={TeachingCaseScreen} />
      <Stack.Screen
        name="TeachingCaseReview"
        component={TeachingCaseReviewScreen}
      />
      <Stack.Screen name="ContentForm" component={ContentFormScreen} />
      <Stack.Screen name="CaseCorrection" component={CaseCorrectionScreen} />
      <Stack.Screen
        name="NewCaseRecipient"
        component={NewCaseRecipientScreen}
      />
      <Stack.Screen name="Forward" component={ForwardScreen} />
      <Stack.Screen
        name="SecondOpinionRecipient"
        component={SecondOpinionRecipientScreen}
      />
      <Stack.Screen
        name="SecondOpinionReview"
        component={SecondOpinionReviewScreen}
      />
      <Stack.Screen
        name="Acknowledgements"
        component={AcknowledgementsScreen}
      />
      <Stack.Screen name="Tasks" component={TasksScreen} />
      <Stack.Screen name="Task" component={TaskScreen} />
      <Stack.Screen name="NewTaskTimeline" component={NewTaskTimelineScreen} />
      <Stack.Screen name="NewHandover" component={NewHandoverScreen} />
      <Stack.Screen name="Handover" component={HandoverScreen} />
      <Stack.Screen name="RecordExport" component={RecordExportScreen} />
      <Stack.Screen name="Availability" component={AvailabilityScreen} />
      <Stack.Screen name="ArchivedChats" component={ArchivedChatsScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="ChangePin" component={ChangePinScreen} />
      <Stack.Screen name="TransferSource" component={TransferSourceScreen} />
      <Stack.Screen name="BiometricSetup" component={BiometricSetupScreen} />
      <Stack.Screen name="ServerPrivacy" component={ServerPrivacyScreen} />
      <Stack.Screen name="ChatPhotos" component={ChatPhotosScreen} />
      <Stack.Screen name="Storage" component={StorageScreen} />
      <Stack.Screen name="PhotoRecipient" component={PhotoRecipientScreen} />
      {/* The back gesture would intercept the drags that edit, pan and page. */}
      <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
        <Stack.Screen name="PhotoFlow" component={PhotoFlowScreen} />
        <Stack.Screen
          name="TeachingPhoto"
          component={TeachingPhotoScreen}
          options={VIEWER_OPTIONS}
        />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={VIEWER_OPTIONS}
        />
        <Stack.Screen
          name="DocumentViewer"
          component={DocumentViewerScreen}
          options={VIEWER_OPTIONS}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
