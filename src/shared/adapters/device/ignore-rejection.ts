/** For a best-effort call, such as a haptic, whose failure leaves the user nothing to do. */
export function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}
