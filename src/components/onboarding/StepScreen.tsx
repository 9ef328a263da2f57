import { type ReactElement, type ReactNode, useState } from 'react';
import { XStack, YStack } from 'tamagui';

import type { NumberForm } from '../../hooks/fitness/useNumberForm';
import { useAndroidBack } from '../../hooks/ui/useAndroidBack';
import type { NumberEdit } from '../../lib/forms/numberForm';
import { ONBOARDING_STEP_COUNT } from '../../store/athleteStore';
import { replaceNumbers } from '../../store/numberEdits';
import { size } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

export interface StepNavigation {
  /** From 1. */
  stepNumber: number;
  /** Each step has its buttons in the same position, so the second tap of a double tap would act on the next step. */
  hasJustOpened: boolean;
  goBack: () => void;
  goForward: () => void;
}

interface StepScreenProps {
  navigation: StepNavigation;
  question: string;
  explanation: string;
  form: NumberForm;
  children: ReactNode;
}

export function StepScreen({ navigation, question, explanation, form, children }: StepScreenProps): ReactElement {
  const { stepNumber, hasJustOpened, goBack, goForward } = navigation;
  const isFirstStep = stepNumber === 1;
  const stepLabel = `Step ${stepNumber} of ${ONBOARDING_STEP_COUNT}`;
  const [isConfirmingSkip, setIsConfirmingSkip] = useState(false);

  function saveAndGoBack(): void {
    replaceNumbers(form.edits);
    goBack();
  }
  useAndroidBack(!isFirstStep, saveAndGoBack);

  function saveAndGoForward(edits: NumberEdit[]): void {
    replaceNumbers(edits);
    goForward();
  }

  const header = (
    <XStack
      minHeight={size.touch}
      marginTop="sm"
      paddingLeft={isFirstStep ? 'gutter' : 'sm'}
      paddingRight="gutter"
      gap="sm"
      alignItems="center"
    >
      {!isFirstStep && <IconButton icon="arrow-left" label="Back" onPress={saveAndGoBack} />}
      <YStack flex={1}>
        <ProgressBar fraction={stepNumber / ONBOARDING_STEP_COUNT} label={stepLabel} />
      </YStack>
    </XStack>
  );
  const footer = (
    <XStack gap="md">
      <Button
        label="Skip"
        variant="soft"
        flex={1}
        isDisabled={hasJustOpened}
        onPress={form.hasUnsavedText ? () => setIsConfirmingSkip(true) : goForward}
      />
      <Button label="Continue" flex={2} isDisabled={hasJustOpened} onPress={() => form.submit(saveAndGoForward)} />
    </XStack>
  );

  return (
    <Screen header={header} footer={footer}>
      <YStack paddingHorizontal="gutter" paddingTop="sm" gap="gutter">
        <YStack gap="xxs">
          <Text variant="overline" color="accent">
            {stepLabel}
          </Text>
          <Text variant="title" role="heading" aria-level={1}>
            {question}
          </Text>
          <Text color="text-secondary">{explanation}</Text>
        </YStack>
        {children}
      </YStack>
      <ConfirmSheet
        isOpen={isConfirmingSkip}
        title="Skip this step?"
        message="What you typed here won’t be saved. You can add it later in Profile."
        confirmLabel="Skip step"
        onConfirm={goForward}
        onClose={() => setIsConfirmingSkip(false)}
      />
    </Screen>
  );
}
