import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useFormSubmit } from '@/hooks/forms/useFormSubmit';
import { requestCode, signUp } from '@/services/auth.service';
import { startSession } from '@/stores/sessionStore';
import { hasErrorCode } from '@/types/errors';
import {
  companyNameSchema,
  newPasswordSchema,
  personNameSchema,
} from '@/utils/auth/accountSchemas';
import { emailSchema } from '@/utils/forms/fieldSchemas';

const signUpSchema = z.object({
  name: personNameSchema,
  companyName: companyNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function useSignUpForm() {
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { name: '', companyName: '', email: '', password: '' },
  });

  const submission = useFormSubmit(form, async request => {
    try {
      await startSession(await signUp(request));
    } catch (error) {
      if (!hasErrorCode(error, 'invite_pending')) throw error;
      const { email, name, companyName } = request;
      await requestCode(email);
      navigation.navigate('CodeEntry', {
        purpose: 'invitedSignUp',
        email,
        draft: { name, companyName },
      });
    }
  });
  return { form, ...submission };
}
