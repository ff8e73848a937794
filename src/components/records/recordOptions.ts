import type { RecordReference } from '../../api/generated/api.schemas';
import type { Option } from '../sheets/OptionRow';

/** `code` is the record's code, or a bank account's currency. */
export interface RecordOption extends Option {
  code?: string;
}

/** "6200 Freight" */
export function formatAccountName({ code, name }: Pick<RecordReference, 'code' | 'name'>): string {
  return code ? `${code} ${name}` : name;
}

export function toAccountOption(account: RecordReference): RecordOption {
  return { value: account.id, label: formatAccountName(account), code: account.code ?? undefined };
}

/** The option for any record but an account. */
export function toRecordOption({ id, name, code }: RecordReference): RecordOption {
  return { value: id, label: name, description: code ?? undefined, code: code ?? undefined };
}

/** The form value of a record's optional reference. */
export function toOptionalRecordOption(record: RecordReference | null | undefined): RecordOption | null {
  return record ? toRecordOption(record) : null;
}
