// English: Home.
export default {
  home: {
    collectedToday: 'Collected today',
    overdue: '{{students}} overdue',
    classesToday: 'Today’s classes',
    noClassToday: 'No classes today',
  },
};
