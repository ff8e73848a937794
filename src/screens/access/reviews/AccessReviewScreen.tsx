import { useState } from 'react';
import { signOffAccessReview, useGetAccessReview } from '../../../api/generated/access-reviews';
import type { AccessReview, AccessReviewSignOff, ReviewedMember } from '../../../api/generated/api.schemas';
import {
  Avatar,
  Badge,
  Banner,
  Card,
  ConfirmDialog,
  ContextDate,
  ContextStrip,
  DataTable,
  DetailScreen,
  EmptyState,
  FactList,
  ListRow,
  Section,
  Sheet,
  showSuccess,
  type Column,
} from '../../../components';
import { useReportExport } from '../../../components/report';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { formatDate, formatDateTime, getToday, isIsoDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import { describeEntities, describeLimit } from '../grants';
import { PermissionSummary } from '../roles/PermissionSummary';

function describeActivity({ lastActiveDate }: ReviewedMember): string {
  return lastActiveDate ? formatDate(lastActiveDate) : 'Never';
}

function buildColumns(currency: string | null | undefined): Column<ReviewedMember>[] {
  return [
    { key: 'avatar', title: '', slot: 'leading', render: ({ name }) => <Avatar name={name} /> },
    {
      key: 'name',
      title: 'Member',
      slot: 'title',
      flex: 1.5,
      render: ({ name }) => name,
      getSortValue: ({ name }) => name,
    },
    {
      key: 'role',
      title: 'Role',
      flex: 1.2,
      render: ({ roleName }) => roleName,
      getSortValue: ({ roleName }) => roleName,
    },
    { key: 'entities', title: 'Entities', flex: 1.8, render: describeEntities },
    {
      key: 'limit',
      title: 'Limit',
      slot: 'hidden',
      align: 'right',
      width: 90,
      render: member => describeLimit(member, currency),
    },
    {
      key: 'endDate',
      title: 'Access ends',
      slot: 'hidden',
      width: 100,
      render: ({ endDate }) => endDate && formatDate(endDate),
    },
    {
      key: 'activity',
      title: 'Last active',
      slot: 'hidden',
      width: 100,
      render: describeActivity,
      getSortValue: member => member.lastActiveDate ?? '',
    },
    {
      key: 'phoneActivity',
      title: '',
      isPhoneOnly: true,
      render: member => (member.lastActiveDate ? `Active ${describeActivity(member)}` : 'Never active'),
    },
    {
      key: 'conflicts',
      title: 'Duties',
      slot: 'badge',
      width: 100,
      render: ({ conflictNames: { length } }) =>
        length > 0 && <Badge label={formatCount(length, 'conflict')} tone="warning" />,
    },
  ];
}

function isSignedOff({ date, version, signOffs }: AccessReview): boolean {
  return signOffs.some(signOff => signOff.date === date && signOff.reviewVersion === version);
}

function SignOffStatus({ review }: { review: AccessReview }) {
  const signOff = review.signOffs.find(({ date }) => date === review.date);
  if (!signOff) {
    return <Banner tone="neutral" icon="clipboard-text-outline" message="This date has not been signed off." />;
  }
  const signature = `Signed off by ${signOff.signedBy.name} on ${formatDateTime(signOff.signedAt)}.`;
  return isSignedOff(review) ? (
    <Banner tone="success" icon="shield-check-outline" message={signature} />
  ) : (
    <Banner tone="warning" message={`${signature} Access has changed since.`} />
  );
}

function ReviewedMembers({ review: { date, members } }: { review: AccessReview }) {
  const { groupCurrency } = useOrganization();
  const [member, setMember] = useState<ReviewedMember>();
  if (members.length === 0) {
    return (
      <EmptyState
        icon="account-off-outline"
        tone="neutral"
        title="Nobody had access yet"
        message="Choose a later date."
      />
    );
  }
  return (
    <Section title={`${formatCount(members.length, 'member')} with access`} icon="account-group-outline">
      <DataTable
        items={members}
        columns={buildColumns(groupCurrency)}
        getKey={({ userId }) => userId}
        onPressItem={setMember}
      />
      {member && (
        <Sheet
          isOpen
          title={member.name}
          subtitle={`Access as of ${formatDate(date)}`}
          onClose={() => setMember(undefined)}
        >
          <FactList
            facts={[
              { label: 'E-mail', value: member.email },
              { label: 'Role', value: member.isOwner ? `${member.roleName} (owner)` : member.roleName },
              { label: 'Entities', value: describeEntities(member) },
              { label: 'Approval limit', value: describeLimit(member, groupCurrency) },
              { label: 'Manager', value: member.manager?.name },
              { label: 'Access ends', value: member.endDate && formatDate(member.endDate) },
              { label: 'Last active', value: describeActivity(member) },
            ]}
          />
          <PermissionSummary permissions={member.permissions} />
        </Sheet>
      )}
    </Section>
  );
}

function SignOffHistory({ signOffs, onOpen }: { signOffs: AccessReviewSignOff[]; onOpen: (date: string) => void }) {
  return (
    <Section title="Sign-offs" icon="clipboard-check-outline">
      <Card isPadded={false}>
        {signOffs.map(({ id, date, signedBy, memberCount, note }) => (
          <ListRow
            key={id}
            leading={<Avatar icon="check" tone="success" />}
            title={`As of ${formatDate(date)}`}
            facts={[signedBy.name, formatCount(memberCount, 'member'), note && `“${note}”`]}
            showsChevron
            onPress={() => onOpen(date)}
          />
        ))}
      </Card>
    </Section>
  );
}

export default function AccessReviewScreen({ route, navigation }: RouteProps<'AccessReview'>) {
  const { orgId, organizationName } = useOrganization();
  const date = route.params?.date && isIsoDate(route.params.date) ? route.params.date : undefined;
  const query = useGetAccessReview(orgId, { date });
  const { exportAction, exportSheet } = useReportExport({
    url: `/orgs/${orgId}/access-review/export`,
    params: { date },
  });
  const signOffDialog = useDisclosure();
  const showDate = (value: string) => navigation.setParams({ date: value });

  async function signOff(review: AccessReview, note: string) {
    await signOffAccessReview(orgId, { date: review.date, version: review.version, note });
    showSuccess('Review signed off');
  }

  return (
    <DetailScreen
      title="Access review"
      subtitle={organizationName}
      isFullWidth
      query={query}
      actions={[exportAction]}
      header={
        <>
          <ContextStrip>
            <ContextDate value={date ?? query.data?.date ?? getToday()} onChange={showDate} />
          </ContextStrip>
          {query.data && query.data.members.length > 0 && <SignOffStatus review={query.data} />}
        </>
      }
      getPinnedActions={review => [
        review.allowedActions.includes('signOff') && {
          label: isSignedOff(review) ? 'Add a sign-off' : 'Sign off review',
          variant: isSignedOff(review) ? 'secondary' : 'primary',
          icon: 'check',
          needsConnection: true,
          onPress: signOffDialog.open,
        },
      ]}
    >
      {review => (
        <>
          <ReviewedMembers review={review} />
          {review.signOffs.length > 0 && <SignOffHistory signOffs={review.signOffs} onOpen={showDate} />}
          {exportSheet}
          <ConfirmDialog
            {...signOffDialog.props}
            title={`Sign off access as of ${formatDate(review.date)}?`}
            message={`You confirm that you reviewed the access of ${formatCount(
              review.members.length,
              'member',
            )}. The sign-off goes into the audit trail and can't be withdrawn.`}
            reason={{ label: 'Note', isOptional: true }}
            confirmLabel="Sign off"
            onConfirm={note => signOff(review, note)}
          />
        </>
      )}
    </DetailScreen>
  );
}
