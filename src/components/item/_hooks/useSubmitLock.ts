import { useRef, useState } from "react";

/**
 * Runs one submission at a time. The lock is released only if `submit` resolves
 * to false, so taps that arrive while a saved form is closing are ignored too.
 */
export function useSubmitLock() {
  const isLockedRef = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function runLocked(submit: () => Promise<boolean>) {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsSubmitting(true);
    const isSaved = await submit();
    isLockedRef.current = isSaved;
    setIsSubmitting(isSaved);
  }

  return { isSubmitting, runLocked };
}
