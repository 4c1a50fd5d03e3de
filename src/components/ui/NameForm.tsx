import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { spacing } from '@/theme';

import { Button } from './Button';
import { FormField } from './FormField';

interface NameFormProps {
  label: string;
  placeholder?: string;
  initialName?: string;
  /** One of the name schemas of `library/inputRules`, and its maximum length. */
  schema: z.ZodString;
  maxLength: number;
  submitLabel: string;
  onSubmit: (name: string) => Promise<unknown>;
  /** Further fields, between the name and the button. */
  children?: ReactNode;
}

/** The content of a sheet that asks for one name. */
export function NameForm({
  label,
  placeholder,
  initialName = '',
  schema,
  maxLength,
  submitLabel,
  onSubmit,
  children,
}: NameFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(z.object({ name: schema })),
    defaultValues: { name: initialName },
  });
  const { errors, isSubmitting } = form.formState;
  const errorKey =
    errors.name?.message === 'required' ? 'common.nameRequired' : 'common.nameTooLong';
  const submit = (): void => void form.handleSubmit(({ name }) => onSubmit(name))();

  return (
    <FormProvider {...form}>
      <View style={styles.form}>
        <FormField
          name="name"
          label={label}
          placeholder={placeholder}
          error={errors.name && t(errorKey, { maxLength })}
          autoFocus
          selectTextOnFocus
          enterKeyHint="done"
          submitBehavior="submit"
          onSubmitEditing={isSubmitting ? undefined : submit}
        />
        {children}
        <Button label={submitLabel} isBusy={isSubmitting} onPress={submit} />
      </View>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});
