export const home = {
  newWeighing: 'New weighing',
  recentReports: 'Recent reports',
  seeAll: 'See all',
  empty: {
    title: 'No reports yet – start a new weighing',
    message: 'Choose the aircraft, read the scales and issue the report. No internet is needed.',
  },
  unfinished: {
    label: 'Weighing in progress',
    noRegistration: 'No registration yet',
    started: 'Started %{time}',
    resume: 'Resume',
    resumeLabel: 'Resume %{name}',
    discardLabel: 'Discard %{name}',
  },
};
