import { formatVehicle } from '@dentwright/domain/estimates/formatVehicle.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Chip } from '../../components/Chip.js';
import { ListRow } from '../../components/ListRow.js';
import { Money } from '../../components/Money.js';
import { describeVehicleIds } from './describeVehicleIds.js';

export const VehicleRow = memo(function VehicleRow({ vehicle, conflictLabel }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={formatVehicle(vehicle)}
      subtitle={describeVehicleIds(vehicle) || `Estimate ${vehicle.estimateNumber}`}
      trailing={<Money cents={vehicle.cents} />}
      onPress={() => navigation.navigate('Summary', { estimateId: vehicle.estimateId })}
    >
      {vehicle.supplementNumber > 0 && <Chip label={`Supplement ${vehicle.supplementNumber}`} />}
      {Boolean(conflictLabel) && <Chip tone="warning" label={conflictLabel} />}
    </ListRow>
  );
});
