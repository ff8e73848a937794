import { useEffect, useRef, useState } from 'react';
import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { getErrorMessage, isApiError } from '../../api/ApiError';
import { suspendLiveRefetches } from '../../api/refetchScheduler';
import { showErrorToast } from '../feedback/toast';
import type { Action } from '../primitives/Button';
import { getPresentActions, type ActionList } from '../sheets/ActionMenu';

const INVALID_FORM_MESSAGE = 'Check the highlighted fields.';

export interface SubmitAction<TOutput> extends Omit<Action, 'onPress' | 'isBusy'> {
  /** Receives the validated values. Await the request, then navigate. A rejection is shown on the form. */
  onSubmit: (values: TOutput) => unknown;
  /** Defaults to true. Set to false for a draft that is queued offline. */
  needsConnection?: boolean;
  /** Validates without saving, so the form's changes still count as unsaved afterwards. */
  isDryRun?: boolean;
}

export interface FormProps<TValues extends FieldValues, TOutput> {
  form: UseFormReturn<TValues, unknown, TOutput>;
  /** The main action goes last. */
  submitActions: ActionList<SubmitAction<TOutput>>;
}

/** Marks the fields that the server refused, and returns the message for the form as a whole. */
function applyServerError<TValues extends FieldValues, TOutput>(
  form: UseFormReturn<TValues, unknown, TOutput>,
  error: unknown,
): string {
  const messages = new Set([getErrorMessage(error)]);
  const values = form.getValues();
  for (const [path, message] of Object.entries(isApiError(error) ? error.fieldErrors : {})) {
    const name = [path, path.replace(/Id$/, '')].find(candidate => get(values, candidate) !== undefined);
    if (name) {
      form.setError(name as FieldPath<TValues>, { type: 'server', message });
    } else {
      messages.add(message);
    }
  }
  return [...messages].join(' ');
}

/** Turns submit actions into buttons that validate, run one request at a time and report its failure. */
export function useFormSubmission<TValues extends FieldValues, TOutput>(
  { form, submitActions }: FormProps<TValues, TOutput>,
  onSuccess?: () => void,
) {
  const [busyLabel, setBusyLabel] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const isSubmitting = useRef(false);
  const isMounted = useRef(true);

  // A live refetch would replace the record, and the `version`, that the form's values came from.
  useEffect(suspendLiveRefetches, []);

  useEffect(() => {
    isMounted.current = true;
    const subscription = form.watch(() => setErrorMessage(undefined));
    return () => {
      isMounted.current = false;
      subscription.unsubscribe();
    };
  }, [form]);

  async function submitForm({ label, onSubmit, isDryRun }: SubmitAction<TOutput>) {
    if (isSubmitting.current) {
      return;
    }
    isSubmitting.current = true;
    setBusyLabel(label);
    setErrorMessage(undefined);
    try {
      await form.handleSubmit(
        async values => {
          await onSubmit(values);
          if (!isDryRun) {
            // The saved values become the baseline for unsaved changes.
            form.reset(form.getValues(), { keepValues: true });
            onSuccess?.();
          }
        },
        () => setErrorMessage(INVALID_FORM_MESSAGE),
      )();
    } catch (error) {
      if (isMounted.current) {
        setErrorMessage(applyServerError(form, error));
      } else {
        showErrorToast(error);
      }
    } finally {
      isSubmitting.current = false;
      setBusyLabel(undefined);
    }
  }

  const actions = getPresentActions(submitActions).map(
    (action): Action => ({
      needsConnection: true,
      ...action,
      isBusy: busyLabel === action.label,
      isDisabled: action.isDisabled || (busyLabel !== undefined && busyLabel !== action.label),
      onPress: () => submitForm(action),
    }),
  );
  return { actions, errorMessage, isSubmitting };
}
