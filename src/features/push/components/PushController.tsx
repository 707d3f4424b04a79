import { useDeviceRegistration } from '../hooks/useDeviceRegistration';
import { usePushDelivery } from '../hooks/usePushDelivery';
import { usePushOpening } from '../hooks/usePushOpening';

/** Registers the device, shows pushes and opens tapped ones. Mount it after the navigator. */
export function PushController() {
  useDeviceRegistration();
  usePushDelivery();
  usePushOpening();
  return null;
}
