import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/700.css';
import { createRoot } from 'react-dom/client';

const MIN_SHELL_WIDTH = 760;

/** A wide window gets the frame and the panel. The frame loads this page again, in a narrow one. */
async function renderPreview(container: Element): Promise<void> {
  const root = createRoot(container);
  if (window.innerWidth >= MIN_SHELL_WIDTH) {
    const { renderShell } = await import('./shell/renderShell');
    renderShell(root);
  } else {
    const { renderPhone } = await import('./phone/renderPhone');
    await renderPhone(root);
  }
}

renderPreview(document.querySelector('#root')!);
