export { pendingFilesSchema, uploadAttachments, useAttachmentImage, useStoredImage } from './attachmentFiles';
export { AttachmentsSection, FormAttachments } from './AttachmentsSection';
export { EditGate } from './EditGate';
export { EntityGate } from './EntityGate';
export { ExchangeRateField, exchangeRateSchema, FormExchangeRateField } from './ExchangeRateField';
export { RateSheet } from './RateSheet';
export {
  formatAccountName,
  toAccountOption,
  toOptionalRecordOption,
  toRecordOption,
  type RecordOption,
} from './recordOptions';
export { FormRecordPicker, RecordPicker } from './RecordPicker';
export { useEntityColumn } from './useEntityColumn';
export { useRateLookup } from './useRateLookup';
export { RECORD_KINDS, useRecordSource, type RecordKind } from './useRecordSource';
export { ContextMember, createMemberSource, useMemberName } from './ContextMember';
