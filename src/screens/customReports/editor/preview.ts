import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { ApiError, isApiError } from '../../../api/ApiError';
import type { CustomReportDefinition } from '../../../api/generated/api.schemas';
import { previewCustomReport } from '../../../api/generated/custom-reports';
import { NOT_PERSISTED } from '../../../api/queryClient';
import { useConnectionStatus } from '../../../hooks/useConnectionStatus';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useEntityScope } from '../../../hooks/useEntityScope';

export type DefinitionPart = 'rows' | 'columns';

/** What the server found wrong with one row or column. */
export interface Fault {
  part: DefinitionPart;
  index: number;
  field: string;
  message: string;
}

export function findFault(error: unknown): Fault | undefined {
  const [path = '', message = ''] = Object.entries(isApiError(error) ? error.fieldErrors : {})[0] ?? [];
  const [, part, index, field] = path.split('.');
  return (part === 'rows' || part === 'columns') && field ? { part, index: Number(index), field, message } : undefined;
}

/** Runs the definition as it changes. The last figures stay on screen until the next arrive. */
export function usePreview(definition: CustomReportDefinition, isEnabled = true) {
  const { orgId, entityParam } = useEntityScope();
  const text = useDebouncedValue(JSON.stringify(definition));
  const body = useMemo(() => ({ definition: JSON.parse(text) as CustomReportDefinition }), [text]);
  return useQuery({
    ...NOT_PERSISTED,
    queryKey: [`/orgs/${orgId}/custom-reports/preview`, entityParam, body],
    queryFn: ({ signal }) => previewCustomReport(orgId, body, { entity: entityParam }, undefined, signal),
    enabled: isEnabled && body.definition.rows.length > 0 && body.definition.columns.length > 0,
    placeholderData: keepPreviousData,
  });
}

/**
 * Rejects if the item with `key` has a fault, with an error that marks the field in its sheet. Any other failure is left
 * to the preview, so that it never blocks an edit.
 */
export function useItemCheck(part: DefinitionPart, key: string) {
  const { orgId, entityParam } = useEntityScope();
  const { isOnline } = useConnectionStatus();
  return async (definition: CustomReportDefinition) => {
    const request = isOnline ? previewCustomReport(orgId, { definition }, { entity: entityParam }) : undefined;
    const fault = await request?.then(() => undefined, findFault);
    // A subtotal in the wrong position is a fault of its `kind`, which only moving it can fix.
    if (fault?.part === part && fault.field !== 'kind' && definition[part][fault.index]?.key === key) {
      const message = 'Check the highlighted field.';
      throw new ApiError({
        status: 422,
        code: 'validation_failed',
        message,
        fieldErrors: { [fault.field]: fault.message },
      });
    }
  };
}
