import pLimit from 'p-limit';

import { nullOnPlayerError } from '../async';

/** Android runs five requests at once to a host, which leaves one for a command. */
const MAX_REQUESTS_AT_ONCE = 4;

type DetailsQueue = {
  /** Names the files whose details are needed. Each is asked for once, when it is in view. */
  want(fileNames: string[]): void;
  /** Counts a file as in view until the function that it answers is called. */
  keepInView(fileName: string): () => void;
};

export function createDetailsQueue(
  fetchDetails: (fileName: string) => Promise<void>,
): DetailsQueue {
  const limit = pLimit(MAX_REQUESTS_AT_ONCE);
  const inView: string[] = [];
  const onItsWay = new Set<string>();
  let wanted = new Set<string>();

  function enqueue(fileName: string): void {
    if (!wanted.has(fileName)) return;
    void limit(async () => {
      // The row may have scrolled away while it waited for its turn.
      if (!inView.includes(fileName) || !wanted.has(fileName)) return;
      wanted.delete(fileName);
      onItsWay.add(fileName);
      await nullOnPlayerError(fetchDetails(fileName)).finally(() => onItsWay.delete(fileName));
    });
  }

  return {
    want(fileNames) {
      wanted = new Set(fileNames.filter((fileName) => !onItsWay.has(fileName)));
      inView.forEach(enqueue);
    },
    keepInView(fileName) {
      inView.push(fileName);
      enqueue(fileName);
      return () => {
        inView.splice(inView.indexOf(fileName), 1);
      };
    },
  };
}
