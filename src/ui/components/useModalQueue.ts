import { useLayoutEffect, useState } from "react";

// Longer than the fade of a closing modal.
const DISMISSAL_DURATION_MS = 500;

const presentFunctions: (() => void)[] = [];

/**
 * Returns true once every modal that was requested earlier has closed. iOS refuses to present a second modal, and
 * the refused one stays invisible while it blocks the screen.
 */
export function useModalQueue(isRequested: boolean): boolean {
  const [isPresented, setIsPresented] = useState(false);

  useLayoutEffect(() => {
    if (!isRequested) return;
    const presentModal = () => setIsPresented(true);
    presentFunctions.push(presentModal);
    if (presentFunctions.length === 1) presentModal();

    return () => {
      setIsPresented(false);
      presentFunctions.splice(presentFunctions.indexOf(presentModal), 1);
      if (presentFunctions.length > 0) setTimeout(() => presentFunctions[0]?.(), DISMISSAL_DURATION_MS);
    };
  }, [isRequested]);

  return isPresented;
}
