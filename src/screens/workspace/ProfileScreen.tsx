import { View } from 'react-native';
import { z } from 'zod';
import { updateProfile } from '../../api/generated/profile';
import {
  Avatar,
  Button,
  Card,
  FormSheet,
  FormTextField,
  IconButton,
  OptionRow,
  Screen,
  ScrollBody,
  Section,
  Text,
  tw,
  useZodForm,
} from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOrganization, useProfile } from '../../hooks/useOrganization';
import { useProfileQuery } from '../../hooks/useProfileQuery';
import type { RouteProps } from '../../navigation/types';
import { selectOrganization } from '../../store/sessionActions';
import { formatCount, joinFacts } from '../../utils/text';
import { AccountAccessSection } from '../access/AccountAccessSection';
import { InvitationCard } from './InvitationCard';
import { personNameSchema } from './nameSchema';

const schema = z.object({ name: personNameSchema });

function NameSheet({ name, onClose }: { name: string; onClose: () => void }) {
  const form = useZodForm(schema, { name });
  return (
    <FormSheet
      title="Change your name"
      form={form}
      submitActions={[{ label: 'Save', onSubmit: values => updateProfile(values) }]}
      onClose={onClose}
    >
      <FormTextField control={form.control} name="name" label="Your name" autoComplete="name" autoFocus />
    </FormSheet>
  );
}

function PersonCard() {
  const profile = useProfile();
  const name = profile.name ?? '';
  const nameSheet = useDisclosure();
  return (
    <Card style={tw`flex-row items-center gap-3`}>
      <Avatar name={name} size={52} />
      <View style={tw`flex-1`}>
        <Text variant="title">{name}</Text>
        <Text variant="secondary">{profile.email}</Text>
      </View>
      <IconButton icon="pencil-outline" label="Change your name" onPress={nameSheet.open} />
      {nameSheet.isOpen && <NameSheet name={name} onClose={nameSheet.close} />}
    </Card>
  );
}

export default function ProfileScreen({ navigation }: RouteProps<'Profile'>) {
  const { memberships, invitations } = useProfile();
  const current = useOrganization();
  const query = useProfileQuery();
  return (
    <Screen title="Profile" subtitle={current.organizationName}>
      <ScrollBody isNarrow onRefresh={query.refetch}>
        <PersonCard />
        {invitations.length > 0 && (
          <Section title="Invitations" icon="email-outline">
            {invitations.map(invitation => (
              <InvitationCard key={invitation.id} invitation={invitation} />
            ))}
          </Section>
        )}
        <Section title="Your organizations" icon="domain">
          <Card isPadded={false}>
            {memberships.map(({ orgId, organizationName, roleName, entities }) => (
              <OptionRow
                key={orgId}
                role="radio"
                label={organizationName}
                description={joinFacts([roleName, formatCount(entities.length, 'entity', 'entities')])}
                isSelected={orgId === current.orgId}
                onPress={() => selectOrganization(orgId)}
              />
            ))}
          </Card>
          <Button
            label="Add organization"
            icon="plus"
            variant="secondary"
            needsConnection
            onPress={() => navigation.navigate('NewOrganization')}
            style={tw`self-start`}
          />
        </Section>
        <AccountAccessSection />
      </ScrollBody>
    </Screen>
  );
}
