import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card, ConfirmDialog, IconButton, ListRow, Section, Text, tw, type IconName } from '../../../components';

export interface SettingRow {
  id: string;
  title: string;
  amount?: string;
  fact: string;
  badge?: ReactNode;
  onPress?: () => void;
}

interface SettingListProps {
  title: string;
  icon: IconName;
  addLabel: string;
  emptyText: string;
  deletionMessage: string;
  rows: readonly SettingRow[];
  onAdd: () => void;
  onDelete: (id: string) => Promise<unknown>;
}

/** A short list of rates or caps, with an Add action and a confirmed deletion. */
export function SettingList(props: SettingListProps) {
  const { title, icon, addLabel, emptyText, deletionMessage, rows, onAdd, onDelete } = props;
  const [rowToDelete, setRowToDelete] = useState<SettingRow>();
  return (
    <Section title={title} icon={icon} action={{ label: addLabel, icon: 'plus', onPress: onAdd }}>
      <Card isPadded={false}>
        {rows.map(row => (
          <ListRow
            key={row.id}
            {...row}
            facts={[row.fact]}
            trailingControl={
              <IconButton
                icon="trash-can-outline"
                color="textSecondary"
                label={`Delete ${row.title}`}
                onPress={() => setRowToDelete(row)}
              />
            }
          />
        ))}
        {rows.length === 0 && (
          <View style={tw`p-4`}>
            <Text color="textSecondary">{emptyText}</Text>
          </View>
        )}
      </Card>
      {rowToDelete && (
        <ConfirmDialog
          isOpen
          title={`Delete ${rowToDelete.title}?`}
          message={deletionMessage}
          confirmLabel="Delete"
          variant="danger"
          onConfirm={() => onDelete(rowToDelete.id)}
          onClose={() => setRowToDelete(undefined)}
        />
      )}
    </Section>
  );
}
