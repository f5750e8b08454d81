export const saves = {
  name: '이름',
  nameErrors: {
    empty: '이름을 입력해 주세요.',
    tooLong: '%{limit}자 이하로 입력해 주세요.',
  },
  options: '%{name} 옵션',
  rename: '이름 바꾸기',
  duplicate: '복제',
  copySuffix: '(사본)',
  deleteTitle: '“%{name}” 항목을 삭제할까요?',
  deleteMessage: '삭제하면 되돌릴 수 없어요.',
  deleteEverywhereMessage: '모든 기기에서 삭제되며 되돌릴 수 없어요.',
  limitReached: '최대 %{limit}개까지 저장할 수 있어요. 하나를 삭제해 주세요.',
  writeFailed: '저장하지 못했어요. 휴대폰의 저장 공간을 확인해 주세요.',
  notSynced: '동기화 전',
  guestNotice: '이 휴대폰에만 저장되어 있어요.',
  offlineHint: '다시 연결되면 변경 내용이 동기화돼요',
  accountFull: '계정에는 %{limit}개까지 보관돼요. 나머지는 이 휴대폰에만 남아 있어요.',
  unreadable: {
    one: '저장 항목 1개를 읽지 못했어요. 그대로 보관되며 앱을 업데이트하면 열릴 수 있어요.',
    other:
      '저장 항목 %{count}개를 읽지 못했어요. 그대로 보관되며 앱을 업데이트하면 열릴 수 있어요.',
  },
};
