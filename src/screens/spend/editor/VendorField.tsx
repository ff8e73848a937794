import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { BadgeRow, Chip, FormTextField, getPickerQuery, tw, type Option } from '../../../components';
import { useRecordSource } from '../../../components/records';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { RequestValues } from './requestForm';

const MIN_SEARCH_LENGTH = 2;
const MAX_MATCH_COUNT = 3;

/** Takes any name, because most receipts are from shops that are not in the books, and offers those that are. */
export function VendorField({ entityId }: { entityId: string }) {
  const { control, setValue } = useFormContext<RequestValues>();
  const [isTyped, setIsTyped] = useState(false);
  const term = useDebouncedValue(useWatch({ control, name: 'vendorName' }).trim());
  const isSearching = isTyped && term.length >= MIN_SEARCH_LENGTH;
  const source = useRecordSource({ kind: 'vendor', entityId });
  const { data = [] } = useQuery({ ...getPickerQuery(useQueryClient(), source, term), enabled: isSearching });
  const matches = isSearching ? data.filter(({ label }) => label !== term).slice(0, MAX_MATCH_COUNT) : [];

  function chooseVendor({ value, label }: Option) {
    setValue('vendorName', label, { shouldDirty: true });
    setValue('linkedVendorId', value);
    setIsTyped(false);
  }

  function unlinkVendor() {
    setValue('linkedVendorId', '');
    setIsTyped(true);
  }

  return (
    <View style={tw`gap-2`}>
      <FormTextField
        control={control}
        name="vendorName"
        label="Vendor"
        autoCorrect={false}
        onValueChange={unlinkVendor}
      />
      {matches.length > 0 && (
        <BadgeRow>
          {matches.map(option => (
            <Chip key={option.value} icon="store-outline" label={option.label} onPress={() => chooseVendor(option)} />
          ))}
        </BadgeRow>
      )}
    </View>
  );
}
