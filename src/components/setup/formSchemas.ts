import { z } from 'zod';

import { parseServerAddress } from '@/api/serverAddress';
import { i18n } from '@/i18n';

export const MIN_PASSWORD_LENGTH = 8;

export const accountAddressSchema = z.object({
  serverAddress: z
    .string()
    .trim()
    .min(1, i18n.t('setup.errors.serverAddressRequired'))
    .refine(
      (address) => parseServerAddress(address) !== null,
      i18n.t('setup.errors.invalidAddress'),
    ),
  // Looser than `z.email()`, which refuses addresses that a private server accepts.
  email: z.string().trim().regex(/.@./, i18n.t('setup.errors.invalidEmail')),
});

export type AccountAddress = z.infer<typeof accountAddressSchema>;

export const signInSchema = accountAddressSchema.extend({
  password: z.string().min(1, i18n.t('setup.errors.passwordRequired')),
});

export const newPasswordSchema = z.object({
  code: z.string().trim().min(1, i18n.t('setup.errors.codeRequired')),
  password: z.string().min(MIN_PASSWORD_LENGTH, i18n.t('setup.errors.invalidPassword')),
});
