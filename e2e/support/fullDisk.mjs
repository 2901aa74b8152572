/** Fails the writes to matching paths as a full disk does, after `room` of them. Returns a way to free it. */
export async function fillDisk(page, paths, room = 0) {
  await page.evaluate(
    ([source, left]) => {
      const {postMessage} = Worker.prototype;
      window.freeDisk = () => (Worker.prototype.postMessage = postMessage);
      Worker.prototype.postMessage = function (message, ...rest) {
        const {kind, path} = message.job ?? {};
        if (kind !== 'write' || !new RegExp(source).test(path) || left-- > 0)
          return postMessage.call(this, message, ...rest);
        const data = {
          error: String(new DOMException('Full', 'QuotaExceededError')),
        };
        setTimeout(() =>
          this.dispatchEvent(new MessageEvent('message', {data})),
        );
      };
    },
    [paths.source, room],
  );
  return () => page.evaluate(() => void window.freeDisk());
}
