import { useState, type ReactElement } from 'react';

/** Keeps a form's props as they were when it opened, so that it does not change under its own writes. */
export function AsOpened({ children }: { children: ReactElement }) {
  return useState(children)[0];
}
