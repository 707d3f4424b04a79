import {
  ChangePasswordScreen,
  EditProfileScreen,
  SettingsScreen,
  SignedInDevicesScreen,
  SignOutOtherDevicesScreen,
} from '../../features/settings';
import type { StackScreens } from '../../shared/navigation';
import { buildingPickerScreens } from './authScreens';

export const settingsScreens: StackScreens = {
  Settings: SettingsScreen,
  EditProfile: EditProfileScreen,
  ChangePassword: ChangePasswordScreen,
  SignedInDevices: SignedInDevicesScreen,
  SignOutOtherDevices: SignOutOtherDevicesScreen,
  ...buildingPickerScreens,
};
