import { useState, type JSX } from 'react';

import { readCameraState, writeCameraState } from './cameraState';

export interface InvitePanelProps {
  onOpenLink: (link: string) => void;
}

/** Share link copies a sentence that contains the link. Returns `text` if it contains none. */
function extractLink(text: string): string {
  return text.match(/\w+:\/\/\S+/)?.[0] ?? text;
}

export function InvitePanel({ onOpenLink }: InvitePanelProps): JSX.Element {
  const [link, setLink] = useState(() => readCameraState().visibleText ?? '');

  function handleChange(text: string): void {
    const pastedLink = extractLink(text);
    setLink(pastedLink);
    writeCameraState({ visibleText: pastedLink });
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
