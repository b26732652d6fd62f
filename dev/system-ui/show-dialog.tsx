import './system-ui.css';

import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

interface DialogResult {
  /** `value` of the pressed button; empty after Escape. */
  buttonValue: string;
  formData: FormData;
}

/** Shows `content` in a modal form outside the app's React tree. Any button closes it. */
export function showDialog(
  variant: 'alert' | 'screen',
  label: string,
  content: ReactNode
): Promise<DialogResult> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.className = `system-dialog system-${variant}`;
  dialog.role = variant === 'alert' ? 'alertdialog' : null;
  dialog.ariaLabel = label;
  const form = dialog.appendChild(document.createElement('form'));
  form.method = 'dialog';
  // Takes the initial focus, so that no button appears preselected.
  form.tabIndex = -1;
  const root = createRoot(form);
  root.render(content);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      resolve({
        buttonValue: dialog.returnValue,
        formData: new FormData(form),
      });
      root.unmount();
      dialog.remove();
    };
  });
}
