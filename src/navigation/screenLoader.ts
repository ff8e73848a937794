import { useEffect, useState, type ReactNode } from 'react';

type ScreenComponent<Props> = (props: Props) => ReactNode;

export type ScreenLoader<Props> = () => Promise<{ default: ScreenComponent<Props> }>;

const loadedScreens = new Map<unknown, unknown>();

export async function loadScreen<Props>(load: ScreenLoader<Props>): Promise<void> {
  loadedScreens.set(load, (await load()).default);
}

/** One at a time, because requesting all of them together blocks scrolling for a quarter of a second. */
export async function preloadScreens<Props>(loaders: readonly ScreenLoader<Props>[]): Promise<void> {
  for (const load of loaders) {
    // A screen that fails here is loaded again when it opens, which shows the error.
    await loadScreen(load).catch(() => undefined);
  }
}

/** Loads a screen on first use. Unlike `React.lazy`, it can retry, and it does not hold a fallback for 300 ms. */
export function useLoadedScreen<Props>(load: ScreenLoader<Props>) {
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(loadedScreens.has(load) ? 'loaded' : 'loading');
  useEffect(() => {
    if (status === 'loading') {
      loadScreen(load).then(
        () => setStatus('loaded'),
        error => {
          console.error('Loading a screen failed.', error);
          setStatus('failed');
        },
      );
    }
  }, [load, status]);
  return {
    Component: status === 'loaded' ? (loadedScreens.get(load) as ScreenComponent<Props>) : undefined,
    hasFailed: status === 'failed',
    retry: () => setStatus('loading'),
  };
}
