declare global {
  interface Window {
    /** The spare copies that have ended, each from the start of its check, by the page's clock. */
    copies: { start: number; end: number }[];
  }
}

interface Request {
  id: number;
  type: string;
  data: { source?: string };
}

/** Runs before the app, and listens to what it asks of SQLite's worker. Nothing on screen tells of a copy. */
export function timeCopies(): void {
  window.copies = [];
  let start = 0;
  window.Worker = class extends Worker {
    override postMessage(request: Request): void {
      if (request.data?.source === "PRAGMA quick_check(1)") {
        start = performance.now();
        window.dispatchEvent(new Event("copying"));
      }
      if (request.type === "backupDatabase") {
        this.addEventListener("message", ({ data }: MessageEvent<{ id: number }>) => {
          if (data.id === request.id) window.copies.push({ start, end: performance.now() });
        });
      }
      super.postMessage(request);
    }
  };
}
