import type { PropsWithChildren } from 'react';
import { z } from 'zod';
import { FormSheet, FormTextField, useZodForm } from '../../components';

interface TypedConfirmationSheetProps {
  title: string;
  /** What the user has to type. */
  expectedText: string;
  /** Offers the e-mail keyboard, and ignores case. */
  isEmail?: boolean;
  confirmLabel: string;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/** Confirms a deletion by having its subject typed out. The children state the effect. */
export function TypedConfirmationSheet(props: PropsWithChildren<TypedConfirmationSheetProps>) {
  const { title, expectedText, isEmail, confirmLabel, onConfirm, onClose, children } = props;
  // A phone's keyboard types curly apostrophes and quotes, whatever the name was saved with.
  const normalizeName = (text: string) =>
    (isEmail ? text.toLowerCase() : text).trim().replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
  const isExpected = (text: string) => normalizeName(text) === normalizeName(expectedText);
  const schema = z.object({ confirmation: z.string().refine(isExpected, `This doesn't match “${expectedText}”.`) });
  const form = useZodForm(schema, { confirmation: '' });
  return (
    <FormSheet
      title={title}
      form={form}
      submitActions={[{ label: confirmLabel, variant: 'danger', onSubmit: () => onConfirm() }]}
      onClose={onClose}
    >
      {children}
      <FormTextField
        control={form.control}
        name="confirmation"
        label={`Type “${expectedText}” to confirm`}
        keyboardType={isEmail ? 'email-address' : 'default'}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
