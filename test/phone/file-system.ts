// jest-expo runs expo-file-system on the in-memory disk that the package publishes for tests.
import { Directory, File, Paths } from 'expo-file-system';

afterEach(() => {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
});

export function writeFile(uri, content = 'content') {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

export function writeToCache(relativePath, content = 'content') {
  return writeFile(Paths.join(Paths.cache, relativePath), content);
}

export function fileNamesUnder(folder) {
  return folder
    .list()
    .flatMap((entry) => (entry instanceof Directory ? fileNamesUnder(entry) : entry.name));
}
