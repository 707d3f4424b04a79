import DoorClosed from 'lucide-react-native/icons/door-closed';

import type { Schemas } from '../../../shared/api';
import { ListRow } from '../../../shared/ui';
import { useRegisterFormat } from '../hooks/useRegisterFormat';
import { formatShare } from '../unitValues';

interface OwnedUnitRowProps {
  unit: Schemas['OwnedUnit'];
  onPress?: () => void;
}

export function OwnedUnitRow({ unit, onPress }: OwnedUnitRowProps) {
  const { formatUnit, formatFloorAndArea } = useRegisterFormat();
  return (
    <ListRow
      icon={DoorClosed}
      title={formatUnit(unit)}
      subtitle={formatFloorAndArea(unit)}
      value={formatShare(unit.share)}
      onPress={onPress}
    />
  );
}
