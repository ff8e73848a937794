import type { CustomReportDefinition } from '../../../api/generated/api.schemas';

export interface ItemSheetProps<TItem> {
  /** A new item is not in `definition` yet. */
  item: TItem;
  definition: CustomReportDefinition;
  onChange: (definition: CustomReportDefinition) => void;
  onClose: () => void;
}
