import { StackActions, useNavigation } from '@react-navigation/native';
import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';

import { useDialog } from '@/contexts/DialogContext';
import { useAction } from '@/hooks/forms/useAction';
import { requestCode, verifyCode } from '@/services/auth.service';
import { passwordOfferStore } from '@/stores/passwordOfferStore';
import { startSession } from '@/stores/sessionStore';
import type { CodeSession } from '@/types/api';
import { hasErrorCode } from '@/types/errors';
import type { RootStackParamList } from '@/types/navigation';
import { CODE_LENGTH, findCode } from '@/utils/auth/oneTimeCode';
import { describeError } from '@/utils/describeError';

import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

export function useCodeEntry(params: RootStackParamList['CodeEntry']) {
  const { email, purpose } = params;
  const navigation = useNavigation();
  const showDialog = useDialog();
  const { runAction, isRunning: isResending } = useAction();
  const { remainingSeconds, restartCountdown } =
    useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [isVerifying, setIsVerifying] = useState(false);

  async function signIn({ passwordReset, ...session }: CodeSession) {
    await startSession(session);
    if (passwordReset) passwordOfferStore.setState({ offer: 'cleared' });
    else if (purpose === 'passwordReset') {
      passwordOfferStore.setState({ offer: 'forgotten' });
    }
    if (purpose === 'join') {
      void showDialog({
        title: 'You already have a company',
        message: `${email} belongs to ${session.company.name}, so you are signed in there. To join another company, delete this account in Settings or ask for an invite to another address.`,
        icon: 'business-outline',
        confirmLabel: 'OK',
        cancelLabel: null,
      });
    }
  }

  async function submitCode(submittedCode: string) {
    if (submittedCode.length < CODE_LENGTH) {
      setError(`Enter all ${CODE_LENGTH} digits.`);
      return;
    }
    setIsVerifying(true);
    try {
      const result = await verifyCode(email, submittedCode);
      if ('token' in result) await signIn(result);
      else {
        navigation.dispatch(
          StackActions.replace('AccountSetup', { ...params, grant: result })
        );
      }
    } catch (failure) {
      // After any other failure the code may be right, so it stays for a retry.
      if (hasErrorCode(failure, 'invalid_code')) setCode('');
      setError(describeError(failure));
    } finally {
      setIsVerifying(false);
    }
  }

  function changeCode(nextCode: string) {
    if (isVerifying || nextCode === code) return;
    setCode(nextCode);
    setError(undefined);
    if (nextCode.length === CODE_LENGTH) void submitCode(nextCode);
  }

  async function pasteCode() {
    // Reading rejects or is empty when the user refuses the system's paste prompt.
    const pastedCode = findCode(
      await Clipboard.getStringAsync().catch(() => '')
    );
    if (pastedCode) changeCode(pastedCode);
    else setError('Copy the code from the e-mail first.');
  }

  function resendCode() {
    return runAction(async () => {
      await requestCode(email);
      restartCountdown();
      changeCode('');
      setError(undefined);
    }, 'New code sent');
  }

  return {
    code,
    error,
    changeCode,
    pasteCode,
    submit: () => submitCode(code),
    isVerifying,
    resendCode,
    isResending,
    secondsUntilResend: remainingSeconds,
  };
}
