import { useMutation } from '@tanstack/react-query';
import * as Clipboard from 'expo-clipboard';

import { useToast } from '../../hooks/useToast';
import { createIconKey } from '../../utils/icons';
import { Button } from './Button';

export function CopyButton({ label, text, successMessage }) {
  const { showToast, showErrorToast } = useToast();
  const copy = useMutation({
    mutationFn: () => Clipboard.setStringAsync(text),
    onSuccess: () =>
      showToast({ icon: createIconKey('checkmark-circle'), message: successMessage }),
    onError: showErrorToast,
  });

  return <Button label={label} icon="copy-outline" variant="secondary" onPress={copy.mutate} />;
}
