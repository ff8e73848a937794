import { useEffect, useState } from 'react';
import { View } from 'react-native';
import type { Party } from '../../api/generated/api.schemas';
import { revealTaxId } from '../../api/generated/parties';
import { Badge, Card, FactGrid, Section, showErrorToast, Text, TextLink, tw } from '../../components';
import { useOrganization } from '../../hooks/useOrganization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatTerms } from './partyDisplay';

const REVEAL_DURATION_MS = 30_000;

/** The full ID lives only in this component's state, never in the query cache. */
function TaxId({ party }: { party: Party }) {
  const { orgId } = useOrganization();
  const [taxId, setTaxId] = useState<string>();
  useEffect(() => {
    if (taxId) {
      const timeout = setTimeout(() => setTaxId(undefined), REVEAL_DURATION_MS);
      return () => clearTimeout(timeout);
    }
  }, [taxId]);

  const showTaxId = () => revealTaxId(orgId, party.id).then(revealed => setTaxId(revealed.taxId), showErrorToast);
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <Text selectable>{taxId ?? party.taxIdMask}</Text>
      {party.allowedActions.includes('reveal_tax_id') && (
        <TextLink label={taxId ? 'Hide' : 'Reveal'} onPress={taxId ? () => setTaxId(undefined) : showTaxId} />
      )}
    </View>
  );
}

export function PartyContactCard({ party }: { party: Party }) {
  const navigation = useAppNavigation();
  const missingForFiling = party.is1099 && <Badge tone="warning" icon="alert-outline" label="Needed for 1099" />;
  const openEditor = () => navigation.push('EditParty', { id: party.id });
  return (
    <Section
      title="Details"
      icon="card-account-details-outline"
      action={party.allowedActions.includes('edit') && { label: 'Edit', onPress: openEditor }}
    >
      <Card>
        <FactGrid
          facts={[
            { label: 'Code', value: party.code },
            { label: 'E-mail', value: party.email },
            { label: 'Phone', value: party.phone },
            { label: 'Address', value: party.address ?? missingForFiling },
            { label: 'Default currency', value: party.currency },
            { label: 'Terms', value: formatTerms(party.paymentTermDays) },
            {
              label: 'Tax ID',
              value: party.taxIdMask ? <TaxId key={party.version} party={party} /> : missingForFiling,
            },
            party.is1099 && { label: '1099-NEC', value: 'Payments are tracked' },
          ]}
        />
      </Card>
    </Section>
  );
}
