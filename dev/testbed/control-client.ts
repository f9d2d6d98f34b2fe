const CONTROL_URL = 'ws://127.0.0.1:7000';

type Reply = { id: number; result?: unknown; error?: string };
type Event = { event: string; value: unknown };

export type ControlClient = {
  call<Result>(method: string, ...args: unknown[]): Promise<Result>;
  /** Returns the function that unsubscribes. */
  subscribe<Value>(event: string, listener: (value: Value) => void): () => void;
  close(): void;
};

/** Connects to test/integration/testbed/control_server.py, which answers calls in order. */
export function createControlClient(): ControlClient {
  const socket = new WebSocket(CONTROL_URL);
  const opened = new Promise((resolve) => socket.addEventListener('open', resolve));
  let nextId = 0;

  function addMessageListener(listener: (message: Reply | Event) => void): () => void {
    const handleMessage = ({ data }: MessageEvent<string>) => listener(JSON.parse(data));
    socket.addEventListener('message', handleMessage);
    return () => socket.removeEventListener('message', handleMessage);
  }

  return {
    async call<Result>(method: string, ...args: unknown[]) {
      const id = nextId++;
      await opened;
      socket.send(JSON.stringify({ id, method, args }));
      return new Promise<Result>((resolve, reject) => {
        const removeListener = addMessageListener((message) => {
          if (!('id' in message) || message.id !== id) return;
          removeListener();
          if (message.error) reject(new Error(message.error));
          else resolve(message.result as Result);
        });
      });
    },
    subscribe<Value>(event: string, listener: (value: Value) => void) {
      return addMessageListener((message) => {
        if ('event' in message && message.event === event) listener(message.value as Value);
      });
    },
    close: () => socket.close(),
  };
}
