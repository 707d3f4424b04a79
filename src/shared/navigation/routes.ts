import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabParamList = {
  Home: undefined;
  Notices: undefined;
  Board: undefined;
  /** `date` (YYYY-MM-DD) selects a day. */
  Calendar: { date?: string } | undefined;
  More: undefined;
};

/** A form route creates a resource when its id parameter is absent, and edits it otherwise. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  // Authentication
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: { email: string };
  WaitingForApproval: undefined;
  BuildingPicker: undefined;

  // Settings
  Settings: undefined;
  EditProfile: undefined;
  ChangePassword: undefined;
  SignedInDevices: undefined;
  SignOutOtherDevices: undefined;
  JoinBuilding: undefined;
  DeleteAccount: undefined;

  // Notices
  NoticeDetail: { noticeId: string };
  NoticeForm: { noticeId?: string };
  NoticeDrafts: undefined;

  // Votes
  Votes: undefined;
  VoteDetail: { voteId: string };
  VoteForm: { voteId?: string };
  VoteElectorate: { voteId: string };
  RecordBallot: { voteId: string; ownerId: string; ownerName: string };

  // Board
  PostDetail: { postId: string };
  PostForm: { postId?: string };

  // Calendar
  CalendarEventDetail: { eventId: string };
  CalendarEventForm: { eventId?: string; date?: string };

  // Messages
  Conversations: undefined;
  Conversation: { conversationId: string } | { userId: string };
  Outbox: undefined;

  // Assistant
  Assistant: { question?: string } | undefined;

  // Directory
  Directory: undefined;
  CompanyDetail: { companyId: string };
  CompanyForm: { companyId?: string };
  Members: undefined;
  MemberCompany: {
    membershipId: string;
    name: string;
    companyId: string | null;
  };

  // Marketplace
  Marketplace: undefined;
  ListingDetail: { listingId: string };
  ListingForm: { listingId?: string };

  // Moderation
  Reports: undefined;

  // Administration
  Admin: undefined;
  PendingMembers: undefined;
  AdminMembers: undefined;
  AdminMemberDetail: { membershipId: string };
  Units: undefined;
  UnitForm: { unitId?: string };
  UnitImport: undefined;
  Owners: undefined;
  OwnerForm: { ownerId: string };
  /** `name` is the initial search text. */
  OwnerLink: { membershipId: string; name: string };
  OwnerMerge: { ownerId: string; name: string };
  OwnUnits: undefined;
  BuildingDetails: undefined;
  AuditLog: undefined;
};

export type RouteName = keyof RootStackParamList;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

/** The screens that one feature contributes to the root stack. */
export type StackScreens = {
  [Name in RouteName]?: ComponentType<ScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
