import { connect, type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';

const SILENCE_MS = 15_000;

export type Answer = { status: number; body: string; retryAfterSeconds: number };

/** An HTTP/2 connection that is opened anew after GOAWAY, an error or silence. Streams past the peer's limit wait their turn. */
export function keepConnection(url: string) {
  let session: ClientHttp2Session | undefined;

  function open() {
    const opened = connect(url, { peerMaxConcurrentStreams: 1, maxSessionMemory: 100 });
    // Each open stream gets the error too.
    opened.on('error', () => undefined).setTimeout(SILENCE_MS, () => opened.destroy());
    return opened;
  }

  return {
    post: (path: string, headers: OutgoingHttpHeaders, content: unknown) =>
      new Promise<Answer>((resolve, reject) => {
        if (!session || session.closed || session.destroyed) session = open();
        const answer = { status: 0, body: '', retryAfterSeconds: 0 };
        session
          .request({ ':method': 'POST', ':path': path, 'content-type': 'application/json', ...headers })
          .on('response', (head) =>
            Object.assign(answer, { status: head[':status'], retryAfterSeconds: Number(head['retry-after']) || 0 }),
          )
          .on('data', (chunk) => (answer.body += chunk))
          .on('error', reject)
          .on('close', () => (answer.status ? resolve(answer) : reject(new Error('The connection was lost'))))
          .end(JSON.stringify(content));
      }),
    close: () => session?.destroy(),
  };
}
