import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useFormSubmit } from '@/hooks/forms/useFormSubmit';
import { signInWithPassword } from '@/services/auth.service';
import { startSession } from '@/stores/sessionStore';
import { emailSchema } from '@/utils/forms/fieldSchemas';

const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.'),
});

export function useSignInForm(knownEmail: string | undefined) {
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: knownEmail ?? '', password: '' },
  });
  const { setValue } = form;

  useEffect(() => {
    if (knownEmail) setValue('email', knownEmail);
  }, [knownEmail, setValue]);

  const submission = useFormSubmit(form, async credentials =>
    startSession(await signInWithPassword(credentials))
  );
  return { form, ...submission };
}
