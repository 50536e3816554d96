import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { Position, SignupGrant, Visit } from './api';

export type CodeRequestPurpose = 'signIn' | 'signUp' | 'passwordReset' | 'join';

interface CodeFlowParams<Purpose> {
  purpose: Purpose;
  email: string;
  /** What the user had already typed into the sign-up form. */
  draft?: { name: string; companyName: string };
}

/** `invitedSignUp` is a sign-up by password with an address that has an invite. */
type CodeEntryParams = CodeFlowParams<CodeRequestPurpose | 'invitedSignUp'>;

/** Why a password is offered right after a sign-in by code. */
export type PasswordOffer = 'forgotten' | 'cleared' | 'newAccount';

export type TabParamList = {
  Alerts: { segment?: 'open' | 'serviceDue' } | undefined;
  Map: { customerId?: string; trapId?: string } | undefined;
  Customers: undefined;
  Log: { customerId?: string; trapId?: string } | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: { email: string } | undefined;
  SignUp: undefined;
  CodeRequest: CodeFlowParams<CodeRequestPurpose>;
  CodeEntry: CodeEntryParams;
  AccountSetup: CodeEntryParams & { grant: SignupGrant };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Outbox: undefined;

  CustomerDetail: { customerId: string };
  CustomerForm: { customerId: string } | undefined;
  SiteForm: { customerId: string; siteId?: string };
  CustomerReport: { customerId: string };

  TrapDetail: { trapId: string };
  TrapForm: {
    /** The trap to edit. The other parameters prefill a new one. */
    trapId?: string;
    customerId?: string;
    siteId?: string;
    hardwareId?: string;
    /** Merged in by PickPosition when it returns. */
    pickedPosition?: Position;
  };
  TrapBatchForm: { customerId: string };
  /** Starts at `trapId`, and continues with the customer's next manual trap. */
  HardwareIdForm: { trapId: string };
  TrapEvents: { trapId: string };
  CounterReset: { trapId: string };

  AdjustPosition: {
    trapId: string;
    /** Continues with the customer's next unplaced trap after each save. */
    isSequence?: boolean;
  };
  PickPosition: {
    customerId?: string;
    trapId?: string;
    label: string;
    position: Position | null;
  };

  VisitForm: {
    customerId: string;
    trapIds?: string[];
    /** Preselects the traps and actions that are due. */
    selectDue?: boolean;
    /** The `clientId` of a rejected visit to correct. */
    rejectedClientId?: string;
    /** Prefills the form, to register this visit again without its mistake. */
    voidedVisit?: Visit;
  };
  VisitDetail: { visitId: string };
  CustomerVisits: { customerId: string };

  TrapTypes: undefined;
  TrapTypeForm: { typeId: string } | undefined;
  UplinkMapping: { typeId: string };
  Gateway: undefined;
  UnknownDevices: undefined;

  Profile: undefined;
  Password: { offer: PasswordOffer } | undefined;
  NotificationSettings: undefined;
  Team: undefined;
  Member: { memberId: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  StackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    RootScreenProps<'Tabs'>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
