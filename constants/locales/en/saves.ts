export const saves = {
  name: 'Name',
  nameErrors: {
    empty: 'Give it a name.',
    tooLong: 'Use at most %{limit} characters.',
  },
  options: 'Options for %{name}',
  rename: 'Rename',
  duplicate: 'Duplicate',
  copySuffix: '(copy)',
  deleteTitle: 'Delete “%{name}”?',
  deleteMessage: 'This cannot be undone.',
  deleteEverywhereMessage: 'It will be deleted on all your devices. This cannot be undone.',
  limitReached: 'You can keep %{limit} of these. Delete one to make room.',
  writeFailed: 'That could not be saved. Check that your phone has free space.',
  notSynced: 'Not synced',
  guestNotice: 'These are saved on this phone only.',
  offlineHint: 'Changes will sync when you are back online',
  accountFull: 'Your account holds %{limit} of these. The rest stay on this phone for now.',
  unreadable: {
    one: '1 save could not be read. It is kept, and an app update may open it.',
    other: '%{count} saves could not be read. They are kept, and an app update may open them.',
  },
};
