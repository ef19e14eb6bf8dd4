import { useEffect, useState } from 'react';

import { type PickedFile, type UploadDraft } from '../../model/upload';
import { useApp } from '../../state/app';
import { prepareFiles } from '../../state/uploads/prepare';

type Drafts = {
  drafts: UploadDraft[];
  /** Why files of the latest pick were left out. */
  refusals: string[];
  add(picks: PickedFile[]): Promise<void>;
  rename(uri: string, name: string): void;
  remove(uri: string): void;
};

/** The files that wait on the Upload screen. Jobs take their own copies, so these go with it. */
export function useDrafts(): Drafts {
  const { services } = useApp();
  const [drafts, setDrafts] = useState<UploadDraft[]>([]);
  const [refusals, setRefusals] = useState<string[]>([]);
  const [temporaryUris] = useState(() => new Set<string>());

  useEffect(
    () => () => temporaryUris.forEach((uri) => services.files.removeTemporary(uri)),
    [services, temporaryUris],
  );

  return {
    drafts,
    refusals,
    async add(picks) {
      const prepared = await prepareFiles(services, picks);
      for (const draft of prepared.drafts) temporaryUris.add(draft.uri);
      setDrafts((before) => [...before, ...prepared.drafts]);
      setRefusals(prepared.refusals);
    },
    rename: (uri, name) =>
      setDrafts((before) =>
        before.map((draft) => (draft.uri === uri ? { ...draft, name } : draft)),
      ),
    remove: (uri) => setDrafts((before) => before.filter((draft) => draft.uri !== uri)),
  };
}
