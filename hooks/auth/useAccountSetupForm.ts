import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useFormSubmit } from '@/hooks/forms/useFormSubmit';
import { signUp } from '@/services/auth.service';
import { passwordOfferStore } from '@/stores/passwordOfferStore';
import { startSession } from '@/stores/sessionStore';
import type { RootStackParamList } from '@/types/navigation';
import {
  companyNameSchema,
  personNameSchema,
} from '@/utils/auth/accountSchemas';

const accountSetupSchema = z.discriminatedUnion('mode', [
  z.object({
    mode: z.literal('join'),
    name: personNameSchema,
    inviteId: z.string(),
  }),
  z.object({
    mode: z.literal('create'),
    name: personNameSchema,
    companyName: companyNameSchema,
  }),
]);

export function useAccountSetupForm({
  grant,
  purpose,
  draft,
}: RootStackParamList['AccountSetup']) {
  const openInvites = grant.invites.filter(
    ({ status }) => status === 'pending'
  );
  const form = useForm({
    resolver: zodResolver(accountSetupSchema),
    defaultValues: {
      mode: openInvites.length > 0 ? 'join' : 'create',
      inviteId: openInvites[0]?.id,
      name: '',
      companyName: '',
      ...draft,
    },
  });
  const [mode, inviteId] = useWatch({
    control: form.control,
    name: ['mode', 'inviteId'],
  });

  const submission = useFormSubmit(form, async values => {
    const session = await signUp({
      signupToken: grant.signupToken,
      name: values.name,
      ...(values.mode === 'join'
        ? { inviteId: values.inviteId }
        : { companyName: values.companyName }),
    });
    await startSession(session);
    if (purpose === 'invitedSignUp' || purpose === 'passwordReset') {
      passwordOfferStore.setState({ offer: 'newAccount' });
    }
  });

  return {
    form,
    openInvites,
    selectedInvite:
      mode === 'join'
        ? openInvites.find(({ id }) => id === inviteId)
        : undefined,
    ...submission,
  };
}
