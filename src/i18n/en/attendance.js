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
    resumed: 'Your earlier entries are back. They count once you save.',
    none: 'No attendance taken yet',
    rate: 'Attendance so far',
  },
  refused: {
    noOneMarked: 'Mark at least one student first.',
  },
};
