import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { JarBadge } from './JarBadge';

export function AlreadyInFamilyState({ familyName }) {
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration={<JarBadge />}
      title={`You're already in “${familyName}”`}
      message="To join another family, leave this one first and open the invite again."
    >
      <Button label="Stay in this family" onPress={() => navigation.goBack()} />
      <Button
        label="Leave family"
        variant="text"
        onPress={() => navigation.replace('LeaveFamily')}
      />
    </EmptyState>
  );
}
