import { useFormContext } from 'react-hook-form';
import { getParty } from '../../../api/generated/parties';
import { showErrorToast, type Option } from '../../../components';
import { useHasPermission, useOrganization } from '../../../hooks/useOrganization';
import { isIsoDate } from '../../../utils/dates';
import { calculateDueDate, countTermDays, getPartyTermDays, type DocumentValues } from './documentForm';

/** Keeps the fields that depend on one another consistent. */
export function useFieldUpdates() {
  const { orgId } = useOrganization();
  const canViewParties = useHasPermission('parties.view');
  const { getValues, setValue, clearErrors } = useFormContext<DocumentValues>();

  function updateDueDate() {
    const { date, termDays } = getValues();
    if (isIsoDate(date)) {
      setValue('dueDate', calculateDueDate(date, termDays));
      clearErrors('dueDate');
    }
  }

  function updateTerms() {
    const { date, dueDate } = getValues();
    if (isIsoDate(date) && isIsoDate(dueDate) && dueDate >= date) {
      setValue('termDays', countTermDays(date, dueDate));
    }
  }

  async function applyPartyDefaults(option: Option | null) {
    const party = option && canViewParties && (await getParty(orgId, option.value).catch(showErrorToast));
    // The user may have chosen another party during the request.
    if (party && getValues('party')?.value === party.id) {
      if (party.currency !== getValues('currency')) {
        setValue('currency', party.currency);
        setValue('fxRate', '');
      }
      setValue('termDays', getPartyTermDays(party));
      updateDueDate();
    }
  }

  return { updateDueDate, updateTerms, applyPartyDefaults, clearRate: () => setValue('fxRate', '') };
}
