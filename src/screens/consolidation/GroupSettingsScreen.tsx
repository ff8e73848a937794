import { z } from 'zod';
import type { GroupSettings } from '../../api/generated/api.schemas';
import { updateGroupSettings, useGetGroupSettings } from '../../api/generated/organizations';
import {
  FormRow,
  FormScreen,
  FormSection,
  FormSelectField,
  showToast,
  Text,
  TextLink,
  useZodForm,
} from '../../components';
import { FreshRecordGate } from '../../components/records';
import { CURRENCY_OPTIONS } from '../../constants/currencies';
import { useOrganization } from '../../hooks/useOrganization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { FISCAL_START_OPTIONS } from '../workspace/entityForm';

const TITLE = 'Group settings';

const settingsSchema = z.object({ currency: z.string().min(1, 'Choose a currency.'), fiscalStartMonth: z.string() });

function SettingsEditor({ settings }: { settings: GroupSettings }) {
  const navigation = useAppNavigation();
  const { orgId, organizationName } = useOrganization();
  const form = useZodForm(settingsSchema, {
    currency: settings.currency ?? '',
    fiscalStartMonth: String(settings.fiscalStartMonth),
  });
  const { control } = form;

  async function saveSettings({ currency, fiscalStartMonth }: z.output<typeof settingsSchema>) {
    await updateGroupSettings(orgId, {
      version: settings.version,
      currency,
      fiscalStartMonth: Number(fiscalStartMonth),
    });
    showToast('The group settings were saved.');
    navigation.goBack();
  }

  return (
    <FormScreen
      title={TITLE}
      subtitle={organizationName}
      history={{ type: 'organization', id: orgId }}
      form={form}
      submitActions={[{ label: 'Save', onSubmit: saveSettings }]}
    >
      <FormSection
        title="Consolidated reports"
        icon="sitemap-outline"
        description="A change applies to every date. Each entity keeps its own currency and fiscal year."
      >
        <FormRow>
          <FormSelectField
            control={control}
            name="currency"
            label="Group currency"
            options={CURRENCY_OPTIONS}
            isDisabled={Boolean(settings.currencyLockReason)}
          />
          <FormSelectField
            control={control}
            name="fiscalStartMonth"
            label="Fiscal year starts"
            options={FISCAL_START_OPTIONS}
          />
        </FormRow>
        {settings.currencyLockReason ? <Text variant="secondary">{settings.currencyLockReason}</Text> : null}
      </FormSection>
      <FormSection
        title="Accounts"
        icon="file-tree-outline"
        description="Accounts with the same code are one line in consolidated reports. Map an account to put it on another line."
      >
        <TextLink
          label="Open the account mapping"
          icon="arrow-right"
          onPress={() => navigation.push('AccountMapping')}
        />
      </FormSection>
    </FormScreen>
  );
}

export default function GroupSettingsScreen() {
  const query = useGetGroupSettings(useOrganization().orgId);
  return (
    <FreshRecordGate title={TITLE} query={query}>
      {settings => <SettingsEditor settings={settings} />}
    </FreshRecordGate>
  );
}
