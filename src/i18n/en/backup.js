// English: backup and restore.
export default {
  backup: {
    title: 'Backup and restore',
    why: 'A backup is one file with all your records and photos. Send it to a cloud drive, or to yourself on WhatsApp. Anyone who has the file can read it.',
    now: 'Back up now',
    toFolder: 'Save to a folder',
    toFolderHint: 'On this phone or a memory card',
    neverLeft: 'No backup yet',
    leftToday: 'Last backup today',
    leftOn: 'Last backup {{date}}',
    notBackedUp_one: '{{count}} payment is only on this phone',
    notBackedUp_other: '{{count}} payments are only on this phone',
    notice: '{{sentence}}. Back up now',
    didItLeave: 'Has the backup left this phone?',
    after: {
      share: 'Say yes only if you sent the file to a cloud drive, WhatsApp or another device.',
      folder:
        'The file is saved and checked. A backup that stays on this phone is lost with it, so say yes only if it is also somewhere else.',
      download:
        'The file is in your downloads. Say yes once you have sent it to a cloud drive, WhatsApp or another device.',
    },
    itLeft: 'Yes, it is safe elsewhere',
    notYet: 'Not yet',
    done: 'Backup done',
    folderHint: 'Choose Documents or a folder of your own. Android refuses Download.',
  },
  restore: {
    start: 'Restore a backup',
    startHint: 'You see what is in it before anything changes',
    ask: 'Restore this backup?',
    go: 'Restore',
    replace: 'Replace my records',
    backup: 'In the backup',
    here: 'On this phone',
    now: 'Now',
    counted: {
      students: 'Students',
      classes: 'Classes',
      payments: 'Payments',
      registers: 'Lessons',
      tests: 'Tests',
      expenses: 'Expenses',
    },
    loses_one: '{{count}} payment of {{amount}} is not in the backup, and would be lost.',
    loses_other: '{{count}} payments, {{amount}} in all, are not in the backup and would be lost.',
    lostPayments: 'Payments that would be lost',
    andEarlier: 'And {{payments}} more before these.',
    losesNone: 'No payment would be lost. A copy is kept of what is here now.',
    canUndo: 'A copy is kept of what is here now, so you can undo this.',
    otherAcademy: 'This backup is not of the academy that was set up on this phone.',
    unreadable:
      'The records on this phone cannot be read, so they cannot be compared. Anything entered after this backup will be missing, and this cannot be undone.',
    done: 'Your records are restored',
    lastReceiptWhy:
      'Did you give any receipts after this backup was made? Enter the last number, so that none is used twice.',
    lastReceipt: 'Last receipt number issued',
    proHint: 'Pro is not in a backup. If you bought it, get it back here.',
    undo: 'Undo',
    undoHint: 'Go back to what was here before',
    askCopy: 'Go back to this copy?',
    partlyReadable:
      'Attendance and anything else entered after this will be missing. The damaged file is kept.',
    missingPhotos_one: '{{count}} of its photos is missing.',
    missingPhotos_other: '{{count}} of its photos are missing.',
    lastReceiptHint: 'A mistake can be corrected in Settings.',
    copy: 'In the copy',
  },
  daily: {
    title: 'Daily backup to a folder',
    off: 'Off',
    offer: 'Back up every day, with no taps?',
    why: 'Each day that you use Qalamdan, a full backup is saved in the folder you choose. It stays even if the app is removed. A memory card is best.',
    choose: 'Choose a folder',
    change: 'Change the folder',
    turnOff: 'Turn off',
    notNow: 'Not now',
    nowOn: 'A backup will go to this folder every day',
  },
  copies: {
    title: 'Copies on this phone',
    hint: 'One is kept each day, within {{most}} MB, so that you can go back. They are lost with the phone.',
    before: {
      restore: 'Before a restore',
      import: 'Before an import',
      upgrade: 'Before the app was updated',
      dateJump: 'Before the date was changed',
    },
    loses: 'Going back loses {{what}}',
    losesNone: 'Going back loses no payment',
    irreplaceable: 'Kept for its payments, which are not in your records',
    counts: {
      students_one: '{{count}} student',
      students_other: '{{count}} students',
      registers_one: '{{count}} lesson’s attendance',
      registers_other: '{{count}} lessons’ attendance',
      tests_one: '{{count}} test',
      tests_other: '{{count}} tests',
      expenses_one: '{{count}} expense',
      expenses_other: '{{count}} expenses',
    },
    stopped: 'Automatic copies have stopped',
    problems: {
      space: 'The phone is nearly full, so automatic copies have stopped. Free some space.',
      folder:
        'The daily backup could not be saved in its folder. The folder may be gone, or its memory card full or taken out.',
      damage: 'Part of your records is damaged, so no copy or backup can be made.',
      error:
        'The last automatic copy could not be made. Your records and earlier copies are as they were.',
    },
  },
  damage: {
    title: 'Your records are damaged',
    detail:
      'Part of the file on this phone can no longer be read, and Qalamdan could not repair it. Nothing has been deleted.',
    missingTitle: 'Your records are missing',
    newestCopy: 'This phone has a copy: {{when}}',
    goBack: 'Go back to the copy',
    share: 'Share the damaged file',
    shareHint: 'Someone may be able to repair it',
    carryOn: 'Carry on for now',
    startAgain: 'Start a new academy',
    seeChoices: 'See what to do',
    repaired: 'Your records were repaired. Nothing was lost.',
    later_one:
      '{{count}} later payment of {{amount}} can still be read. It stays listed on Home, for you to enter again.',
    later_other:
      '{{count}} later payments, {{amount}} in all, can still be read. They stay listed on Home, for you to enter again.',
    enterAgain: 'Payments to enter again',
    enterAgainWhy: 'These were taken after the copy that you went back to.',
    toEnter_one: '{{count}} payment to enter again',
    toEnter_other: '{{count}} payments to enter again',
    entered: 'I have entered them',
    nameUnreadable: 'Name cannot be read',
  },
  picking: {
    lost: 'Please choose it again',
    lostWhy:
      'The phone closed Qalamdan while you were choosing a file or a folder, so nothing was done with it. Closing other apps first helps.',
    photoLost: 'The photo did not arrive',
    photoLostWhy:
      'The phone closed Qalamdan meanwhile. What you typed is still here. Try again, or take the photo with the phone’s own camera and choose it from Gallery.',
  },
  progress: {
    upgrading: 'Updating your records',
    repairing: 'Repairing your records',
    savingCopy: 'Keeping a copy first',
  },
  refused: {
    backupEmpty: 'This file is empty. Download the backup again. Your records have not changed.',
    backupNotZip:
      'This file is not a backup. Choose the zip file that Qalamdan made. Your records have not changed.',
    backupForeign:
      'This zip file was not made by Qalamdan. Choose another. Your records have not changed.',
    backupCutOff:
      'Only part of this backup is here. Download it again, and let it finish. Your records have not changed.',
    backupDamaged:
      'This backup is damaged. Download it again, or choose an earlier one. Your records have not changed.',
    backupNewer:
      'This backup is from a newer version of Qalamdan. Update the app first. Your records have not changed.',
    backupUnbalanced:
      'The payments and fees in this backup do not add up. Choose an earlier one. Your records have not changed.',
    backupTooLarge:
      'This file holds more than {{most}} MB, the most that a backup can. Your records have not changed.',
    backupFailedCheck:
      'The new backup did not pass its check, so it was not kept. Try again. If it fails again, export your records to Excel and keep your earlier backups.',
    safetyCopyFailed:
      'A copy of your records could not be made, so they were not replaced. The phone may be out of space: free some and try again.',
    restoreFailed:
      'The backup could not be restored. The phone may be out of space: free some and try again. Your records have not changed.',
    restoreUnfinished:
      'The records were restored, but their settings were not. Free some space, then close the app and open it again.',
    notSavedToFolder:
      'The file could not be saved in that folder. Free some space, or choose another folder.',
    newerDatabase:
      'They were saved by a newer version of Qalamdan. Update the app to open them. Nothing has been changed.',
    openElsewhere: 'Qalamdan is open in another tab or window. Close that one, then try again.',
    databaseWontOpen:
      'The phone may be out of space: free some and try again. Nothing has been deleted.',
    copyDamaged:
      'This copy is damaged. Choose an earlier one, or restore a backup. Your records have not changed.',
    recordsDamaged:
      'Part of the records on this phone was found to be damaged. Once it is repaired, try again.',
    recordsMissing: 'This phone had an academy’s records, but their file is now empty.',
  },
};
