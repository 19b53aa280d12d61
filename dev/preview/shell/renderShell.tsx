import './shell.css';
import type { Root } from 'react-dom/client';
import { removeLaunchParameters } from '../phone/previewOptions';
import { Shell } from './Shell';

export function renderShell(root: Root): void {
  const phoneUrl = new URL(window.location.href);
  phoneUrl.searchParams.set('insets', '');
  removeLaunchParameters();
  root.render(<Shell phoneUrl={phoneUrl.href} />);
}
