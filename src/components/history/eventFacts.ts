import type { AuditEvent, ClientKind } from '../../api/generated/api.schemas';
import type { IconName } from '../primitives/iconNames';

export const CLIENT_NAMES: Record<ClientKind, string> = {
  web: 'Web',
  ios: 'iPhone',
  android: 'Android',
  api: 'API',
  system: 'Automatic',
};

/** An action without an icon of its own gets a general one. */
const ACTION_ICONS: Partial<Record<string, IconName>> = {
  accept: 'account-check-outline',
  approve: 'check',
  cancel: 'close',
  close: 'lock-outline',
  create: 'plus',
  decline: 'close',
  delete: 'trash-can-outline',
  expire: 'timer-sand',
  export: 'tray-arrow-up',
  finish: 'lock-outline',
  import: 'tray-arrow-down',
  leave: 'logout',
  match: 'link-variant',
  pay: 'cash-check',
  post: 'book-open-outline',
  preview: 'eye-outline',
  refuse: 'cancel',
  reject: 'close',
  reopen: 'lock-open-variant-outline',
  resend: 'email-fast-outline',
  reveal: 'eye-outline',
  sign_off: 'clipboard-check-outline',
  submit: 'send-outline',
  transfer: 'account-switch-outline',
  unmatch: 'link-variant-off',
  update: 'pencil-outline',
  verify: 'shield-check-outline',
  void: 'arrow-u-left-top',
};

export function getEventIcon({ action, entityType }: AuditEvent): IconName {
  if (entityType === 'member' && (action === 'create' || action === 'update')) {
    return action === 'create' ? 'account-plus-outline' : 'account-key-outline';
  }
  if (entityType === 'attachment' && action === 'create') {
    return 'paperclip';
  }
  return ACTION_ICONS[action] ?? 'history';
}

/** Whether the event has values both before and after, rather than those of a new or deleted record. */
export function isComparison(event: AuditEvent): boolean {
  return Boolean(event.before && event.after);
}

export function formatSentence({ actorName, predicate, recordName }: AuditEvent): string {
  return [actorName, predicate, recordName].filter(Boolean).join(' ');
}
