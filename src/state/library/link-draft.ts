import { type Asset, assetNamed, namesOf } from '../../model/asset';
import { freeFileName } from '../../model/file-name';
import { isUnanswered } from '../../player/player-error';
import { type Remote } from '../remote';

type LinkDraft = { save(wantedName: string, url: string): Promise<Asset> };

/** One sitting at the web link form. Its save overwrites nothing, and can be repeated after a failure. */
export function createLinkDraft({ connection, assets }: Remote): LinkDraft {
  let unanswered: { wantedName: string; url: string; fileName: string } | null = null;

  return {
    async save(wantedName, url) {
      const names = namesOf(await assets.refresh());
      if (
        unanswered?.wantedName === wantedName &&
        unanswered.url === url &&
        names.includes(unanswered.fileName)
      ) {
        return assetNamed(unanswered.fileName);
      }
      const fileName = freeFileName(wantedName, names);
      try {
        await connection.command((client) => client.addLink(fileName, url));
      } catch (error) {
        if (isUnanswered(error)) unanswered = { wantedName, url, fileName };
        throw error;
      }
      const asset = assetNamed(fileName);
      assets.add(asset);
      return asset;
    },
  };
}
