export { PushController } from './components/PushController';
export { PushPermissionHint } from './components/PushPermissionHint';
