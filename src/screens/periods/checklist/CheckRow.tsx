import { useState } from 'react';
import { View } from 'react-native';
import type { CloseCheck, CloseCheckRecord } from '../../../api/generated/api.schemas';
import {
  Amount,
  Avatar,
  Badge,
  Button,
  ListRow,
  Text,
  TextLink,
  tw,
  type Action,
  type BadgeProps,
} from '../../../components';
import { useIsWide } from '../../../hooks/useIsWide';
import { formatDate, formatDateTime } from '../../../utils/dates';
import { localizeText } from '../../../utils/localizeText';
import { formatNumber } from '../../../utils/money';

const COLLAPSED_RECORD_COUNT = 3;

function getStatusStyle({ status, isRequired }: CloseCheck): Required<BadgeProps> {
  switch (status) {
    case 'passed':
      return { label: 'Passed', tone: 'success', icon: 'check' };
    case 'failed':
      return isRequired
        ? { label: 'To do', tone: 'danger', icon: 'alert-circle-outline' }
        : { label: 'To review', tone: 'warning', icon: 'alert-outline' };
    case 'not_applicable':
      return { label: 'Not needed', tone: 'neutral', icon: 'minus' };
    case 'unverified':
      return { label: 'Unverified', tone: 'info', icon: 'help-circle-outline' };
  }
}

interface CheckRowProps {
  check: CloseCheck;
  /** Opens the screen that fixes a failure. */
  action: Action | undefined;
  findRecordHandler: (record: CloseCheckRecord) => (() => void) | undefined;
}

function FailureDetails({ check: { records, failureCount }, action, findRecordHandler }: CheckRowProps) {
  const isWide = useIsWide();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownRecords = isExpanded ? records : records.slice(0, COLLAPSED_RECORD_COUNT);
  const hiddenCount = records.length - shownRecords.length;
  // A check without records, such as the revaluation's, fails as a whole.
  const unlistedCount = records.length > 0 ? failureCount - records.length : 0;
  return (
    <View style={[tw`gap-2 px-4 pb-3`, isWide && tw`pl-15`]}>
      {records.length > 0 && (
        <View style={tw`overflow-hidden rounded-input border border-border`}>
          <View style={tw`-mb-px`}>
            {shownRecords.map((record, index) => {
              const onPress = findRecordHandler(record);
              return (
                <ListRow
                  key={index}
                  title={<Text variant="body">{record.title}</Text>}
                  facts={[record.detail && localizeText(record.detail), record.date && formatDate(record.date)]}
                  amount={
                    record.amount && (
                      <Text variant="body">
                        <Amount value={record.amount} currency={record.currency ?? undefined} showsSymbol />
                      </Text>
                    )
                  }
                  onPress={onPress}
                  showsChevron={onPress !== undefined}
                  style={tw`bg-background`}
                  isUntruncated
                />
              );
            })}
          </View>
        </View>
      )}
      {(action || hiddenCount > 0 || unlistedCount > 0) && (
        <View style={tw`flex-row flex-wrap items-center gap-4`}>
          {action && <Button {...action} variant="secondary" size="small" />}
          {hiddenCount > 0 && <TextLink label={`Show ${hiddenCount} more`} onPress={() => setIsExpanded(true)} />}
          {hiddenCount === 0 && unlistedCount > 0 && (
            <Text variant="secondary">{`${formatNumber(unlistedCount)} not listed here`}</Text>
          )}
        </View>
      )}
    </View>
  );
}

export function CheckRow(props: CheckRowProps) {
  const { label, status, verifiedAt } = props.check;
  const message = localizeText(props.check.message);
  const { icon, tone, label: statusLabel } = getStatusStyle(props.check);
  return (
    <View style={tw`border-b border-border`}>
      <ListRow
        leading={<Avatar icon={icon} tone={tone} size={32} />}
        title={label}
        facts={[verifiedAt ? `${message} Verified ${formatDateTime(verifiedAt)}.` : message]}
        badge={<Badge label={statusLabel} tone={tone} />}
        style={tw`border-b-0`}
        isUntruncated
      />
      {status === 'failed' && <FailureDetails {...props} />}
    </View>
  );
}
