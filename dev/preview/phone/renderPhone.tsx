import './phone.css';
import type { Root } from 'react-dom/client';
import { App } from '../../../App';
import { createPreviewPhone } from './createPreviewPhone';
import { ignoreClicksAfterDrags } from './ignoreClicksAfterDrags';
import { injectFault } from './injectFault';
import { parsePreviewOptions, removeLaunchParameters } from './previewOptions';

export async function renderPhone(root: Root): Promise<void> {
  const options = parsePreviewOptions(window.location.search);
  document.body.classList.toggle('has-insets', options.hasInsets);
  ignoreClicksAfterDrags();
  const phone = await createPreviewPhone(options);
  removeLaunchParameters();

  window.previewPhone = phone;
  performance.mark('app-start');
  root.render(<App dependencies={injectFault(phone.dependencies, options.fault)} />);
}
