import { useCallback, useLayoutEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { runAfterPaint } from '../../utils/runAfterPaint.web';
import type { GridCell } from './GridCellContext';
import type { CellInputProps, ControlledText } from './useCellInput';

function isTextElement(element: unknown): element is HTMLInputElement | HTMLTextAreaElement {
  return element instanceof HTMLInputElement || element instanceof HTMLTextAreaElement;
}

/**
 * A browser cannot paint a typed character while the form processes it, which takes longer with every line. So a cell's
 * input is uncontrolled: it reports its text after the paint, and takes `value` whenever it has nothing to report.
 */
export function useCellInput(cell: GridCell | null, { value, onChangeText }: ControlledText): CellInputProps | null {
  const input = useRef<TextInput>(null);
  const unreportedText = useRef<string>(undefined);

  useLayoutEffect(() => {
    const element = input.current;
    if (isTextElement(element) && unreportedText.current === undefined && element.value !== value) {
      element.value = value;
    }
  });

  const reportText = useLatestCallback(() => {
    const text = unreportedText.current;
    unreportedText.current = undefined;
    if (text !== undefined) {
      onChangeText(text);
    }
  });

  function scheduleReport(text: string) {
    unreportedText.current = text;
    runAfterPaint(reportText);
    if (isTextElement(input.current)) {
      // The field formats its value when it loses the focus, and a hidden tab paints no more frames.
      input.current.addEventListener('blur', reportText, { once: true });
    }
  }

  const registerInput = useCallback(
    (element: TextInput | null) => {
      input.current = element;
      cell?.registerControl(element);
    },
    [cell],
  );

  return cell && { ref: registerInput, value: undefined, onChangeText: scheduleReport };
}
