import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';

import { playHaptic } from '@/components/ui/haptics';

/** The field beside which each failure is shown. `root` stands for the whole form. */
const FIELD_BY_FAILURE = {
  invalidAddress: 'serverAddress',
  unreachable: 'serverAddress',
  notTearsheet: 'serverAddress',
  invalidEmail: 'email',
  wrongCredentials: 'password',
  invalidPassword: 'password',
  wrongCode: 'code',
  tooManyAttempts: 'root',
  serverError: 'root',
  mailNotConfigured: 'root',
  unexpected: 'root',
} as const;

type Failure = keyof typeof FIELD_BY_FAILURE;

interface AccountFormOptions<Values extends Record<string, string>> {
  schema: ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  /** Resolves with the failure to show, or null on success. */
  send: (values: Values) => Promise<Failure | null>;
}

/** A form that sends one request to the user's server and shows its failure beside the cause. */
export function useAccountForm<Values extends Record<string, string>>({
  schema,
  defaultValues,
  send,
}: AccountFormOptions<Values>): { form: UseFormReturn<Values>; submit: () => void } {
  const { t } = useTranslation();
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });

  const submit = form.handleSubmit(async (values) => {
    const failure = await send(values).catch(() => 'unexpected' as const);
    if (failure === null) return;
    const field = FIELD_BY_FAILURE[failure];
    playHaptic('refusal');
    form.setError(field in values ? (field as Path<Values>) : 'root', {
      message: t(`setup.errors.${failure}`),
    });
  });

  return { form, submit: () => void submit() };
}
