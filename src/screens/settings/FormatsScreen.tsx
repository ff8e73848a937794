import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../../api/ApiError';
import { DateFormat, NumberFormat, type ProfileChanges } from '../../api/generated/api.schemas';
import { updateProfile } from '../../api/generated/profile';
import { Banner, CardGrid, OptionRow, Screen, ScrollBody, SettingsGroup, Text } from '../../components';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useProfile } from '../../hooks/useOrganization';
import { loadProfile } from '../../store/sessionActions';
import { useDisplayFormats } from '../../utils/displayFormats';
import { formatDateExample, formatNumberExample } from './formatExamples';

/** Each choice is saved at once. */
export default function FormatsScreen() {
  const { isOnline } = useConnectionStatus();
  const savedFormats = useDisplayFormats();
  const update = useMutation({
    // One at a time, so that quick changes reach the server in order.
    scope: { id: 'formats' },
    mutationFn: (changes: ProfileChanges) => updateProfile(changes).then(() => loadProfile()),
  });
  const formats = update.isPending ? { ...savedFormats, ...update.variables } : savedFormats;
  return (
    <Screen title="Dates and numbers" subtitle={useProfile().email}>
      <ScrollBody isNarrow>
        {update.error && <Banner isInset tone="danger" message={getErrorMessage(update.error)} />}
        {!isOnline && <Text variant="secondary">Changing a format needs a connection.</Text>}
        <CardGrid minItemWidth={280}>
          <SettingsGroup title="Dates">
            {Object.values(DateFormat).map(dateFormat => (
              <OptionRow
                key={dateFormat}
                role="radio"
                label={formatDateExample(dateFormat)}
                isSelected={dateFormat === formats.dateFormat}
                isDisabled={!isOnline}
                onPress={() => update.mutate({ dateFormat })}
              />
            ))}
          </SettingsGroup>
          <SettingsGroup title="Numbers">
            {Object.values(NumberFormat).map(numberFormat => (
              <OptionRow
                key={numberFormat}
                role="radio"
                label={formatNumberExample(numberFormat)}
                isSelected={numberFormat === formats.numberFormat}
                isDisabled={!isOnline}
                onPress={() => update.mutate({ numberFormat })}
              />
            ))}
          </SettingsGroup>
        </CardGrid>
        <Text variant="secondary">
          They apply to what you see and type, on all your devices. Exported files and e-mails look the same for
          everyone.
        </Text>
      </ScrollBody>
    </Screen>
  );
}
