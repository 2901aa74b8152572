import {sizeText} from '@/utils/text';

export const JOURNAL_ERRORS = {
  unknown:
    'Something went wrong. Try again, and if it keeps happening, share the log in Settings.',
  diskFull:
    'There is not enough free space on this device. Free some up and try again.',
  needsSpace: ({needed, free}: {needed: number; free: number}): string =>
    `This needs about ${sizeText(needed)} of free space, and the device has ${sizeText(free)}. Free some up and try again.`,
  screenNotLoaded:
    'This part of the app did not load. Check your connection and retry.',
  openElsewhere:
    'The journal is open in another tab. Close that tab, then retry.',
  journalClosed: 'The journal is not open.',
  journalNewer:
    'This journal was saved by a newer version of the app. Update the app to open it.',
  journalDamaged:
    'The journal’s records are damaged. Your photos are stored apart from them.',
  draftInvalid: ({problem}: {problem: string}): string => problem,
  projectInactive: 'This project is no longer active.',
  photoGone: 'That photo is no longer in the journal.',
  dateIncomplete: 'Enter a full date and time.',
  dateInFuture: 'A photo cannot be dated in the future.',
  dateTooEarly: 'Enter a year from 1900 on, with all four digits.',
  noScreenLock:
    'The app lock stays off, because this device offers no fingerprint or screen lock.',
};
