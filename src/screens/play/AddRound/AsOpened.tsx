import { useState, type ReactElement } from 'react';

import { useOnReopen } from './useOnReopen';

/** Keeps a form's props as they were when it opened, so that it does not change under its own writes. */
export function AsOpened({ children }: { children: ReactElement }) {
  const [form, setForm] = useState(children);
  useOnReopen(() => setForm(children));
  return form;
}
