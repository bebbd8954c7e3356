import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ListingInput, ReportSubject } from '@wardline/protocol';
import type { CountryCode } from 'libphonenumber-js';
import type { CaseRef } from '../../services/features/cases/caseStore';
import type { RecordScope } from '../../services/features/recordExport/recordExport';
import type { TaskFilter } from '../../services/features/tasks/tasks';
import type { EntryRef } from '../../services/features/teachingLibrary/teachingLibrary';
import type { VaultItemKind } from '../../services/features/vault/vaultItems';
import type { AttachmentRef } from '../../services/messaging/attachments/attachmentRef';
import type {
  MessageRef,
  TimelineRef,
} from '../../services/messaging/model/types';
import type { ContentKind } from '../../services/messaging/payloads/payloadDefinition';

export type TabParamList = {
  Chats: undefined;
  /** `isBrowsing` shows the directory. */
  Contacts: { isBrowsing: boolean } | undefined;
  Vault: undefined;
  Settings: undefined;
};

export type MainStackParamList = {
  AlertSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `caseId` opens a case thread. `messageId` is the message to scroll to, and `searchTerms` are highlighted in it, or else in the case. */
  Conversation: {
    conversationId: string;
    caseId?: string | null;
    messageId?: string;
    searchTerms?: readonly string[];
    /** Ends the selection that has this array. */
    exportedMessageIds?: readonly string[];
  };
  ChatInfo: { conversationId: string };
  MessageInfo: { conversationId: string; messageId: string };
  GroupMembers: { conversationId: string };
  AddMembers: { conversationId: string };
  RemoveMembers: { conversationId: string };
  AddAdmins: { conversationId: string };
  GroupDescription: { conversationId: string };
  GroupCodes: { conversationId: string };
  NewGroupCode: { conversationId: string };
  /** `codeText` is a code or a link, which may be malformed. */
  JoinGroup: { codeText: string } | undefined;
  /** Without `conversationId`, the requests for all of the user's groups. */
  JoinRequests: { conversationId?: string };
  PlacementEnd: { placementId: string };
  /** `confirmerId`, with the user's own code, is a colleague who has yet to confirm it. */
  SafetyCode: {
    userId: string;
    identityPublicKey: string;
    confirmerId?: string;
  };
  ArchivedChats: undefined;
  NewChat: undefined;
  NewGroup: undefined;
  ColleagueProfile: { userId: string };
  RedeemInvite: undefined;
  BlockedPeople: undefined;
  Discover: undefined;
  Community: { conversationId: string };
  NewCommunity: undefined;
  /** `listing` is null when the server has none. */
  EditListing: { conversationId: string; listing: ListingInput | null };
  Report: ReportSubject & { name: string };
  TeachingLibrary: { conversationId: string };
  TeachingCase: EntryRef;
  TeachingCaseReview: CaseRef;
  TeachingPhoto: EntryRef & { photoIndex: number };
  EditProfile: undefined;
  ChangePin: undefined;
  TransferSource: undefined;
  BiometricSetup: undefined;
  ServerPrivacy: undefined;
  /** The form that the views of `kind` declare. */
  ContentForm: { kind: ContentKind; timeline: TimelineRef };
  CaseCorrection: CaseRef;
  NewCaseRecipient: undefined;
  Forward: MessageRef;
  SecondOpinionRecipient: CaseRef;
  /** `conversationId` is the recipient conversation. */
  SecondOpinionReview: { source: CaseRef; conversationId: string };
  RecordExport: RecordScope;
  Tasks: { filter: TaskFilter | 'closed' } | undefined;
  NewTaskTimeline: undefined;
  Task: MessageRef;
  NewHandover: undefined;
  Handover: MessageRef;
  Acknowledgements: MessageRef;
  Availability: undefined;
  /** Open it with `usePhotoFlow`. */
  PhotoFlow: { requestKey: object };
  /** Pages through the photo's case, oldest first, or with `isFromGrid` through its conversation, newest first. */
  PhotoViewer: { photoRef: AttachmentRef; isFromGrid?: boolean };
  DocumentViewer: { documentRef: AttachmentRef };
  /** The photos all belong to one case, or to none. */
  PhotoRecipient: { photoRefs: readonly [AttachmentRef, ...AttachmentRef[]] };
  ChatPhotos: { conversationId: string; kind?: VaultItemKind };
  Storage: undefined;
};

export type MainScreenProps<Name extends keyof MainStackParamList> =
  NativeStackScreenProps<MainStackParamList, Name>;

export type OnboardingStackParamList = {
  Welcome: undefined;
  PhoneEntry: { countryCode: CountryCode };
  CountryPicker: { countryCode: CountryCode };
  /** `requestedAt` is the wall time of the last code request. */
  CodeEntry: { phone: string; requestedAt: number; requestId?: string };
  DeviceChoice: undefined;
  TransferTarget: undefined;
  ProfileSetup: undefined;
  PinSetup: undefined;
};

export type OnboardingScreenProps<Name extends keyof OnboardingStackParamList> =
  NativeStackScreenProps<OnboardingStackParamList, Name>;
