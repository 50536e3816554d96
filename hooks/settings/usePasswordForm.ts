import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useSession } from '@/hooks/auth/useSession';
import { useFormExit } from '@/hooks/forms/useFormExit';
import { useFormSubmit } from '@/hooks/forms/useFormSubmit';
import { setPassword } from '@/services/user.service';
import { putProfile } from '@/stores/sessionStore';
import { hasErrorCode } from '@/types/errors';
import { newPasswordSchema } from '@/utils/auth/accountSchemas';

const passwordSchema = z.object({
  currentPassword: z.string().transform(password => password || undefined),
  newPassword: newPasswordSchema,
});

/** `isAfterCode` is true right after a sign-in by code, when the server waives the current password. */
export function usePasswordForm(isAfterCode: boolean) {
  const { user } = useSession();
  const [needsCurrentPassword, setNeedsCurrentPassword] = useState(
    user.hasPassword && !isAfterCode
  );
  const form = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { close, closeAfterSave } = useFormExit(form.formState.isDirty);

  const submission = useFormSubmit(form, async request => {
    try {
      putProfile({ user: await setPassword(request) });
    } catch (error) {
      // The waiver expires while the screen is open.
      if (hasErrorCode(error, 'invalid') && error.fieldErrors.currentPassword) {
        setNeedsCurrentPassword(true);
      }
      throw error;
    }
    closeAfterSave('Password saved');
  });

  return { form, needsCurrentPassword, close, ...submission };
}
