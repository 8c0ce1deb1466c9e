// English: attendance.
export default {
  attendance: {
    take: 'Take attendance',
    whichClass: 'Choose a class',
    present: 'Present',
    absent: 'Absent',
    leave: 'Leave',
    unmarked: 'Unmarked',
    letters: {
      present: 'P',
      absent: 'A',
      leave: 'L',
    },
    allPresent: 'All present',
    somePresent: '{{students}} present',
    notTaken: 'Not marked',
    savedBefore: 'Already saved',

    none: 'No attendance taken yet',
    rate: 'Attendance so far',
  },
  drafts: {
    resumed: 'Your earlier entries are back. Save to keep them.',
  },
  refused: {
    noOneMarked: 'Mark at least one student first.',
  },
};
