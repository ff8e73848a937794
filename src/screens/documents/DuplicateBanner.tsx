import type { RecordReference } from '../../api/generated/api.schemas';
import { Banner } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Warns that the vendor's number is already on `duplicate`. */
export function DuplicateBanner({ duplicate, isInset }: { duplicate: RecordReference; isInset?: boolean }) {
  const navigation = useAppNavigation();
  const name = duplicate.name === 'Draft' ? 'A draft' : duplicate.name;
  return (
    <Banner
      isInset={isInset}
      tone="warning"
      message={`Possible duplicate. ${name} from this vendor also has the number ${duplicate.code}.`}
      action={{ label: 'Open', onPress: () => navigation.push('Bill', { id: duplicate.id }) }}
    />
  );
}
