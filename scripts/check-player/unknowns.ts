/** What the vendor's documents leave open about a player. */
const QUESTIONS = [
  ['statusShowsFile', 'Does status name a file started by hand?'],
  ['pictureStays', 'Does a picture with no duration stay on?'],
  ['videoLoops', 'Does a video loop?'],
  ['durationIsSeconds', 'Is a duration in seconds?'],
  ['durationCutsVideo', 'Does a duration apply to a video?'],
  ['volumeIsImmediate', 'Does a volume change reach the video now playing?'],
  ['hasDbdata', 'Does the file list carry details (dbdata)?'],
  ['hasThumbnails', 'Does the player name thumbnails?'],
  ['hasPostupload', 'Does the player have postupload?'],
  ['capsUploads', 'Are uploads capped below 500 MB?'],
  ['recoversFromBlack', 'Do a play and one stop bring back a TV that was left black?'],
] as const;

export type Answers = Partial<Record<(typeof QUESTIONS)[number][0], string>>;

const NEVER_TRIED: Answers = {
  capsUploads: notTried('a file that large could fill the player’s storage'),
  recoversFromBlack: notTried('the TV would have to be left black first'),
};

export function notTried(reason: string): string {
  return `not tried: ${reason}`;
}

export function yesOrNo(fact: boolean | null): string {
  if (fact === null) return 'not known: neither status nor a person could tell';
  return fact ? 'yes' : 'no';
}

export function answerLines(answers: Answers, whyNotTried: string): string[] {
  return QUESTIONS.map(
    ([key, question]) => `${question} ${answers[key] ?? NEVER_TRIED[key] ?? notTried(whyNotTried)}`,
  );
}
