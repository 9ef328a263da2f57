import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { ApiRequestError, type RequestErrorCode } from '../../api/ApiRequestError';
import { useCodeEntry } from '../../hooks/account/useCodeEntry';
import { formatDuration } from '../../lib/units/duration';
import { size } from '../../theme/tokens';
import { BackBar } from '../ui/BackBar';
import { Button } from '../ui/Button';
import { RequestErrorBanner } from '../ui/RequestErrorBanner';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { CodeField } from './CodeField';

const CODE_ERRORS: Partial<Record<RequestErrorCode, string>> = {
  code_invalid: 'That code isn’t right. Check the newest email and try again.',
  code_expired: 'That code has expired. Send a new one to carry on.',
  code_attempts_exceeded: 'Too many wrong tries, so that code no longer works. Send a new one.',
};

function openEmailScreen(): void {
  router.dismissTo('/sign-in');
}

export function CodeScreen({ email }: { email: string }): ReactElement {
  const entry = useCodeEntry(email);
  const { verifyError, resendError, resendDelaySec } = entry;
  const codeError = verifyError instanceof ApiRequestError ? CODE_ERRORS[verifyError.code] : undefined;

  return (
    <Screen header={<BackBar onBack={openEmailScreen} />}>
      <ScreenHeader overline="Sign in" title="Check your email" isBelowBackBar />
      <YStack padding="gutter" gap="lg">
        <Text color="text-secondary">
          We sent a 6-digit code to <Text variant="bodyStrong">{email}</Text>
        </Text>
        <CodeField
          code={entry.code}
          onChangeText={entry.changeText}
          error={codeError}
          hint={entry.isVerifying ? 'Signing you in…' : 'It works for 10 minutes. Not there? Look in your spam folder.'}
        />
        {verifyError && !codeError && !resendError && (
          <RequestErrorBanner
            error={verifyError}
            actions={[{ label: 'Try again', onPress: entry.retryVerification }]}
          />
        )}
        {resendError && <RequestErrorBanner error={resendError} />}
        <YStack gap="xs">
          {resendDelaySec > 0 ? (
            <YStack minHeight={size.control} justifyContent="center" borderRadius="md" backgroundColor="inset">
              <Text color="text-secondary" textAlign="center" fontVariant={['tabular-nums']}>
                Send a new code in {formatDuration(resendDelaySec)}
              </Text>
            </YStack>
          ) : (
            <Button
              label="Send a new code"
              variant={entry.needsNewCode ? 'primary' : 'soft'}
              isBusy={entry.isResending}
              onPress={entry.resendCode}
            />
          )}
          <Button label="Change address" variant="ghost" onPress={openEmailScreen} />
        </YStack>
      </YStack>
    </Screen>
  );
}
