export { useEmailLanguageSync } from './hooks/useEmailLanguageSync';
export { ChangePasswordScreen } from './screens/ChangePasswordScreen';
export { DeleteAccountScreen } from './screens/DeleteAccountScreen';
export { EditProfileScreen } from './screens/EditProfileScreen';
export { SettingsScreen } from './screens/SettingsScreen';
export { SignedInDevicesScreen } from './screens/SignedInDevicesScreen';
export { SignOutOtherDevicesScreen } from './screens/SignOutOtherDevicesScreen';
