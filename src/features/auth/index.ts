export { AccountActions } from './components/AccountActions';
export {
  CURRENT_PASSWORD_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from './components/inputProps';
export { OfficeContact } from './components/OfficeContact';
export { useBiometry } from './hooks/useBiometry';
export { newPasswordSchema, passwordSchema } from './schemas';
export { BuildingPickerScreen } from './screens/BuildingPickerScreen';
export { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
export { JoinBuildingScreen } from './screens/JoinBuildingScreen';
export { ResetPasswordScreen } from './screens/ResetPasswordScreen';
export { SignInScreen } from './screens/SignInScreen';
export { SignUpScreen } from './screens/SignUpScreen';
export { WaitingScreen } from './screens/WaitingScreen';
