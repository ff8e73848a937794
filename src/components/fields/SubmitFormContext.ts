import { createContext } from 'react';

/** Set inside a dialog's form that Enter submits. */
export const SubmitFormContext = createContext<(() => void) | undefined>(undefined);
