/** Settles with `task`, or resolves after `timeoutMs` while `task` continues. */
export async function waitAtMost(task: Promise<void>, timeoutMs: number): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((resolve) => (timer = setTimeout(resolve, timeoutMs)));
  await Promise.race([task, timeout]).finally(() => clearTimeout(timer));
}
