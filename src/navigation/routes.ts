import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AlertOperator, AlertType } from '@/services/api/schema';

/** Why Sign-in opened, which its title says. */
export type SignInPrompt =
  | { reason: 'account' | 'watchlist' | 'holding' | 'alert' | 'myCoins' | 'purchase' | 'restore' }
  | { reason: 'star'; coinName: string };

/** Why the Paywall opened, which its subtitle says. */
export type PaywallReason =
  'account' | 'ads' | 'alertLimit' | 'alertType' | 'cycleIndex' | 'filters' | 'impact' | 'whales';

/** The values that a new alert's form starts from. */
export interface AlertDraft {
  type?: AlertType;
  coinId?: string;
  operator?: AlertOperator;
  threshold?: string;
}

export interface HoldingFormParams {
  /** The holding to edit. */
  holdingId?: string;
  /** Starts from the values of that holding's rejected write. */
  restoresRejected?: boolean;
  /** The coin of a new holding. */
  coinId?: string;
}

export type TabParams = {
  Feed: undefined;
  Markets: undefined;
  Portfolio: undefined;
  Alerts: undefined;
  Intelligence: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Story: { storyId: string };
  TrackRecord: undefined;
  CoinDetail: { coinId: string };
  Position: { coinId: string };
  AlertEvent: { eventId: string };
  WhaleFeed: { transferId?: string } | undefined;
  Leaderboard: undefined;
  Account: undefined;
  DeleteAccount: undefined;
  HoldingForm: HoldingFormParams | undefined;
  AlertForm: ({ alertId?: string } & AlertDraft) | undefined;
  SignIn: SignInPrompt;
  Paywall: { reason: PaywallReason };
  Legal: { document: 'terms' | 'privacy' };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
