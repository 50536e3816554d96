import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useFormSubmit } from '@/hooks/forms/useFormSubmit';
import { requestCode } from '@/services/auth.service';
import type { RootStackParamList } from '@/types/navigation';
import { emailSchema } from '@/utils/forms/fieldSchemas';

const codeRequestSchema = z.object({ email: emailSchema });

export function useCodeRequestForm(params: RootStackParamList['CodeRequest']) {
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: params.email },
  });

  const submission = useFormSubmit(form, async ({ email }) => {
    await requestCode(email);
    navigation.navigate('CodeEntry', { ...params, email });
  });
  return { form, ...submission };
}
