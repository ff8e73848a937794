import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { getErrorMessage, isApiError } from '../../api/ApiError';
import type {
  ImportFileParams,
  ImportKind,
  ImportLayout,
  ImportPreview,
  ImportQuestion,
  ImportRefusal,
  ImportRefusalDetails,
  ImportResult,
} from '../../api/generated/api.schemas';
import { useFileUpload } from '../../hooks/useFileUpload';
import { useOrganization } from '../../hooks/useOrganization';
import { REQUEST_ID_HEADER, useRequestProgress } from '../../hooks/useRequestProgress';
import { useServices } from '../../services/ServicesContext';
import type { PickedFile } from '../../services/types';

const MAX_FILE_BYTES = 50 * 1024 * 1024;

export type ImportChoices = Omit<ImportFileParams, 'entity' | 'bankAccount' | 'dryRun' | 'fileName'>;

type ImportTarget = Pick<ImportFileParams, 'entity' | 'bankAccount'>;

/** A file, the choices that it was sent with, and the server's answer to them. */
export interface FileCheck {
  file: PickedFile;
  choices: ImportChoices;
  result?: ImportResult;
  refusal?: ImportRefusalDetails & { message: string };
}

export type ImportStep =
  | { name: 'file' }
  | { name: 'columns'; layout: ImportLayout; missingMessage?: string }
  | { name: 'questions'; questions: ImportQuestion[] }
  | { name: 'problems'; refusal: ImportRefusalDetails }
  | { name: 'preview'; result: ImportResult; preview: ImportPreview }
  | { name: 'done'; result: ImportResult };

/** The refusal in `error`, if it is one that a step of the flow can resolve. */
function findRefusal(error: unknown): FileCheck['refusal'] {
  const details = isApiError(error) ? (error.body as ImportRefusal | undefined)?.details : undefined;
  const isResolvable = [details?.missingFields, details?.questions, details?.rowErrors].some(list => list?.length);
  return details && isResolvable ? { ...details, message: getErrorMessage(error) } : undefined;
}

function getStep({ result, refusal }: FileCheck, areColumnsConfirmed: boolean): ImportStep {
  const layout = result?.preview?.layout ?? refusal?.layout;
  const missingMessage = refusal?.missingFields.length ? refusal.message : undefined;
  if (layout && !layout.hasFixedColumns && (!areColumnsConfirmed || missingMessage)) {
    return { name: 'columns', layout, missingMessage };
  }
  if (refusal) {
    const { questions } = refusal;
    return questions.length > 0 ? { name: 'questions', questions } : { name: 'problems', refusal };
  }
  if (result) {
    return result.preview ? { name: 'preview', result, preview: result.preview } : { name: 'done', result };
  }
  return { name: 'file' };
}

/** Sends a file, and reports what the server is doing with it. */
function useImportRequest(kind: ImportKind, target: ImportTarget) {
  const { orgId } = useOrganization();
  const upload = useFileUpload<ImportResult>();
  const request = upload.isPending ? upload.variables : undefined;
  const serverProgress = useRequestProgress(request?.headers?.[REQUEST_ID_HEADER]);

  async function sendFile(file: PickedFile, choices: ImportChoices, dryRun: boolean): Promise<FileCheck> {
    const params: ImportFileParams = { ...choices, ...target, fileName: file.name, dryRun };
    const headers = { [REQUEST_ID_HEADER]: createUuid() };
    try {
      const result = await upload.mutateAsync({ url: `/orgs/${orgId}/imports/${kind}`, file, params, headers });
      return { file, choices, result };
    } catch (error) {
      const refusal = findRefusal(error);
      if (!refusal) {
        throw error;
      }
      return { file, choices, refusal };
    }
  }

  const activity = request && {
    fileName: request.file.name,
    isDryRun: (request.params as ImportFileParams).dryRun === true,
    uploadedFraction: upload.progress,
    serverProgress,
  };
  return { sendFile, activity };
}

export type ImportActivity = NonNullable<ReturnType<typeof useImportRequest>['activity']>;

/** The state of one import. The server keeps nothing between requests, so each step sends the file again. */
export function useImportFlow(kind: ImportKind, target: ImportTarget) {
  const { filePicker } = useServices();
  const { sendFile, activity } = useImportRequest(kind, target);
  const [check, setCheck] = useState<FileCheck>();
  const [areColumnsConfirmed, setAreColumnsConfirmed] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  /** A failure leaves the flow on its current step. */
  async function advanceStep(getCheck: () => Promise<FileCheck | undefined>, confirmsColumns: boolean) {
    setErrorMessage(undefined);
    try {
      const nextCheck = await getCheck();
      if (nextCheck) {
        setCheck(nextCheck);
        setAreColumnsConfirmed(confirmsColumns);
      }
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  async function checkPickedFile() {
    // Phones have no reliable type for OFX and QFX files, so a statement can be any file.
    const file = await filePicker.pickFile(kind === 'bank-statement' ? undefined : ['csv', 'xlsx']);
    if (file && (file.size ?? 0) > MAX_FILE_BYTES) {
      setErrorMessage(`${file.name} is larger than 50 MB. Split it into smaller files.`);
      return undefined;
    }
    return file ? sendFile(file, {}, true) : undefined;
  }

  function checkWith(choices: ImportChoices, confirmsColumns: boolean) {
    const isUnchanged = JSON.stringify(choices) === JSON.stringify(check?.choices);
    return advanceStep(
      async () => (check && !isUnchanged ? sendFile(check.file, choices, true) : check),
      confirmsColumns,
    );
  }

  const { sheet, headerRow, mapping, flipSigns } = check?.choices ?? {};
  return {
    step: check ? getStep(check, areColumnsConfirmed) : ({ name: 'file' } as const),
    file: check?.file,
    activity,
    errorMessage,
    pickFile: () => advanceStep(checkPickedFile, false),
    chooseHeaderRow: (rowNumber: number) => checkWith({ sheet, headerRow: rowNumber }, false),
    /** Drops earlier answers, so that going back to the columns is also the way to change one. */
    confirmColumns: (changes?: ImportChoices) => checkWith({ sheet, headerRow, mapping, flipSigns, ...changes }, true),
    answerQuestions: (answers: ImportChoices) => checkWith({ ...check?.choices, ...answers }, areColumnsConfirmed),
    importFile: () => advanceStep(async () => check && sendFile(check.file, check.choices, false), true),
    goBack() {
      setErrorMessage(undefined);
      setAreColumnsConfirmed(false);
      if (!areColumnsConfirmed || check?.refusal?.missingFields.length) {
        setCheck(undefined);
      }
    },
    restart: () => setCheck(undefined),
  };
}

export type ImportFlow = ReturnType<typeof useImportFlow>;
