import { startTransition, useEffect, useState } from 'react';
import { useFormContext, type FieldValues } from 'react-hook-form';

/** All values of the enclosing form. A change renders the caller in the background, so that it never delays typing. */
export function useDeferredFormValues<TValues extends FieldValues>(): TValues {
  const { getValues, subscribe } = useFormContext<TValues>();
  const [values, setValues] = useState(() => getValues());
  useEffect(() => {
    const updateValues = () => startTransition(() => setValues(getValues()));
    // A field's effect may have changed a value since the first render.
    updateValues();
    return subscribe({ formState: { values: true }, callback: updateValues });
  }, [getValues, subscribe]);
  return values;
}
