import type { ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsWide } from '../../hooks/useIsWide';
import { Banner } from '../feedback/Banner';
import { SubmitFormContext } from '../fields/SubmitFormContext';
import { ActionRow } from '../layout/ActionBar';
import { getDisabledReason, type Action } from '../primitives/Button';
import { Sheet } from '../sheets/Sheet';
import { tw } from '../tw';
import { DiscardDialog } from './UnsavedChangesGuard';
import { useFormSubmission, type FormProps } from './useFormSubmission';

interface FormSheetProps<TValues extends FieldValues, TOutput> extends FormProps<TValues, TOutput> {
  title: string;
  subtitle?: string;
  /** Called after a successful submission, and when the user cancels. */
  onClose: () => void;
  width?: number;
  headerControl?: ReactNode;
  children: ReactNode;
}

/** Enter submits a dialog that has exactly one action, while that action is enabled. */
function useEnterHandler([action, ...otherActions]: readonly (Action | undefined)[]) {
  const isWide = useIsWide();
  const { isOnline } = useConnectionStatus();
  const isEnabled = action && !action.isDisabled && !getDisabledReason(action, isOnline);
  return isWide && isEnabled && otherActions.length === 0 ? action.onPress : undefined;
}

/** A short form in a sheet. It is open while mounted, so that each opening starts from fresh default values. */
export function FormSheet<TValues extends FieldValues, TOutput>(props: FormSheetProps<TValues, TOutput>) {
  const { form, title, subtitle, width, headerControl, onClose, children } = props;
  const { isDirty } = useFormState({ control: form.control });
  const { actions, errorMessage } = useFormSubmission(props, onClose);
  const submitOnEnter = useEnterHandler(actions);
  const discardDialog = useDisclosure();
  const requestClose = isDirty ? discardDialog.open : onClose;
  const footer = (
    <View style={tw`gap-3`}>
      {errorMessage && <Banner isInset tone="danger" message={errorMessage} />}
      <ActionRow
        actions={[actions.length < 2 && { label: 'Cancel', variant: 'secondary', onPress: requestClose }, ...actions]}
      />
    </View>
  );
  return (
    <FormProvider {...form}>
      <Sheet
        {...{ title, subtitle, width, headerControl, footer }}
        isOpen
        onClose={requestClose}
        isCloseGuarded={isDirty}
      >
        <SubmitFormContext.Provider value={submitOnEnter}>{children}</SubmitFormContext.Provider>
        <DiscardDialog {...discardDialog.props} onDiscard={onClose} />
      </Sheet>
    </FormProvider>
  );
}
