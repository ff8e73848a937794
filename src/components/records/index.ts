export { pendingFilesSchema, uploadAttachments, useStoredImage } from './attachmentFiles';
export { AttachmentsSection, FormAttachments } from './AttachmentsSection';
export { EditGate } from './EditGate';
export { EntityGate } from './EntityGate';
export { exchangeRateSchema, FormExchangeRateField } from './ExchangeRateField';
export { FreshRecordGate } from './FreshRecordGate';
export { RateSheet } from './RateSheet';
export {
  formatAccountName,
  toAccountOption,
  toOptionalRecordOption,
  toRecordOption,
  type RecordOption,
} from './recordOptions';
export { FormRecordPicker, RecordPicker } from './RecordPicker';
export { SourceGate } from './SourceGate';
export { useEntityColumn } from './useEntityColumn';
export { useRateLookup } from './useRateLookup';
export { RECORD_KINDS, useRecordSource } from './useRecordSource';
export { ContextMember, createMemberSource, useMemberName } from './ContextMember';
