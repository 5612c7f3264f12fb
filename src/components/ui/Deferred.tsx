import { useDeferredValue, type ReactNode } from 'react';

/** Renders each change to `children` in an interruptible pass, after the keystroke has painted. */
export function DeferredUpdate({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children);
}

/** Mounts `children` in an interruptible pass, so that a screen's transition starts at once. */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
