/** Shows the app in an iframe, so that its modals and window dimensions are those of a phone. */
import './PreviewPage.css';

import { useRef, type JSX } from 'react';

import { GpsPanel } from './GpsPanel';
import { InvitePanel } from './InvitePanel';
import { NotificationPanel } from './NotificationPanel';

export function PreviewPage(): JSX.Element {
  const frameRef = useRef<HTMLIFrameElement>(null);

  return (
    <main className="preview-page">
      <iframe ref={frameRef} title="Squadgrid" src="/" />
      <aside className="control-panel">
        <h1>Simulated phone</h1>
        <GpsPanel
          onChange={(changes) => frameRef.current?.contentWindow?.updateGpsState(changes)}
        />
        <InvitePanel
          onOpenLink={(link) => frameRef.current?.contentWindow?.location.assign(`/#${link}`)}
        />
        <NotificationPanel />
      </aside>
    </main>
  );
}
