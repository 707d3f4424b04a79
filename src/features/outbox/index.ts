export { OutboxLink } from './components/OutboxLink';
export { OutboxScreen } from './screens/OutboxScreen';
