import { ChildSignInScreen } from '../screens/auth/child-sign-in';
import { CompleteProfileScreen } from '../screens/auth/complete-profile';
import { SignInScreen } from '../screens/auth/sign-in';
import { ChildDetailScreen } from '../screens/family/child-detail';
import { ChildFormScreen } from '../screens/family/child-form';
import { ChildRidesScreen } from '../screens/family/child-rides';
import { PairingCodeScreen } from '../screens/family/pairing-code';
import { EditProfileScreen } from '../screens/rider/edit-profile';
import { InboxScreen } from '../screens/rider/inbox';
import { InvitationScreen } from '../screens/rider/invitation';
import { MembershipScreen } from '../screens/rider/membership';
import { PaymentConfirmScreen } from '../screens/rider/payment-confirm';
import { PaymentMethodsScreen } from '../screens/rider/payment-methods';
import { PointPickerScreen } from '../screens/rider/point-picker';
import { RideOptionsScreen } from '../screens/rider/ride-options';
import { RidePaymentScreen } from '../screens/rider/ride-payment';
import { RideStatusScreen } from '../screens/rider/ride-status';
import { SupportScreen } from '../screens/rider/support';
import { TopUpScreen } from '../screens/rider/top-up';
import { WalletScreen } from '../screens/rider/wallet';
import { TabNavigator } from './TabNavigator';

const CUSTOMER_SCREENS = {
  Tabs: TabNavigator,
  PointPicker: PointPickerScreen,
  RideOptions: RideOptionsScreen,
  PaymentConfirm: PaymentConfirmScreen,
  RidePayment: RidePaymentScreen,
  RideStatus: RideStatusScreen,
  Invitation: InvitationScreen,
  Wallet: WalletScreen,
  Support: SupportScreen,
};

const ADULT_SCREENS = {
  ...CUSTOMER_SCREENS,
  Inbox: InboxScreen,
  EditProfile: EditProfileScreen,
  PaymentMethods: PaymentMethodsScreen,
  TopUp: TopUpScreen,
  ChildDetail: ChildDetailScreen,
  ChildForm: ChildFormScreen,
  ChildRides: ChildRidesScreen,
  ChildMembership: MembershipScreen,
  PairingCode: PairingCodeScreen,
};

const STAFF_SCREENS = {
  Tabs: TabNavigator,
  Inbox: InboxScreen,
  EditProfile: EditProfileScreen,
  Support: SupportScreen,
};

const SCREENS_BY_ROLE = {
  rider: ADULT_SCREENS,
  parent: ADULT_SCREENS,
  child: CUSTOMER_SCREENS,
  driver: STAFF_SCREENS,
  operator: STAFF_SCREENS,
};

/** Returns the screens that `profile` may open, by route name. The first is the initial screen. */
export function getStackScreens(profile) {
  if (!profile) return { SignIn: SignInScreen, ChildSignIn: ChildSignInScreen };
  if (!profile.is_profile_complete) return { CompleteProfile: CompleteProfileScreen };
  return SCREENS_BY_ROLE[profile.role];
}
