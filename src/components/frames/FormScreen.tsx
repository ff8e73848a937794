import { NavigationRouteContext } from '@react-navigation/native';
import { useContext } from 'react';
import { FormProvider, useFormState, type FieldValues } from 'react-hook-form';
import { sizes } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { Banner } from '../feedback/Banner';
import { UnsavedChangesGuard } from '../forms/UnsavedChangesGuard';
import { useFormSubmission, type FormProps } from '../forms/useFormSubmission';
import { ActionBar } from '../layout/ActionBar';
import { FooterMaxWidthContext } from '../layout/contexts';
import { Screen, type ScreenProps } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';

interface FormScreenProps<TValues extends FieldValues, TOutput> extends ScreenProps, FormProps<TValues, TOutput> {
  /** Uses the whole width of a wide screen, for a form with a LineEditor. */
  isFullWidth?: boolean;
}

/** A form with pinned actions. Its children are FormSections and LineEditors; `footer` goes above the actions. */
export function FormScreen<TValues extends FieldValues, TOutput>(props: FormScreenProps<TValues, TOutput>) {
  const { form, submitActions, isFullWidth, footer, children, ...screenProps } = props;
  const isWide = useIsWide();
  const isInNavigator = useContext(NavigationRouteContext) !== undefined;
  const { isDirty } = useFormState({ control: form.control });
  const { actions, errorMessage, isSubmitting } = useFormSubmission({ form, submitActions });
  const maxWidth = isFullWidth ? undefined : sizes.contentMaxWidth;
  return (
    <FormProvider {...form}>
      <Screen
        leading="close"
        {...screenProps}
        footer={
          <>
            {errorMessage && <Banner tone="danger" message={errorMessage} />}
            <FooterMaxWidthContext.Provider value={maxWidth}>{footer}</FooterMaxWidthContext.Provider>
            <ActionBar actions={actions} maxWidth={maxWidth} />
          </>
        }
      >
        <ScrollBody isPadded={isWide} isNarrow={!isFullWidth}>
          {children}
        </ScrollBody>
        {isInNavigator && <UnsavedChangesGuard hasChanges={isDirty} isSubmitting={isSubmitting} />}
      </Screen>
    </FormProvider>
  );
}
