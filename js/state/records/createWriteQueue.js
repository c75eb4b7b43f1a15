/**
 * Creates a queue that runs writes one at a time, in order. The state has already changed when a write is queued, and
 * later writes are computed from that state. A failure therefore rolls back and rejects every write in the queue.
 */
export function createWriteQueue() {
  const pendingWrites = [];

  async function runPendingWrites() {
    while (pendingWrites.length > 0) {
      try {
        await pendingWrites[0].write();
      } catch (error) {
        for (const {rollBack, reject} of pendingWrites.splice(0).reverse()) {
          rollBack();
          reject(error);
        }
        return;
      }
      pendingWrites.shift().resolve();
    }
  }

  function enqueueWrite({write, rollBack}) {
    return new Promise((resolve, reject) => {
      pendingWrites.push({write, rollBack, resolve, reject});
      if (pendingWrites.length === 1) {
        runPendingWrites();
      }
    });
  }

  return {enqueueWrite};
}
