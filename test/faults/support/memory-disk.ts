/** The part of the phone's storage that upload jobs use. A job's copy has the job's id as its URI. */
export function createMemoryDisk() {
  const picked = [];
  const copies = new Map();

  return {
    write: (bytes) => String(picked.push(bytes) - 1),
    read: (uri) => copies.get(uri),
    files: {
      freeBytes: () => Infinity,
      async copyForJob(jobId, uri, name) {
        copies.set(jobId, { name, bytes: picked[Number(uri)] });
        return jobId;
      },
      nameJobCopy(jobId, name) {
        if (!copies.has(jobId)) return null;
        copies.get(jobId).name = name;
        return jobId;
      },
      removeJobCopy: (jobId) => copies.delete(jobId),
      removeLeftovers(jobIds) {
        for (const id of copies.keys()) if (!jobIds.includes(id)) copies.delete(id);
      },
    },
  };
}
