export { navigationRef } from './navigationRef';
export type {
  RootStackParamList,
  RouteName,
  ScreenProps,
  StackScreens,
  TabParamList,
} from './routes';
