// English: Home.
export default {
  home: {
    collectedToday: 'Collected today',
    overdue: '{{students}} overdue',
    classesToday: 'Today’s classes',
    noClassToday: 'No classes today',
    firstSteps: 'Start here',
    firstStudent: 'Add your first student',
    importHint: 'From the Excel list that you already have.',
    allClasses: 'All {{classes}} classes',
  },
};
