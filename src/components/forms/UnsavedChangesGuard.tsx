import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type RefObject } from 'react';
import { ConfirmDialog } from '../sheets/ConfirmDialog';
import type { SheetVisibility } from '../sheets/sheetTypes';
import { useUnloadWarning } from './useUnloadWarning';

export function DiscardDialog({ onDiscard, ...visibility }: SheetVisibility & { onDiscard: () => void }) {
  return (
    <ConfirmDialog
      {...visibility}
      title="Discard your changes?"
      message="What you entered hasn't been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      variant="danger"
      needsConnection={false}
      onConfirm={onDiscard}
    />
  );
}

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Navigation during a submission is the form's own, after its request succeeded, and is let through. */
  isSubmitting?: RefObject<boolean>;
}

/** Asks before the current screen is left with unsaved changes. FormScreen includes it. */
export function UnsavedChangesGuard({ hasChanges, isSubmitting }: UnsavedChangesGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  useUnloadWarning(hasChanges);
  usePreventRemove(hasChanges, ({ data }) =>
    isSubmitting?.current ? navigation.dispatch(data.action) : setBlockedAction(data.action),
  );
  return (
    <DiscardDialog
      isOpen={blockedAction !== undefined}
      onClose={() => setBlockedAction(undefined)}
      onDiscard={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
