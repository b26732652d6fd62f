import type { MutationResult } from '@/shared/ports';

/**
 * Expo reports a declined prompt only in the error message. On iOS that is the localized
 * description of `PHPhotosError.userCancelled` (3072), whose word order and digit grouping vary.
 */
function isCancellation(error: unknown): boolean {
  const message = String(error);
  return (
    (message.includes('PHPhotosErrorDomain') && /3\D?072/.test(message)) ||
    message.includes("User didn't grant write permission")
  );
}

export async function getMutationResult(
  mutation: Promise<void>
): Promise<MutationResult> {
  try {
    await mutation;
    return 'applied';
  } catch (error) {
    if (isCancellation(error)) return 'canceled';
    throw error;
  }
}
