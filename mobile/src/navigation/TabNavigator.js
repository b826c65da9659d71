import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useProfile } from '../hooks/profile';
import { DriveScreen } from '../screens/driver/drive';
import { DriverRidesScreen } from '../screens/driver/driver-rides';
import { FamilyScreen } from '../screens/family/family';
import { AccountScreen } from '../screens/rider/account';
import { HomeScreen } from '../screens/rider/home';
import { InboxScreen } from '../screens/rider/inbox';
import { MembershipScreen } from '../screens/rider/membership';
import { MyRidesScreen } from '../screens/rider/my-rides';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

const TAB_SCREENS = {
  Home: HomeScreen,
  MyRides: MyRidesScreen,
  Membership: MembershipScreen,
  Family: FamilyScreen,
  Inbox: InboxScreen,
  Drive: DriveScreen,
  DriverRides: DriverRidesScreen,
  Account: AccountScreen,
};

const ADULT_TABS = ['Home', 'MyRides', 'Membership', 'Family', 'Account'];
const TABS_BY_ROLE = {
  rider: ADULT_TABS,
  parent: ADULT_TABS,
  child: ['Home', 'MyRides', 'Inbox', 'Account'],
  driver: ['Drive', 'DriverRides', 'Account'],
  operator: ['Account'],
};

export function TabNavigator() {
  const { role } = useProfile();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS_BY_ROLE[role].map((name) => (
        <Tabs.Screen key={name} name={name} component={TAB_SCREENS[name]} />
      ))}
    </Tabs.Navigator>
  );
}
