// English: backup and restore.
export default {
  backup: {
    title: 'Backup and restore',
    why: 'A backup is one file with all your records and photos. Send it to a cloud drive, or to yourself on WhatsApp. Anyone who has the file can read it.',
    now: 'Back up now',
    toFolder: 'Save to a folder',
    toFolderHint: 'On this phone or a memory card',
    neverLeft: 'No copy has left this phone yet',
    leftToday: 'A copy last left this phone today',
    leftOn: 'A copy last left this phone on {{date}}',
    notBackedUp_one: '{{count}} payment is only on this phone',
    notBackedUp_other: '{{count}} payments are only on this phone',
    notice: '{{sentence}}. If the phone is lost, your newest records go with it.',
    didItLeave: 'Has the copy left this phone?',
    after: {
      share: 'Say yes only if you sent the file to a cloud drive, WhatsApp or another device.',
      folder:
        'The file is saved and checked. A copy that stays on this phone is lost with it, so say yes only if it is also somewhere else.',
      download:
        'The file is in your downloads. Say yes once you have sent it to a cloud drive, WhatsApp or another device.',
    },
    itLeft: 'Yes, it is safe elsewhere',
    notYet: 'Not yet',
    done: 'Backup done',
  },
  restore: {
    start: 'Restore a backup',
    startHint: 'You see what is in it before anything changes',
    ask: 'Restore this backup?',
    askUndo: 'Go back to this safety copy?',
    go: 'Restore',
    replace: 'Replace my records',
    backup: 'In the backup',
    here: 'On this phone',
    now: 'Now',
    counted: {
      students: 'Students',
      classes: 'Classes',
      payments: 'Payments',
      registers: 'Registers',
      tests: 'Tests',
      expenses: 'Expenses',
    },
    loses_one: '{{count}} payment of {{amount}} is not in the backup, and would be lost.',
    loses_other: '{{count}} payments, {{amount}} in all, are not in the backup and would be lost.',
    lostPayments: 'Payments that would be lost',
    andEarlier: 'And {{payments}} more before these.',
    losesNone: 'No payment would be lost. What is here now is kept as a safety copy.',
    canUndo: 'What is here now is kept as a safety copy, so you can undo this.',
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
    safetyCopies: 'Safety copies',
    safetyHint: 'A restore keeps what it replaced. The last {{most}} copies stay on this phone.',
    backTo: 'Undo restore: {{when}}',
    setAside: 'Records that would not open',
    setAsideHint: 'Share the file with someone who can repair it',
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
      'A safety copy of your records could not be made, so they were not replaced. Free some space and try again.',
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
      'The file may be damaged, or the phone may be out of space. Nothing has been deleted.',
  },
};
