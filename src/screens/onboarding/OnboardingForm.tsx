import type { PropsWithChildren } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Banner, Button } from '../../components';
import { useFormSubmission, type FormProps } from '../../components/forms/useFormSubmission';

/** An onboarding step's fields, followed by the server's refusal and the step's button. */
export function OnboardingForm<TValues extends FieldValues, TOutput>({
  children,
  ...formProps
}: PropsWithChildren<FormProps<TValues, TOutput>>) {
  const { actions, errorMessage } = useFormSubmission(formProps);
  return (
    <>
      {children}
      {errorMessage && <Banner tone="danger" message={errorMessage} isInset />}
      {actions.map(action => (
        <Button key={action.label} {...action} />
      ))}
    </>
  );
}
