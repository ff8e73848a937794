import { useState } from 'react';
import { useDebouncedValue } from './useDebouncedValue';

export interface Search {
  /** The text in the field. */
  text: string;
  setText: (text: string) => void;
  /** The trimmed and debounced text for the request, or undefined when blank. */
  term: string | undefined;
}

export function useSearch(initialText = ''): Search {
  const [text, setText] = useState(initialText);
  const debouncedText = useDebouncedValue(text.trim());
  return { text, setText, term: (text.trim() && debouncedText) || undefined };
}
