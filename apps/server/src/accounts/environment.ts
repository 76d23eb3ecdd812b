import { z } from 'zod';

export const accountsEnvironmentSchema = z.object({
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  AUTH_SECRET: z.string().min(32),
  SMTP_HOST: z.string().min(1),
  SMTP_PORT: z.coerce.number().int().min(1).max(65_535).default(587),
  SMTP_SECURITY: z.enum(['tls', 'starttls', 'none']).optional(),
  SMTP_USER: z.string().min(1).optional(),
  SMTP_PASSWORD: z.string().min(1).optional(),
  SMTP_FROM: z.string().includes('@'),
  SIGN_IN_EMAILS_PER_IP_PER_HOUR: z.coerce.number().int().min(1).default(120),
  SIGN_IN_EMAILS_PER_ADDRESS_PER_HOUR: z.coerce.number().int().min(1).default(10),
});

export type AccountsEnvironment = z.infer<typeof accountsEnvironmentSchema>;
