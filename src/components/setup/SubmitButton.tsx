import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

/** The form's main button, below the error that concerns no single field. */
export function SubmitButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  const { errors, isSubmitting } = useFormState();
  const message = errors.root?.message;
  return (
    <>
      {message !== undefined && <Notice isError icon="alert-circle" message={message} />}
      <Button label={label} isBusy={isSubmitting} onPress={onPress} />
    </>
  );
}
