import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { YStack } from 'tamagui';

import { requestSignInCode } from '../../api/endpoints';
import { useAsyncAction } from '../../hooks/core/useAsyncAction';
import { parseEmail } from '../../lib/forms/textFields';
import { BackBar } from '../ui/BackBar';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { RequestErrorBanner } from '../ui/RequestErrorBanner';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

const EMAIL_HINT = 'We’ll send you a 6-digit code, so there’s no password. New here? The code creates your account.';

export function EmailScreen(): ReactElement {
  const { control, handleSubmit } = useForm({ defaultValues: { email: '' } });
  const codeRequest = useAsyncAction('requestCode', async (email: string) => {
    await requestSignInCode(email);
    router.navigate({ pathname: '/verify', params: { email } });
  });
  const submit = handleSubmit(({ email }) => {
    const { value } = parseEmail(email);
    if (value !== undefined) codeRequest.run(value);
  });

  return (
    <Screen
      header={<BackBar onBack={() => router.dismissTo('/welcome')} />}
      footer={<Button label="Send code" isBusy={codeRequest.isPending} onPress={submit} />}
    >
      <ScreenHeader overline="Sign in" title="What’s your email?" isBelowBackBar />
      <YStack padding="gutter" gap="lg">
        <FormTextField
          control={control}
          name="email"
          rules={{ validate: (text) => parseEmail(text).error, onChange: codeRequest.clearError }}
          label="Email"
          placeholder="you@example.com"
          hint={codeRequest.error ? undefined : EMAIL_HINT}
          autoFocus
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={() => submit()}
        />
        {codeRequest.error && <RequestErrorBanner error={codeRequest.error} />}
      </YStack>
    </Screen>
  );
}
