export interface NetworkFault {
  kind: 'lostRequest' | 'lostResponse' | 'duplicate' | 'delayedRequest';
  /** How many requests pass first. */
  requestIndex: number;
}

/** One phone's connection to the real server. */
export class FaultyNetwork {
  /** Runs once, after the server has applied the next push and before the phone sees the answer. */
  onPushApplied: (() => void) | undefined;
  private fault: NetworkFault | undefined;
  private delayedRequests: Request[] = [];

  setFault(fault: NetworkFault | undefined): void {
    this.fault = fault && { ...fault };
  }

  /** Requests that the phone gave up on reach the server after later ones. */
  async deliverDelayedRequests(): Promise<void> {
    for (const request of this.delayedRequests.splice(0)) await sendAndDiscard(request);
  }

  readonly fetch = async (input: RequestInfo | URL): Promise<Response> => {
    const request = input as Request;
    const { pathname } = new URL(request.url);
    // The list has no part in sync, and downloading it would be most of a schedule's cost.
    if (pathname === '/cities') return Response.json({ cities: [] });

    const kind = this.takeFaultKind();
    if (kind === 'delayedRequest') this.delayedRequests.push(request);
    if (kind === 'lostResponse') await sendAndDiscard(request);
    if (kind === 'duplicate') await sendAndDiscard(request.clone());
    else if (kind) throw new TypeError('Network request failed');

    const response = await fetch(request);
    if (request.method === 'POST' && pathname === '/sync') {
      this.onPushApplied?.();
      this.onPushApplied = undefined;
    }
    return response;
  };

  private takeFaultKind(): NetworkFault['kind'] | undefined {
    if (!this.fault) return undefined;
    this.fault.requestIndex -= 1;
    return this.fault.requestIndex === -1 ? this.fault.kind : undefined;
  }
}

async function sendAndDiscard(request: Request): Promise<void> {
  await (await fetch(request)).arrayBuffer();
}
