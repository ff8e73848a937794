import { useEffect, useRef } from 'react';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { getDisabledReason, type Action } from '../primitives/Button';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import type { SheetVisibility } from './sheetTypes';

/** A list of actions in which an entry can be conditional: `[canEdit && editAction, copyAction]`. */
export type ActionList<TAction = Action> = readonly (TAction | false | null | undefined)[];

export function getPresentActions<TAction>(actions: ActionList<TAction> = []): TAction[] {
  return actions.filter((action): action is TAction => Boolean(action));
}

interface ActionMenuProps extends SheetVisibility {
  title: string;
  subtitle?: string;
  actions: ActionList<Action & { description?: string }>;
}

export function ActionMenu({ title, subtitle, actions, isOpen, onClose }: ActionMenuProps) {
  const { isOnline } = useConnectionStatus();
  const chosenAction = useRef<Action | null>(null);

  // iOS cannot present a dialog, picker or share sheet while this modal is up, so the action runs after it closes.
  useEffect(() => {
    if (!isOpen) {
      chosenAction.current?.onPress();
      chosenAction.current = null;
    }
  }, [isOpen]);

  return (
    <Sheet title={title} subtitle={subtitle} isOpen={isOpen} onClose={onClose} isPadded={false} width={380}>
      {getPresentActions(actions).map(action => (
        <OptionRow
          key={action.label}
          label={action.label}
          description={action.description}
          icon={action.icon}
          color={action.variant === 'danger' || action.variant === 'dangerOutline' ? 'danger' : undefined}
          isDisabled={action.isDisabled || action.isBusy}
          disabledReason={getDisabledReason(action, isOnline)}
          onPress={() => {
            chosenAction.current = action;
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
