interface DelayedAction {
  enqueuedAtMs: number;
  run: () => void;
}

/** Runs actions in order, each one `delayMs` after it was enqueued. */
export class DelayQueue {
  private readonly actions: DelayedAction[] = [];
  private timeoutId: ReturnType<typeof setTimeout> | undefined;
  private currentDelayMs = 0;

  get delayMs(): number {
    return this.currentDelayMs;
  }

  /** The new delay also applies to the actions that are already waiting. */
  setDelay(delayMs: number): void {
    this.currentDelayMs = delayMs;
    this.runDueActions();
  }

  enqueue(run: () => void): void {
    this.actions.push({ enqueuedAtMs: Date.now(), run });
    this.runDueActions();
  }

  flush(): void {
    clearTimeout(this.timeoutId);
    this.actions.splice(0).forEach((action) => action.run());
  }

  private runDueActions(): void {
    clearTimeout(this.timeoutId);
    while (this.actions[0]) {
      const remainingMs = this.actions[0].enqueuedAtMs + this.currentDelayMs - Date.now();
      if (remainingMs > 0) {
        this.timeoutId = setTimeout(() => this.runDueActions(), remainingMs);
        return;
      }
      this.actions.shift()?.run();
    }
  }
}
