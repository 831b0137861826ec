import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { BusinessDetailsScreen } from '../../screens/BusinessDetails/BusinessDetailsScreen.js';
import { CreateAccountScreen } from '../../screens/CreateAccount/CreateAccountScreen.js';
import { JoinTeamScreen } from '../../screens/JoinTeam/JoinTeamScreen.js';
import { ConfirmResetScreen } from '../../screens/ResetPassword/ConfirmResetScreen.js';
import { ResetPasswordScreen } from '../../screens/ResetPassword/ResetPasswordScreen.js';
import { ChangePasswordScreen } from '../../screens/Settings/ChangePasswordScreen.js';
import { ProfileScreen } from '../../screens/Settings/ProfileScreen.js';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen.js';
import { AlreadySignedInScreen } from '../../screens/SignIn/AlreadySignedInScreen.js';
import { SignInScreen } from '../../screens/SignIn/SignInScreen.js';
import { SubscriptionNoticeScreen } from '../../screens/Subscription/SubscriptionNoticeScreen.js';
import { TeamScreen } from '../../screens/Team/TeamScreen.js';

export const signedOutRoutes = [
  { name: 'SignIn', component: SignInScreen, options: { animationTypeForReplace: 'pop' } },
  { name: 'CreateAccount', component: CreateAccountScreen },
  { name: 'ResetPassword', component: ResetPasswordScreen },
  { name: 'ConfirmReset', component: ConfirmResetScreen },
  { name: 'JoinTeam', component: JoinTeamScreen },
];

/** Where the links in e-mails lead while someone is signed in. */
const linkRoutes = [
  { name: 'ConfirmReset', component: AlreadySignedInScreen },
  { name: 'JoinTeam', component: AlreadySignedInScreen },
];

export const inactiveRoutes = [
  { name: 'SubscriptionNotice', component: SubscriptionNoticeScreen },
  ...linkRoutes,
];

export const accountRoutes = [
  {
    name: 'Settings',
    component: SettingsScreen,
    menu: { label: 'Settings', icon: Settings, order: 80 },
  },
  { name: 'Profile', component: ProfileScreen },
  { name: 'ChangePassword', component: ChangePasswordScreen },
  { name: 'BusinessDetails', component: BusinessDetailsScreen, ownerOnly: true },
  {
    name: 'Team',
    component: TeamScreen,
    ownerOnly: true,
    menu: { label: 'Team', icon: Users, order: 60 },
  },
  ...linkRoutes,
];
