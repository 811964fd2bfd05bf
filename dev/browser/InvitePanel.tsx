import { useState, type JSX } from 'react';

import { readCameraState, writeCameraState } from './cameraState';

export interface InvitePanelProps {
  onOpenLink: (link: string) => void;
}

export function InvitePanel({ onOpenLink }: InvitePanelProps): JSX.Element {
  const [link, setLink] = useState(() => readCameraState().visibleText ?? '');

  function handleChange(text: string): void {
    setLink(text);
    writeCameraState({ visibleText: text });
  }

  return (
    <fieldset>
      <legend>QR code in front of the camera</legend>
      <input
        placeholder="Paste an invite link"
        value={link}
        onChange={({ target }) => handleChange(target.value)}
      />
      <button onClick={() => onOpenLink(link)}>Open as link</button>
    </fieldset>
  );
}
