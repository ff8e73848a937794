import { useDisclosure } from '../../hooks/useDisclosure';
import { IconButton } from '../primitives/IconButton';
import { HistorySheet, type RecordKey } from './HistorySheet';

/** The History of a record that has no screen of its own, for a sheet's `headerControl`. */
export function HistoryButton({ record, subtitle }: { record: RecordKey; subtitle?: string }) {
  const sheet = useDisclosure();
  return (
    <>
      <IconButton icon="history" label="History" color="textSecondary" onPress={sheet.open} />
      <HistorySheet record={record} subtitle={subtitle} {...sheet.props} />
    </>
  );
}
