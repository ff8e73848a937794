import type { ReportNote } from '../../api/generated/api.schemas';
import { useDisclosure } from '../../hooks/useDisclosure';
import { localizeText } from '../../utils/localizeText';
import { Banner } from '../feedback/Banner';
import { ActionRow } from '../layout/ActionBar';
import { Text } from '../primitives/Text';
import { Sheet } from '../sheets/Sheet';
import { useOpenCurrenciesAction } from './MissingRateState';

/** The notes that qualify a report's figures: a partial consolidation, and rates of an earlier date. */
export function ReportWarnings({ notes, isInset }: { notes: readonly ReportNote[]; isInset?: boolean }) {
  const sheet = useDisclosure();
  const currenciesAction = useOpenCurrenciesAction();
  const scopeNote = notes.find(note => note.kind === 'partialScope');
  const rateNotes = notes.filter(note => note.kind === 'priorRate');
  const footer = currenciesAction && (
    <ActionRow
      actions={[
        {
          ...currenciesAction,
          onPress: () => {
            sheet.close();
            currenciesAction.onPress();
          },
        },
      ]}
    />
  );
  return (
    <>
      {scopeNote && <Banner message={scopeNote.text} isInset={isInset} />}
      {rateNotes.length > 0 && (
        <Banner
          tone="warning"
          message="Uses exchange rates of an earlier date."
          action={{ label: 'Details', onPress: sheet.open }}
          isInset={isInset}
        />
      )}
      <Sheet title="Exchange rates" footer={footer} {...sheet.props}>
        {rateNotes.map(note => (
          <Text key={note.text}>{localizeText(note.text)}</Text>
        ))}
      </Sheet>
    </>
  );
}
