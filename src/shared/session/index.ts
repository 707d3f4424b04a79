export {
  ACCOUNT_QUERY_KEY,
  SessionProvider,
  type Session,
} from './SessionProvider';
export { MAX_BIOMETRIC_FAILURES, type SignInReason } from './signInMachine';
export { SignInContext, SignInProvider } from './SignInProvider';
export type * from './types';
export {
  useBuilding,
  useOptionalBuilding,
  type CurrentBuilding,
} from './useBuilding';
export { useOptionalSession, useSession, useSessionStage } from './useSession';
