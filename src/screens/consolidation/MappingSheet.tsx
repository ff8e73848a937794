import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { GroupLine, MappedAccount } from '../../api/generated/api.schemas';
import { mapAccountToGroup } from '../../api/generated/consolidation';
import {
  codeSchema,
  FormSelectField,
  FormSheet,
  FormTextField,
  HistoryButton,
  showToast,
  Text,
  useZodForm,
} from '../../components';
import { formatAccountName } from '../../components/records';
import { useOrganization } from '../../hooks/useOrganization';
import { formatCount } from '../../utils/text';

/** No code is empty, so this value cannot be mistaken for one. */
const NEW_CODE = '';

const mappingSchema = z
  .object({ line: z.string(), groupCode: codeSchema })
  .refine(({ line, groupCode }) => line !== NEW_CODE || groupCode !== '', {
    path: ['groupCode'],
    message: 'Enter a code.',
  });

interface MappingSheetProps {
  mapped: MappedAccount;
  groupLines: readonly GroupLine[];
  onClose: () => void;
}

export function MappingSheet({ mapped: { account, groupLine }, groupLines, onClose }: MappingSheetProps) {
  const { orgId } = useOrganization();
  const form = useZodForm(mappingSchema, { line: groupLine.code, groupCode: '' });
  const { control } = form;
  const isNewCode = useWatch({ control, name: 'line' }) === NEW_CODE;
  const otherLines = groupLines.filter(({ section, code }) => section === groupLine.section && code !== account.code);
  const options = [
    { value: account.code ?? NEW_CODE, label: formatAccountName(account), description: 'Its own code' },
    ...otherLines.map(line => ({
      value: line.code,
      label: formatAccountName(line),
      description: `Used by ${formatCount(line.entityCount, 'entity', 'entities')}`,
    })),
    { value: NEW_CODE, label: 'A new group code' },
  ];

  async function saveMapping({ line, groupCode }: z.output<typeof mappingSchema>) {
    await mapAccountToGroup(orgId, account.id, { groupCode: line || groupCode });
    showToast(`${formatAccountName(account)} consolidates under ${line || groupCode}.`);
  }

  return (
    <FormSheet
      title={formatAccountName(account)}
      subtitle={groupLine.section}
      headerControl={<HistoryButton record={{ type: 'account', id: account.id }} />}
      form={form}
      onClose={onClose}
      submitActions={[{ label: 'Save', onSubmit: saveMapping }]}
    >
      <FormSelectField control={control} name="line" label="Consolidates as" options={options} />
      {isNewCode && <FormTextField control={control} name="groupCode" label="Group code" />}
      <Text variant="secondary">
        This applies to consolidated reports of every date. The entity's own reports don't change.
      </Text>
    </FormSheet>
  );
}
