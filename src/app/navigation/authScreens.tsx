import {
  BuildingPickerScreen,
  ForgotPasswordScreen,
  JoinBuildingScreen,
  ResetPasswordScreen,
  SignInScreen,
  SignUpScreen,
  WaitingScreen,
} from '../../features/auth';
import { DeleteAccountScreen } from '../../features/settings';
import type { StackScreens } from '../../shared/navigation';

// The first screen of each group is its initial route.

export const signedOutScreens: StackScreens = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
};

export const waitingScreens: StackScreens = {
  WaitingForApproval: WaitingScreen,
  JoinBuilding: JoinBuildingScreen,
  DeleteAccount: DeleteAccountScreen,
};

export const buildingPickerScreens: StackScreens = {
  BuildingPicker: BuildingPickerScreen,
  JoinBuilding: JoinBuildingScreen,
  DeleteAccount: DeleteAccountScreen,
};
