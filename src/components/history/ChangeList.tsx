import { View } from 'react-native';
import type { AuditChange, AuditEvent } from '../../api/generated/api.schemas';
import { localizeValue } from '../../utils/localizeText';
import { formatCount } from '../../utils/text';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { tw } from '../tw';
import { isComparison } from './eventFacts';

function ChangedValue({ before, after }: AuditChange) {
  return (
    <View style={tw`shrink flex-row flex-wrap items-center justify-end gap-x-1.5`}>
      {before != null && (
        <Text variant="secondary" color="dangerText" align="right" style={tw`shrink line-through`}>
          {before}
        </Text>
      )}
      {after != null && (
        <View style={tw`max-w-full flex-row items-center gap-1.5`}>
          {before != null && <Icon name="arrow-right" size={14} color="textSecondary" />}
          <Text variant="secondary" weight="medium" color="success" align="right" style={tw`shrink`}>
            {after}
          </Text>
        </View>
      )}
    </View>
  );
}

function ChangeRow({ change, isChanged }: { change: AuditChange; isChanged: boolean }) {
  const { label } = change;
  const [before, after] = [change.before, change.after].map(value => value && localizeValue(label, value));
  // A screen reader announces neither the strike-through nor the arrow.
  const spokenChange = `${label}: from ${before ?? 'nothing'} to ${after ?? 'nothing'}`;
  return (
    <View
      {...(isChanged && { accessible: true, role: 'group', 'aria-label': spokenChange })}
      style={tw`flex-row items-start justify-between gap-4 py-0.5`}
    >
      <Text variant="secondary" style={tw`max-w-1/2`}>
        {label}
      </Text>
      {isChanged ? (
        <ChangedValue label={label} before={before} after={after} />
      ) : (
        <Text variant="secondary" color="text" align="right" style={tw`shrink`}>
          {after ?? before}
        </Text>
      )}
    </View>
  );
}

/** An event's field-by-field difference, or the values of the record that it created or deleted. */
export function ChangeList({ event, maxCount = Infinity }: { event: AuditEvent; maxCount?: number }) {
  const { changes } = event;
  // "1 more" would take the room of the row that it hides.
  const shownChanges = changes.length > maxCount + 1 ? changes.slice(0, maxCount) : changes;
  if (changes.length === 0) {
    return null;
  }
  return (
    <View style={tw`self-stretch rounded-input bg-primaryTint px-2.5 py-1.5`}>
      {shownChanges.map((change, index) => (
        <ChangeRow key={index} change={change} isChanged={isComparison(event)} />
      ))}
      {shownChanges.length < changes.length && (
        <Text variant="secondary" weight="medium" color="primary" style={tw`py-0.5`}>
          {formatCount(changes.length - shownChanges.length, 'more change')}
        </Text>
      )}
    </View>
  );
}
