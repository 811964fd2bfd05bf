/** A button that fires once per tap, and repeatedly while it is held. */

import { useEffect, useEffectEvent, useState, type JSX } from 'react';

import { IconButton, type IconName } from '../common';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 80;

export interface NudgeButtonProps {
  icon: IconName;
  label: string;
  onNudge: () => void;
}

export function NudgeButton({ icon, label, onNudge }: NudgeButtonProps): JSX.Element {
  const [isHeld, setIsHeld] = useState(false);
  const repeatNudge = useEffectEvent(onNudge);

  useEffect(() => {
    if (!isHeld) return;
    const intervalId = setInterval(() => repeatNudge(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  function handleLongPress(): void {
    onNudge();
    setIsHeld(true);
  }

  return (
    <IconButton
      icon={icon}
      label={label}
      variant="outlined"
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onNudge}
      onLongPress={handleLongPress}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
