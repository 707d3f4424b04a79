import {
  ChangePasswordScreen,
  EditProfileScreen,
  SettingsScreen,
} from '../../features/settings';
import type { StackScreens } from '../../shared/navigation';
import { buildingPickerScreens } from './authScreens';

export const settingsScreens: StackScreens = {
  Settings: SettingsScreen,
  EditProfile: EditProfileScreen,
  ChangePassword: ChangePasswordScreen,
  ...buildingPickerScreens,
};
