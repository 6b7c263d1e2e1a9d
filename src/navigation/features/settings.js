import { ProfileEditScreen } from '../../components/profile/ProfileEditScreen';
import { AboutScreen } from '../../components/settings/AboutScreen';
import { BlockedUsersScreen } from '../../components/settings/BlockedUsersScreen';
import { NotificationEffects } from '../../components/settings/NotificationEffects';
import { SettingsScreen } from '../../components/settings/SettingsScreen';

export const settings = {
  tabs: [{ name: 'Profile', title: 'Profile', icon: 'user', component: SettingsScreen }],
  screens: [
    { name: 'ProfileEdit', component: ProfileEditScreen, isModal: true },
    { name: 'BlockedUsers', component: BlockedUsersScreen },
    { name: 'About', component: AboutScreen },
  ],
  overlays: [NotificationEffects],
};
