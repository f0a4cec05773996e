import { Button } from '../../../components/common/Button';
import { useServices } from '../../../hooks/useServices';

export function SuccessActions({ onClose }) {
  const { parentMode } = useServices();

  function lockAndClose() {
    parentMode.lock();
    onClose();
  }

  return (
    <>
      <Button label="Lock now" icon="lock-closed" onPress={lockAndClose} />
      <Button label="Done" variant="text" onPress={onClose} />
    </>
  );
}
