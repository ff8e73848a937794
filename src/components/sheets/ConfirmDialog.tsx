import { useState, type ReactNode } from 'react';
import { useIsWide } from '../../hooks/useIsWide';
import { Banner } from '../feedback/Banner';
import { TextField } from '../fields/TextField';
import { ActionRow } from '../layout/ActionBar';
import { Text } from '../primitives/Text';
import { Sheet } from './Sheet';
import type { SheetVisibility } from './sheetTypes';
import { useAsyncAction } from './useAsyncAction';

interface ConfirmDialogProps extends SheetVisibility {
  title: string;
  /** The effect of confirming. */
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'primary' | 'success' | 'danger';
  /** Asks for a text, which `onConfirm` receives trimmed. It is required unless `isOptional` is set. */
  reason?: { label: string; placeholder?: string; isOptional?: boolean; maxLength?: number };
  /** The dialog closes when this resolves. When it rejects, the dialog stays open and shows the error. */
  onConfirm: (reason: string) => unknown;
  /** Defaults to true. */
  needsConnection?: boolean;
  disabledReason?: string;
  children?: ReactNode;
}

function OpenConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', variant, reason, onConfirm, onClose } = props;
  const { needsConnection = true, disabledReason } = props;
  const isWide = useIsWide();
  const [reasonText, setReasonText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { isBusy, errorMessage, runAction } = useAsyncAction();
  const isReasonMissing = reason !== undefined && !reason.isOptional && reasonText.trim() === '';

  function confirmAction() {
    setHasSubmitted(true);
    if (!isReasonMissing) {
      runAction(async () => {
        await onConfirm(reasonText.trim());
        onClose();
      });
    }
  }

  const footer = (
    <ActionRow
      actions={[
        { label: cancelLabel, variant: 'secondary', onPress: onClose, isDisabled: isBusy },
        { label: confirmLabel, variant, onPress: confirmAction, isBusy, needsConnection, disabledReason },
      ]}
    />
  );
  return (
    <Sheet title={title} isOpen onClose={() => !isBusy && onClose()} isCloseGuarded={isBusy} footer={footer}>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      {props.children}
      {reason && (
        <TextField
          {...reason}
          multiline
          autoFocus={isWide}
          value={reasonText}
          onChangeText={setReasonText}
          error={hasSubmitted && isReasonMissing ? 'Fill this in to continue.' : undefined}
        />
      )}
      {errorMessage && <Banner isInset tone="danger" message={errorMessage} />}
    </Sheet>
  );
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  return props.isOpen ? <OpenConfirmDialog {...props} /> : null;
}
