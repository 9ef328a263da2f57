import { useState } from 'react';

import { showSuccess } from '../../actions/feedback';
import { hasErrorCode } from '../../api/ApiRequestError';
import { requestSignInCode } from '../../api/endpoints';
import { CODE_LENGTH, extractCode } from '../../lib/account/signInCode';
import { signIn } from '../../sync/session';
import { useAsyncAction } from '../core/useAsyncAction';
import { useCountdown } from '../ui/useCountdown';

const RESEND_DELAY_SEC = 30;

interface CodeEntry {
  code: string;
  /** Submits the code once it is complete. */
  changeText: (text: string) => void;
  isVerifying: boolean;
  verifyError: Error | null;
  retryVerification: () => void;
  /** True when the server accepts no further attempt on the last code. */
  needsNewCode: boolean;
  resendCode: () => void;
  isResending: boolean;
  resendError: Error | null;
  resendDelaySec: number;
}

export function useCodeEntry(email: string): CodeEntry {
  const [code, setCode] = useState('');
  const countdown = useCountdown(RESEND_DELAY_SEC);

  const verification = useAsyncAction('signIn', async (completeCode: string) => {
    try {
      await signIn(email, completeCode);
    } catch (error) {
      if (hasErrorCode(error, 'code_invalid', 'code_expired', 'code_attempts_exceeded')) setCode('');
      throw error;
    }
  });
  const resend = useAsyncAction('resendCode', async () => {
    await requestSignInCode(email);
    setCode('');
    verification.clearError();
    countdown.restart();
    showSuccess('New code sent');
  });

  function changeText(text: string): void {
    const newCode = extractCode(text, code);
    if (verification.isPending || newCode === code) return;

    setCode(newCode);
    verification.clearError();
    resend.clearError();
    if (newCode.length === CODE_LENGTH) verification.run(newCode);
  }

  const needsNewCode = hasErrorCode(verification.error, 'code_expired', 'code_attempts_exceeded');
  return {
    code,
    changeText,
    isVerifying: verification.isPending,
    verifyError: verification.error,
    retryVerification: () => verification.run(code),
    needsNewCode,
    resendCode: resend.run,
    isResending: resend.isPending,
    resendError: resend.error,
    resendDelaySec: needsNewCode ? 0 : countdown.remainingSec,
  };
}
