import { useEntityScope } from '../hooks/useEntityScope';
import { useIsWide } from '../hooks/useIsWide';

/** Changes with the entity and the layout. A section that was hidden under another key must render before it is shown. */
export function useContentKey(): string {
  return [useEntityScope().entityParam, useIsWide()].join();
}
