import { getListMemberOptionsQueryKey, listMemberOptions, useListMemberOptions } from '../../api/generated/members';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useOrganization } from '../../hooks/useOrganization';
import { ContextItem } from '../layout/ContextStrip';
import { PickerSheet, type PickerSource } from '../sheets/PickerSheet';

/** The members of an entity, or of any of the member's entities for `consolidated`. */
export function createMemberSource(orgId: string, entity: string): PickerSource {
  return {
    queryKey: getListMemberOptionsQueryKey(orgId, { entity }),
    searchOptions: async (search, signal) => {
      const { items } = await listMemberOptions(orgId, { entity, search }, undefined, signal);
      return items.map(({ userId, name }) => ({ value: userId, label: name }));
    },
  };
}

/** Undefined without `userId`, until loaded, and for someone who is no longer a member. */
export function useMemberName(userId: string | undefined): string | undefined {
  const query = useListMemberOptions(useOrganization().orgId, undefined, { query: { enabled: Boolean(userId) } });
  return query.data?.items.find(member => member.userId === userId)?.name;
}

interface ContextMemberProps {
  title: string;
  /** What no choice means, such as "Everyone". */
  clearLabel: string;
  userId: string | undefined;
  onChange: (userId: string | undefined) => void;
}

/** A ContextStrip item that chooses a person. */
export function ContextMember({ title, clearLabel, userId, onChange }: ContextMemberProps) {
  const { orgId, entityParam } = useEntityScope();
  const sheet = useDisclosure();
  const label = useMemberName(userId) ?? (userId ? 'One person' : clearLabel);
  return (
    <>
      <ContextItem icon="account-outline" title={title} label={label} onPress={sheet.open} />
      <PickerSheet
        {...sheet.props}
        title={title}
        clearLabel={clearLabel}
        source={createMemberSource(orgId, entityParam)}
        value={userId ? { value: userId, label } : null}
        onChange={option => onChange(option?.value)}
      />
    </>
  );
}
